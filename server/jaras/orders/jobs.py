from jaras.core.scheduler import Job

ORDERS_JOBS: list[Job] = []
