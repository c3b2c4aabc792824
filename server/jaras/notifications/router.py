from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jaras.auth.dependencies import CurrentUser, StoreMember
from jaras.core.context import Context, DatabaseSession
from jaras.core.pagination import PageQuery
from jaras.notifications.dependencies import NotificationRecipient
from jaras.notifications.device_tokens import has_device_token, save_device_token
from jaras.notifications.errors import DeviceTokenMissingError, PushNotConfiguredError
from jaras.notifications.inbox import count_unread_alerts, load_notification_page, mark_alerts_read
from jaras.notifications.push_queue import enqueue_test_alert
from jaras.notifications.schemas import (
    DeviceTokenUpdate,
    NotificationPage,
    PushStatus,
    UnreadNotificationCount,
)

router = APIRouter(tags=["notifications"])


@router.get("/stores/{store_id}/notifications")
async def list_notifications(
    member: StoreMember,
    user: CurrentUser,
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
) -> NotificationPage:
    """List the alerts that the caller's permissions allow, newest first, in their language."""
    return await load_notification_page(session, member, user.language, query)


@router.get("/stores/{store_id}/notifications/unread-count")
async def get_unread_notification_count(
    member: StoreMember, session: DatabaseSession
) -> UnreadNotificationCount:
    return UnreadNotificationCount(unread_count=await count_unread_alerts(session, member))


@router.post("/stores/{store_id}/notifications/read", status_code=204)
async def mark_all_notifications_read(member: StoreMember, session: DatabaseSession) -> None:
    await mark_alerts_read(session, member)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: UUID, member: NotificationRecipient, session: DatabaseSession
) -> None:
    await mark_alerts_read(session, member, notification_id)


@router.put("/device-token", status_code=204)
async def register_device_token(
    body: DeviceTokenUpdate, user: CurrentUser, session: DatabaseSession
) -> None:
    """Register the phone's APNs or FCM token. It receives pushes until this session ends."""
    await save_device_token(session, user, body)


@router.get("/me/push-status")
async def get_push_status(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> PushStatus:
    """Report whether the server has a push gateway and this session has a device token."""
    return PushStatus(
        gateway_configured=context.push_sender is not None,
        token_registered=await has_device_token(session, user),
    )


@router.post("/me/test-alert", status_code=204)
async def send_test_alert(user: CurrentUser, session: DatabaseSession, context: Context) -> None:
    """Queue an urgent push to this session only. Its data is `{type: "test"}`; it is not listed."""
    if context.push_sender is None:
        raise PushNotConfiguredError("PUSH_GATEWAY_URL is not set")
    if not await has_device_token(session, user):
        raise DeviceTokenMissingError("This session has no token; call PUT /device-token first")
    await enqueue_test_alert(session, user.session_id)
