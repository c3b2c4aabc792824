from jaras.core.scheduler import Job

FINANCE_JOBS: list[Job] = []
