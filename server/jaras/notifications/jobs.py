from jaras.core.scheduler import Job

NOTIFICATIONS_JOBS: list[Job] = []
