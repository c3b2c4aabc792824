"""The `ledger.updated` WebSocket frame."""

from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.events import Audience, Frame, publish_frame
from jaras.core.permissions import Permission
from jaras.stores.events import StoreChange


class LedgerUpdatedFrame(Frame):
    type: Literal["ledger.updated"] = "ledger.updated"
    data: StoreChange


def publish_ledger_updated(session: AsyncSession, store_id: UUID) -> None:
    frame = LedgerUpdatedFrame(data=StoreChange(store_id=store_id))
    publish_frame(session, frame, Audience(store_id=store_id, permission=Permission.FINANCE))
