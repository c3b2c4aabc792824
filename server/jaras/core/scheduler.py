"""Periodic jobs. Every worker runs each job, so a job claims its rows with SKIP LOCKED."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext


@dataclass(frozen=True)
class Job:
    function: Callable[[ServerContext], Awaitable[None]]
    interval_seconds: float


def create_scheduler(context: ServerContext, jobs: Iterable[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            job.function,
            "interval",
            args=[context],
            seconds=job.interval_seconds,
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    return scheduler
