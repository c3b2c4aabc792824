from jaras.core.scheduler import Job

TEAM_JOBS: list[Job] = []
