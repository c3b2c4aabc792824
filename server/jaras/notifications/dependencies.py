from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser
from jaras.auth.principals import Member
from jaras.core.context import DatabaseSession
from jaras.core.errors import NotFoundError
from jaras.notifications.kinds import get_required_permission
from jaras.notifications.models import Notification


async def get_recipient(
    notification_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Member:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != user.id:
        raise NotFoundError
    return user.authorize_store(notification.store_id, get_required_permission(notification.kind))


NotificationRecipient = Annotated[Member, Depends(get_recipient)]
