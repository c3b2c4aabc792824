"""How long preparation took against what was promised, by the store's local days and hours."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Date, Integer, Select, cast, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.core.clock import get_current_time, get_day_start, get_local_date
from jaras.core.money import ZERO
from jaras.core.permissions import Permission
from jaras.core.rows import ColumnRow
from jaras.orders.models import Order, OrderStatus
from jaras.preparation.schemas import PrepStats, TodaySummary
from jaras.preparation.suggestions import ACTUAL_MINUTES

STATS_DAY_COUNT = 14
SLOWEST_HOUR_COUNT = 3
# With fewer orders, one late order would make its hour the slowest.
MIN_ORDERS_PER_HOUR = 3


def _select_metrics(member: Member, first_day: date, last_day: date) -> Select[*tuple[Any, ...]]:
    """Select the `PrepMetrics` of the orders accepted from `first_day` through `last_day`."""
    promised_seconds = func.date_part("epoch", Order.promised_ready_by - Order.accepted_at)
    return select(
        func.count().label("order_count"),
        (func.avg(promised_seconds) / 60).label("average_promised_minutes"),
        func.avg(ACTUAL_MINUTES).label("average_actual_minutes"),
        func.avg(cast(Order.ready_at <= Order.promised_ready_by, Integer)).label("on_time_share"),
    ).where(
        Order.store_id == member.store_id,
        Order.accepted_at >= get_day_start(first_day, member.store_timezone),
        # Without an upper bound, a generic plan scans the whole table.
        Order.accepted_at < get_day_start(last_day + timedelta(days=1), member.store_timezone),
        Order.ready_at.is_not(None),
    )


async def load_prep_stats(session: AsyncSession, member: Member) -> PrepStats:
    today = get_local_date(get_current_time(), member.store_timezone)
    days = [today - timedelta(days=offset) for offset in reversed(range(STATS_DAY_COUNT))]
    local_time = func.timezone(member.store_timezone, Order.accepted_at)
    local_date = cast(local_time, Date)
    local_hour = func.date_part("hour", local_time)
    statement = (
        _select_metrics(member, days[0], today)
        .add_columns(local_date.label("date"), local_hour.label("hour"))
        # One row per date, one per hour, and one for all orders that has neither.
        .group_by(func.grouping_sets(local_date, local_hour, tuple_()))
    )
    rows = (await session.execute(statement)).all()
    rows_by_date = {row.date: row for row in rows if row.hour is None}
    return PrepStats.model_validate(
        {
            **rows_by_date[None]._asdict(),
            "days": [rows_by_date.get(day, {"date": day}) for day in days],
            "slowest_hours": _find_slowest_hours(rows),
        }
    )


def _find_slowest_hours(rows: Sequence[ColumnRow]) -> list[ColumnRow]:
    hours = [row for row in rows if row.hour is not None and row.order_count >= MIN_ORDERS_PER_HOUR]
    hours.sort(key=lambda row: (-row.average_actual_minutes, row.hour))
    return hours[:SLOWEST_HOUR_COUNT]


async def load_today_summary(session: AsyncSession, member: Member) -> TodaySummary:
    today = get_local_date(get_current_time(), member.store_timezone)
    metrics = (await session.execute(_select_metrics(member, today, today))).one()
    order_count = select(func.count()).where(Order.store_id == member.store_id)
    totals = await session.execute(
        order_count.add_columns(
            func.coalesce(func.sum(Order.total), ZERO),
            order_count.where(Order.closed_at.is_(None)).correlate(None).scalar_subquery(),
        ).where(
            Order.closed_at >= get_day_start(today, member.store_timezone),
            Order.status == OrderStatus.COMPLETED,
        )
    )
    completed_count, sales, open_count = totals.one()
    return TodaySummary(
        date=today,
        order_count=open_count + completed_count,
        completed_count=completed_count,
        average_prep_minutes=metrics.average_actual_minutes,
        on_time_share=metrics.on_time_share,
        sales=sales if Permission.FINANCE in member.permissions else None,
    )
