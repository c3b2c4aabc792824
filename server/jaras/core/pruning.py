from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import InstrumentedAttribute

from jaras.core.database import Database

PRUNING_INTERVAL_SECONDS = 15 * 60


async def prune_rows(
    database: Database,
    primary_key: InstrumentedAttribute[UUID],
    time_column: InstrumentedAttribute[datetime],
    cutoff: datetime,
) -> None:
    """Delete the rows with `time_column` at or before `cutoff`, skipping those that are locked."""
    keys = select(primary_key).where(time_column <= cutoff).with_for_update(skip_locked=True)
    async with database.open_transaction() as session:
        await session.execute(delete(primary_key.class_.__table__).where(primary_key.in_(keys)))
