from jaras.core.scheduler import Job

MEDIA_JOBS: list[Job] = []
