"""Events that a transaction publishes to every worker through PostgreSQL NOTIFY.

They are sent only if the transaction commits, and arrive in commit order. A payload must stay
under 8,000 bytes, so a frame for a large resource carries ids only.
"""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.permissions import Permission
from jaras.core.schemas import Schema

EVENT_CHANNEL = "jaras_events"

OrderFrameType = Literal["order.new", "order.updated"]

_NOTIFY = text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))")


class Frame(Schema):
    """A `{type, data}` frame from the server. Subclasses form `ServerFrame` in openapi.json."""


class Audience(BaseModel):
    """The recipients of a frame: the union of the groups that are set."""

    # The members of this store that have `permission`, or all of them if `permission` is None.
    store_id: UUID | None = None
    permission: Permission | None = None
    user_id: UUID | None = None
    customer_id: UUID | None = None


class FrameEvent(BaseModel):
    kind: Literal["frame"] = "frame"
    audience: Audience
    frame_json: str


class AccessChangedEvent(BaseModel):
    """A session or a membership of `user_id` changed, so the user's sockets are reauthorized."""

    kind: Literal["access_changed"] = "access_changed"
    user_id: UUID


class OrderChangedEvent(BaseModel):
    """An order was placed or changed. It can exceed the payload limit, so workers load it."""

    kind: Literal["order_changed"] = "order_changed"
    frame_type: OrderFrameType
    order_id: UUID
    store_id: UUID
    customer_id: UUID


Event = FrameEvent | AccessChangedEvent | OrderChangedEvent
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Field(discriminator="kind")])


def publish_event(session: AsyncSession, event: Event) -> None:
    session.info.setdefault("event_payloads", []).append(event.model_dump_json(exclude_none=True))


def publish_frame(session: AsyncSession, frame: Frame, audience: Audience) -> None:
    publish_event(session, FrameEvent(audience=audience, frame_json=frame.model_dump_json()))


async def flush_events(session: AsyncSession) -> None:
    """Issue one statement that notifies all events published on `session`."""
    if payloads := session.info.pop("event_payloads", None):
        await session.execute(_NOTIFY, {"channel": EVENT_CHANNEL, "payloads": payloads})
