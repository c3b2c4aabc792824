"""The suggested preparation time of a new order, from the store's history, load and status."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    Float,
    Select,
    bindparam,
    func,
    literal_column,
    select,
    text,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.core.rows import ColumnRow, fetch_rows
from jaras.orders.models import Order
from jaras.preparation.models import (
    MAX_MEDIUM_ITEM_COUNT,
    MAX_SMALL_ITEM_COUNT,
    PREPARED_ORDER_PREDICATES,
    OrderSize,
)
from jaras.preparation.schemas import PrepSuggestion
from jaras.stores.models import Store, StoreStatus, resolve_status

HISTORY_WINDOW = timedelta(days=28)
MIN_SAMPLE_COUNT = 5
MAX_SAMPLE_COUNT = 50
MIN_BASE_MINUTES = 5
MAX_LOAD_MINUTES = 15
MAX_SUGGESTED_MINUTES = 120
STEP_MINUTES = 5

ACTUAL_MINUTES = func.date_part("epoch", Order.ready_at - Order.accepted_at, type_=Float) / 60


def _select_history(size: OrderSize) -> Select[str, int, float]:
    samples = (
        # Subtracted so that load and busy minutes do not count twice in the suggestion.
        select((ACTUAL_MINUTES - Order.load_minutes - Order.busy_minutes).label("minutes"))
        .where(
            Order.store_id == bindparam("store_id"),
            Order.accepted_at >= bindparam("window_start"),
            PREPARED_ORDER_PREDICATES[size],
        )
        .order_by(Order.accepted_at.desc())
        .limit(literal_column(str(MAX_SAMPLE_COUNT)))
        .subquery()
    )
    return select(
        literal_column(f"'{size}'").label("size"),
        func.count().label("sample_count"),
        func.percentile_cont(0.5).within_group(samples.c.minutes).label("median_minutes"),
    )


_HISTORY = union_all(*map(_select_history, OrderSize)).subquery()
_PREPARING_COUNT = (
    select(func.count())
    .where(
        Order.store_id == bindparam("store_id"),
        Order.closed_at.is_(None),
        text("orders.status = 'preparing'"),
    )
    .scalar_subquery()
)
_SELECT_WORKLOAD = select(
    Store.status,
    Store.status_until,
    Store.busy_extra_minutes,
    _PREPARING_COUNT.label("preparing_count"),
).where(Store.id == bindparam("store_id"))
# One row per order size.
_SELECT_SUGGESTION_INPUTS = _SELECT_WORKLOAD.add_columns(
    Store.default_prep_minutes, _HISTORY
).join_from(Store, _HISTORY, true())


def get_order_size(item_count: int) -> OrderSize:
    if item_count <= MAX_SMALL_ITEM_COUNT:
        return OrderSize.SMALL
    return OrderSize.MEDIUM if item_count <= MAX_MEDIUM_ITEM_COUNT else OrderSize.LARGE


def calculate_suggestion(
    *,
    default_minutes: int,
    busy_minutes: int,
    preparing_count: int,
    sample_count: int,
    median_minutes: float | None,
) -> PrepSuggestion:
    base_minutes, uses_history = default_minutes, False
    if median_minutes is not None and sample_count >= MIN_SAMPLE_COUNT:
        # Whole minutes, so that a few seconds over a multiple of 5 do not add a whole step.
        base_minutes, uses_history = max(round(median_minutes), MIN_BASE_MINUTES), True
    load_minutes = _get_load_minutes(preparing_count)
    step_count = math.ceil((base_minutes + load_minutes + busy_minutes) / STEP_MINUTES)
    return PrepSuggestion(
        minutes=min(step_count * STEP_MINUTES, MAX_SUGGESTED_MINUTES),
        base_minutes=base_minutes,
        load_minutes=load_minutes,
        busy_minutes=busy_minutes,
        preparing_count=preparing_count,
        sample_count=sample_count,
        uses_history=uses_history,
    )


async def load_prep_suggestions(
    session: AsyncSession, store_id: UUID
) -> dict[OrderSize, PrepSuggestion]:
    """Return the suggestion for each order size, with one statement."""
    now = get_current_time()
    rows = await fetch_rows(
        session, _SELECT_SUGGESTION_INPUTS, store_id=store_id, window_start=now - HISTORY_WINDOW
    )
    return {
        OrderSize(row.size): calculate_suggestion(
            default_minutes=row.default_prep_minutes,
            busy_minutes=_get_busy_minutes(row, now),
            preparing_count=row.preparing_count,
            sample_count=row.sample_count,
            median_minutes=row.median_minutes,
        )
        for row in rows
    }


async def load_extra_minutes(session: AsyncSession, store_id: UUID) -> tuple[int, int]:
    """Return the load minutes and the busy minutes that a suggestion includes now."""
    [row] = await fetch_rows(session, _SELECT_WORKLOAD, store_id=store_id)
    return _get_load_minutes(row.preparing_count), _get_busy_minutes(row, get_current_time())


def _get_load_minutes(preparing_count: int) -> int:
    return min(preparing_count, MAX_LOAD_MINUTES)


def _get_busy_minutes(workload: ColumnRow, now: datetime) -> int:
    is_busy = resolve_status(workload.status, workload.status_until, now) is StoreStatus.BUSY
    return int(workload.busy_extra_minutes) if is_busy else 0
