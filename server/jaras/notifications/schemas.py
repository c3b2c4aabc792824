from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from jaras.core.events import Frame
from jaras.core.pagination import Page
from jaras.core.schemas import Schema
from jaras.core.senders import DevicePlatform
from jaras.notifications.kinds import NotificationType


class NotificationRead(Schema):
    id: UUID
    store_id: UUID
    user_id: UUID
    type: NotificationType
    ref_id: UUID = Field(
        description="The review for `review`, the ledger entry for `payout`, otherwise the order"
    )
    title: str
    body: str
    is_reminder: bool = Field(description="True for the repeat alert of an unanswered order")
    statement_month: str | None = Field(
        description="The month of a payout in the store's time zone", examples=["2027-01"]
    )
    read_at: datetime | None
    created_at: datetime


class NotificationPage(Page[NotificationRead]):
    pass


class UnreadNotificationCount(Schema):
    unread_count: int


class NotificationFrame(Frame):
    """A new alert, or a repeated one that replaces the alert with the same `id`."""

    type: Literal["notification"] = "notification"
    data: NotificationRead


class ReadStateChange(Schema):
    store_id: UUID


class NotificationReadFrame(Frame):
    """Alerts of a store were marked read; the client refetches the list and the unread count."""

    type: Literal["notification.read"] = "notification.read"
    data: ReadStateChange


class DeviceTokenUpdate(Schema):
    # Printable ASCII, which also keeps the longest token within the size limit of an index entry.
    token: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=2048, pattern=r"^[!-~]+$")
    ]
    platform: DevicePlatform


class PushStatus(Schema):
    gateway_configured: bool
    token_registered: bool
