from datetime import timedelta

from jaras.catalog.models import StockAdjustment
from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.pruning import PRUNING_INTERVAL_SECONDS, prune_rows
from jaras.core.scheduler import Job

REQUEST_ID_RETENTION = timedelta(days=30)


async def prune_stock_adjustments(context: ServerContext) -> None:
    cutoff = get_current_time() - REQUEST_ID_RETENTION
    await prune_rows(context.database, StockAdjustment.id, StockAdjustment.created_at, cutoff)


CATALOG_JOBS = [Job(prune_stock_adjustments, PRUNING_INTERVAL_SECONDS)]
