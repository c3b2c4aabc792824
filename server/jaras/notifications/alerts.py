"""The alerts that other packages raise and resolve, inside their own transactions."""

from datetime import timedelta

from sqlalchemy import ARRAY, Text, any_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.chat.models import Message
from jaras.core.clock import get_current_time, get_local_date
from jaras.core.events import Audience
from jaras.core.money import format_money
from jaras.core.permissions import Permission
from jaras.finance.models import LedgerEntry
from jaras.notifications.fanout import raise_alert
from jaras.notifications.inbox import build_mark_read_statement, publish_read_state
from jaras.notifications.kinds import AlertKind
from jaras.notifications.models import Notification
from jaras.orders.models import Order
from jaras.reviews.models import Review

MAX_PREVIEW_LENGTH = 140

_MARK_ORDER_ALERTS_READ = build_mark_read_statement(
    Notification.ref_id == bindparam("order_id"),
    Notification.kind == any_(bindparam("kinds", type_=ARRAY(Text))),
)


async def notify_new_order(session: AsyncSession, order: Order) -> None:
    await _raise_order_alert(
        session,
        order,
        AlertKind.NEW_ORDER,
        fulfilment=order.fulfilment,
        item_count=order.item_count,
        amount=format_money(order.total),
    )


async def notify_order_reminder(session: AsyncSession, order: Order) -> None:
    minutes = (get_current_time() - order.created_at) // timedelta(minutes=1)
    await _raise_order_alert(session, order, AlertKind.ORDER_REMINDER, elapsed_minutes=minutes)


async def notify_order_cancelled(session: AsyncSession, order: Order) -> None:
    """Report a cancellation by the customer."""
    await _raise_order_alert(session, order, AlertKind.ORDER_CANCELLED)


async def notify_order_auto_rejected(session: AsyncSession, order: Order) -> None:
    await _raise_order_alert(session, order, AlertKind.ORDER_AUTO_REJECTED)


async def notify_customer_message(session: AsyncSession, order: Order, message: Message) -> None:
    text = _create_preview(message.text or "")
    await _raise_order_alert(
        session, order, AlertKind.MESSAGE, customer_name=order.customer_name, text=text
    )


async def notify_review(session: AsyncSession, order: Order, review: Review) -> None:
    parameters = {
        "number": order.number,
        "customer_name": order.customer_name,
        "rating": review.rating,
        "comment": _create_preview(review.comment),
    }
    await raise_alert(session, order.store_id, AlertKind.REVIEW, review.id, parameters)


async def notify_payout(session: AsyncSession, entry: LedgerEntry, timezone: str) -> None:
    parameters = {
        "amount": format_money(abs(entry.amount)),
        "statement_month": f"{get_local_date(entry.at, timezone):%Y-%m}",
    }
    await raise_alert(session, entry.store_id, AlertKind.PAYOUT, entry.id, parameters)


async def resolve_order_alerts(session: AsyncSession, order: Order) -> None:
    """Mark the new-order alert and the reminder of an answered `order` read for every member."""
    await _resolve_alerts(session, order, [AlertKind.NEW_ORDER, AlertKind.ORDER_REMINDER])


async def resolve_message_alerts(session: AsyncSession, order: Order) -> None:
    """Mark the message alert of `order` read for every member, once the store has read the chat."""
    await _resolve_alerts(session, order, [AlertKind.MESSAGE])


async def _raise_order_alert(
    session: AsyncSession, order: Order, kind: AlertKind, **parameters: object
) -> None:
    await raise_alert(
        session, order.store_id, kind, order.id, {"number": order.number, **parameters}
    )


async def _resolve_alerts(session: AsyncSession, order: Order, kinds: list[AlertKind]) -> None:
    if await session.scalar(_MARK_ORDER_ALERTS_READ, {"order_id": order.id, "kinds": kinds}):
        audience = Audience(store_id=order.store_id, permission=Permission.ORDERS)
        publish_read_state(session, order.store_id, audience)


def _create_preview(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_PREVIEW_LENGTH else f"{line[: MAX_PREVIEW_LENGTH - 1]}…"
