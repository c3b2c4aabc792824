import asyncio

import pytest
from structlog.testing import capture_logs

from jaras.core.scheduler import Job, run_scheduler

INTERVAL_SECONDS = 0.01


def run_until_set(stop_event, *job_functions):
    async def run_jobs():
        jobs = [Job(function, INTERVAL_SECONDS) for function in job_functions]
        async with asyncio.timeout(20), run_scheduler(None, jobs):
            await stop_event.wait()

    asyncio.run(run_jobs())


@pytest.fixture
def stop_event():
    return asyncio.Event()


def test_repeated_failure_and_its_recovery_are_logged_once(stop_event):
    errors = [ConnectionError()] * 5

    async def fail_repeatedly(_context):
        if errors:
            raise errors.pop()
        stop_event.set()

    with capture_logs() as entries:
        run_until_set(stop_event, fail_repeatedly)

    summaries = [(entry["event"], entry["failure_count"]) for entry in entries]
    assert summaries == [("task_failed", 1), ("task_recovered", 5)]


def test_slow_run_skips_ticks_without_logging(stop_event, caplog):
    steps = []

    async def exceed_interval(_context):
        steps.append("start")
        await asyncio.sleep(10 * INTERVAL_SECONDS)
        steps.append("end")
        stop_event.set()

    run_until_set(stop_event, exceed_interval)

    assert steps[:2] == ["start", "end"]
    assert caplog.records == []


def test_shutdown_waits_for_run_in_progress(stop_event):
    completion = asyncio.Event()

    async def finish_after_stop(_context):
        stop_event.set()
        await asyncio.sleep(10 * INTERVAL_SECONDS)
        completion.set()

    run_until_set(stop_event, finish_after_stop)

    assert completion.is_set()


def test_shutdown_cancels_run_after_timeout(stop_event, monkeypatch):
    monkeypatch.setattr("jaras.core.scheduler.SHUTDOWN_TIMEOUT_SECONDS", INTERVAL_SECONDS)
    tasks = []

    async def block_forever(_context):
        tasks.append(asyncio.current_task())
        stop_event.set()
        await asyncio.Future()

    run_until_set(stop_event, block_forever)

    assert [task.cancelled() for task in tasks] == [True]
