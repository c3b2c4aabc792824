"""The two sides of an order's conversation, and what each may see of it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import CustomerPrincipal, Principal
from jaras.chat.models import Message, SenderType
from jaras.chat.schemas import MessageRead
from jaras.core.events import Audience
from jaras.core.permissions import Permission
from jaras.core.rows import ColumnRow
from jaras.orders.access import authorize_order
from jaras.orders.models import Order


@dataclass(frozen=True)
class Participant:
    """A caller that is authorized for the conversation of `order`."""

    id: UUID
    side: SenderType
    order: Order


async def load_participant(
    session: AsyncSession, principal: Principal, order_id: UUID
) -> Participant:
    order = authorize_order(principal, await session.get(Order, order_id))
    side = SenderType.CUSTOMER if isinstance(principal, CustomerPrincipal) else SenderType.STORE
    return Participant(principal.id, side, order)


async def lock_conversation(session: AsyncSession, order: Order) -> None:
    """Serialize the writes to the conversation of `order`, and reload `order.closed_at`."""
    await session.refresh(order, ["closed_at"], with_for_update={"key_share": True})


def get_audience(order: Order, side: SenderType) -> Audience:
    if side is SenderType.CUSTOMER:
        return Audience(customer_id=order.customer_id)
    return Audience(store_id=order.store_id, permission=Permission.ORDERS)


def serialize_message(
    message: Message | ColumnRow, order: Order, reader_side: SenderType
) -> MessageRead:
    hides_sender = reader_side is SenderType.CUSTOMER and message.sender_type is SenderType.STORE
    return MessageRead(
        id=message.id,
        store_id=order.store_id,
        order_id=order.id,
        sequence=message.sequence,
        sender_type=message.sender_type,
        sender_id=None if hides_sender else message.sender_id,
        client_id=message.client_id,
        text=message.text,
        image_url=message.image_url,
        sent_at=message.sent_at,
        read_at=message.read_at,
    )
