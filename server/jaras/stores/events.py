from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.events import Audience, Frame, publish_frame
from jaras.core.schemas import Schema


class StoreChange(Schema):
    store_id: UUID


class StoreUpdatedFrame(Frame):
    """The store, its hours or its zones changed; the client refetches them."""

    type: Literal["store.updated"] = "store.updated"
    data: StoreChange


def publish_store_updated(session: AsyncSession, store_id: UUID) -> None:
    frame = StoreUpdatedFrame(data=StoreChange(store_id=store_id))
    publish_frame(session, frame, Audience(store_id=store_id))
