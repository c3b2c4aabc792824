from jaras.core.scheduler import Job

AUTH_JOBS: list[Job] = []
