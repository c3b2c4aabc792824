from typing import Annotated

from fastapi import APIRouter, Query

from jaras.chat.dependencies import CustomerParticipant, StaffParticipant
from jaras.chat.messages import advance_read_marker, deliver_message, load_message_page
from jaras.chat.schemas import MessageCreate, MessagePage, MessageRead, ReadMarkerUpdate
from jaras.core.context import DatabaseSession
from jaras.core.pagination import PageQuery

router = APIRouter()


@router.get("/orders/{order_id}/messages", tags=["chat"])
async def list_messages(
    reader: StaffParticipant, query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> MessagePage:
    """The first page holds the newest messages."""
    return await load_message_page(session, reader, query)


@router.post("/orders/{order_id}/messages", tags=["chat"])
async def send_message(
    sender: StaffParticipant, body: MessageCreate, session: DatabaseSession
) -> MessageRead:
    """A new message is refused with `chat_closed` from 48 hours after the order closed."""
    return (await deliver_message(session, sender, body)).message


@router.post("/orders/{order_id}/messages/read", tags=["chat"], status_code=204)
async def mark_messages_read(
    reader: StaffParticipant, body: ReadMarkerUpdate, session: DatabaseSession
) -> None:
    """Mark the customer's messages up to `lastMessageId` as read, for the whole store."""
    await advance_read_marker(session, reader, body.last_message_id)


@router.get("/customer/orders/{order_id}/messages", tags=["customer"])
async def list_customer_messages(
    reader: CustomerParticipant, query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> MessagePage:
    """The first page holds the newest messages."""
    return await load_message_page(session, reader, query)


@router.post("/customer/orders/{order_id}/messages", tags=["customer"])
async def send_customer_message(
    sender: CustomerParticipant, body: MessageCreate, session: DatabaseSession
) -> MessageRead:
    """A new message is refused with `chat_closed` from 48 hours after the order closed."""
    return (await deliver_message(session, sender, body)).message


@router.post("/customer/orders/{order_id}/messages/read", tags=["customer"], status_code=204)
async def mark_customer_messages_read(
    reader: CustomerParticipant, body: ReadMarkerUpdate, session: DatabaseSession
) -> None:
    """Mark the store's messages up to `lastMessageId` as read."""
    await advance_read_marker(session, reader, body.last_message_id)
