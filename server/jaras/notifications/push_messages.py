"""Conversion of queued pushes to messages, from the access and read state at send time."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import User, UserSession
from jaras.core.rows import ColumnRow
from jaras.core.senders import PushMessage
from jaras.notifications.kinds import NotificationType, list_permitted_kinds
from jaras.notifications.models import DeviceToken, Notification, PushDelivery
from jaras.notifications.push_queue import CURRENT_TIME, MAX_ATTEMPT_COUNT
from jaras.notifications.rendering import render_notification
from jaras.notifications.translations import TRANSLATIONS
from jaras.stores.models import Store
from jaras.team.models import Membership

_STORE_COUNT = select(func.count()).where(Membership.user_id == User.id).correlate(User)
_SELECT_DELIVERIES = (
    select(
        PushDelivery.id.label("delivery_id"),
        PushDelivery.notification_id,
        DeviceToken.token,
        DeviceToken.platform,
        User.language,
        Notification.__table__,
        Membership.permissions,
        Store.name.label("store_name"),
        _STORE_COUNT.label("store_count"),
    )
    .join_from(PushDelivery, DeviceToken, DeviceToken.session_id == PushDelivery.session_id)
    .join(UserSession, UserSession.id == PushDelivery.session_id)
    .join(User, User.id == UserSession.user_id)
    .outerjoin(Notification.__table__, Notification.id == PushDelivery.notification_id)
    .outerjoin(Store, Store.id == Notification.store_id)
    .outerjoin(Membership, (Membership.store_id == Store.id) & (Membership.user_id == User.id))
    .where(
        PushDelivery.id.in_(bindparam("delivery_ids")),
        PushDelivery.attempt_count <= MAX_ATTEMPT_COUNT,
        UserSession.expires_at > CURRENT_TIME,
        Notification.read_at.is_(None),
    )
    .order_by(Notification.created_at)
)


async def load_push_messages(
    session: AsyncSession, delivery_ids: Sequence[UUID]
) -> dict[UUID, PushMessage]:
    """Return the messages by delivery id. A delivery that must no longer be sent is left out."""
    messages = {}
    for row in await session.execute(_SELECT_DELIVERIES, {"delivery_ids": delivery_ids}):
        if row.notification_id is None:
            messages[row.delivery_id] = _create_test_message(row)
        elif row.kind in list_permitted_kinds(row.permissions or []):
            messages[row.delivery_id] = _create_alert_message(row)
    return messages


def _create_test_message(row: ColumnRow) -> PushMessage:
    title, body = TRANSLATIONS[row.language].test_alert
    return PushMessage(row.token, row.platform, title, body, {"type": "test"}, is_urgent=True)


def _create_alert_message(row: ColumnRow) -> PushMessage:
    alert = render_notification(row, row.language)
    data = {
        "notificationId": str(alert.id),
        "type": alert.type.value,
        "storeId": str(alert.store_id),
        "refId": str(alert.ref_id),
    }
    if alert.statement_month is not None:
        data["statementMonth"] = alert.statement_month
    body = alert.body
    if row.store_count > 1:
        body += f"\n{row.store_name}"
    is_urgent = alert.type is NotificationType.NEW_ORDER
    return PushMessage(row.token, row.platform, alert.title, body, data, is_urgent)
