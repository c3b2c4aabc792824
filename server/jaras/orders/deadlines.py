"""The times at which an order is due to be answered, ready and delivered."""

from datetime import datetime, timedelta

from sqlalchemy import DateTime, Interval, case, func, literal_column

from jaras.orders.errors import ReadyByInPastError
from jaras.orders.models import Fulfilment, Order
from jaras.stores.models import Store

REMINDER_INTERVAL = timedelta(minutes=10)

_SQL_MINUTE = literal_column("interval '1 minute'", Interval)
_AUTO_REJECT_START = func.greatest(
    Order.created_at, Store.auto_reject_saved_at, type_=DateTime(timezone=True)
)

# Equivalent to `status = 'new'`, but matches a partial index that spans all stores.
IS_UNANSWERED = Order.remind_at.is_not(None)
# These two derive from the joined `Store`, so a changed setting applies to open orders at once.
AUTO_REJECT_AT = case((IS_UNANSWERED, _AUTO_REJECT_START + Store.auto_reject_minutes * _SQL_MINUTE))
ESTIMATED_DELIVERY_AT = case(
    (
        Order.closed_at.is_(None) & (Order.fulfilment == Fulfilment.DELIVERY),
        Order.ready_by + Store.self_delivery_eta_min * _SQL_MINUTE,
    )
)


def calculate_next_reminder(created_at: datetime, now: datetime) -> datetime:
    """Return the first multiple of the interval after `now`; missed reminders are skipped."""
    return now + REMINDER_INTERVAL - (now - created_at) % REMINDER_INTERVAL


def calculate_ready_by(start: datetime, minutes: int) -> datetime:
    """Truncate to milliseconds, so that `expectedReadyBy` round-trips through a JavaScript Date."""
    return start + timedelta(minutes=minutes, microseconds=-(start.microsecond % 1000))


def shift_ready_by(ready_by: datetime, delta_minutes: int, now: datetime) -> datetime:
    """Move `ready_by` by `delta_minutes`, counting from `now` if it is overdue."""
    shifted = calculate_ready_by(max(ready_by, now), delta_minutes)
    if shifted < now:
        raise ReadyByInPastError(f"deltaMinutes {delta_minutes} moves readyBy into the past")
    return shifted
