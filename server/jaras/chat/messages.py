"""Sending, listing and marking messages as read, for both sides and both transports."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.chat.errors import ChatClosedError
from jaras.chat.models import Message, SenderType
from jaras.chat.participants import Participant, get_audience, lock_conversation, serialize_message
from jaras.chat.schemas import (
    MessageCreate,
    MessageNewFrame,
    MessagePage,
    MessageRead,
    MessageReadFrame,
    ReadMarker,
)
from jaras.core.clock import get_current_time
from jaras.core.errors import NotFoundError
from jaras.core.events import publish_frame
from jaras.core.pagination import PageQuery, Paginator
from jaras.media.models import MediaPurpose
from jaras.media.references import require_uploads
from jaras.notifications.alerts import notify_customer_message, resolve_message_alerts
from jaras.orders.models import Order

CHAT_GRACE_PERIOD = timedelta(hours=48)


@dataclass(frozen=True)
class SendResult:
    message: MessageRead
    # True if the `client_id` was already stored, in which case no frame is published.
    is_duplicate: bool


def get_chat_closing_time(order: Order) -> datetime | None:
    return order.closed_at + CHAT_GRACE_PERIOD if order.closed_at else None


async def load_message_page(
    session: AsyncSession, reader: Participant, query: PageQuery
) -> MessagePage:
    statement = select(Message.__table__).where(Message.order_id == reader.order.id)
    paginator = Paginator(statement, [Message.sequence], descending=True)
    rows, cursor = await paginator.fetch_page(session, query)
    return MessagePage(
        items=[serialize_message(row, reader.order, reader.side) for row in reversed(rows)],
        next_cursor=cursor,
        closes_at=get_chat_closing_time(reader.order),
    )


async def deliver_message(
    session: AsyncSession, sender: Participant, content: MessageCreate
) -> SendResult:
    """Store and publish a message, exactly once for each `content.client_id` of `sender`."""
    await lock_conversation(session, sender.order)
    # Checked before any rule: a resend must be acknowledged even after the chat has closed.
    original = await session.scalar(
        select(Message).filter_by(
            order_id=sender.order.id, sender_id=sender.id, client_id=content.client_id
        )
    )
    message = original or await _create_message(session, sender, content)
    return SendResult(
        serialize_message(message, sender.order, sender.side), is_duplicate=original is not None
    )


async def _create_message(
    session: AsyncSession, sender: Participant, content: MessageCreate
) -> Message:
    order = sender.order
    closes_at = get_chat_closing_time(order)
    if closes_at is not None and closes_at <= get_current_time():
        raise ChatClosedError(f"The chat closed at {closes_at.isoformat()}")
    if content.image_url is not None:
        await require_uploads(
            session, [content.image_url], MediaPurpose.CHAT, order.store_id, order.id
        )
    last_sequence = await session.scalar(
        select(func.max(Message.sequence)).where(Message.order_id == order.id)
    )
    message = Message(
        order_id=order.id,
        sequence=(last_sequence or 0) + 1,
        sender_type=sender.side,
        sender_id=sender.id,
        client_id=content.client_id,
        text=content.text or None,
        image_url=content.image_url,
    )
    session.add(message)
    await session.flush()
    for side in SenderType:
        frame = MessageNewFrame(data=serialize_message(message, order, side))
        publish_frame(session, frame, get_audience(order, side))
    if sender.side is SenderType.CUSTOMER:
        await notify_customer_message(session, order, message)
    return message


async def advance_read_marker(
    session: AsyncSession, reader: Participant, last_message_id: UUID
) -> None:
    """Mark the other side's unread messages up to `last_message_id` as read."""
    order = reader.order
    last_sequence = await session.scalar(
        select(Message.sequence).filter_by(id=last_message_id, order_id=order.id)
    )
    if last_sequence is None:
        raise NotFoundError
    await lock_conversation(session, order)
    marker = ReadMarker(
        store_id=order.store_id,
        order_id=order.id,
        reader_type=reader.side,
        last_message_id=last_message_id,
        last_sequence=last_sequence,
        read_at=get_current_time(),
    )
    is_unread = and_(
        Message.order_id == order.id, Message.sender_type != reader.side, Message.read_at.is_(None)
    )
    updated_ids = await session.scalars(
        update(Message)
        .where(is_unread, Message.sequence <= last_sequence)
        .values(read_at=marker.read_at)
        .returning(Message.id)
    )
    if updated_ids.first() is None:
        return
    for side in SenderType:
        publish_frame(session, MessageReadFrame(data=marker), get_audience(order, side))
    if reader.side is SenderType.STORE:
        has_unread_messages = await session.scalar(select(exists().where(is_unread)))
        if not has_unread_messages:
            await resolve_message_alerts(session, order)
