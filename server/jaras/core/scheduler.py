"""Periodic jobs. Every worker runs each job, so a job claims its rows with SKIP LOCKED."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.logs import FailureLog

SHUTDOWN_TIMEOUT_SECONDS = 3


@dataclass(frozen=True)
class Job:
    function: Callable[[ServerContext], Awaitable[None]]
    interval_seconds: float


class _JobRunner:
    """Owns the task of a job's current run, because APScheduler cannot wait for its own tasks."""

    def __init__(self, context: ServerContext, job: Job) -> None:
        self.job = job
        self.task: asyncio.Task[None] | None = None
        self._context = context
        self._failure_log = FailureLog(job.function.__name__)

    async def start_run(self) -> None:
        """Start a run unless the previous one is still in progress."""
        if self.task is None or self.task.done():
            self.task = asyncio.create_task(self._run_job())

    async def _run_job(self) -> None:
        try:
            await self.job.function(self._context)
        except Exception:
            self._failure_log.record_failure()
        else:
            self._failure_log.record_success()


@asynccontextmanager
async def run_scheduler(context: ServerContext, jobs: Iterable[Job]) -> AsyncIterator[None]:
    """Run `jobs` while the block runs. Leaving waits for runs in progress, then cancels them."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    runners = [_JobRunner(context, job) for job in jobs]
    for runner in runners:
        scheduler.add_job(
            runner.start_run,
            "interval",
            seconds=runner.job.interval_seconds,
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        # Lets a tick that is already submitted create its task.
        await asyncio.sleep(0)
        scheduler.shutdown()
        if tasks := [runner.task for runner in runners if runner.task]:
            await asyncio.wait(tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
