"""Push tokens. Each belongs to one session, and a session has at most one."""

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import UserSession
from jaras.auth.principals import UserPrincipal
from jaras.core.errors import UnauthenticatedError
from jaras.core.locks import acquire_advisory_lock
from jaras.notifications.models import DeviceToken
from jaras.notifications.schemas import DeviceTokenUpdate


async def save_device_token(
    session: AsyncSession, user: UserPrincipal, device: DeviceTokenUpdate
) -> None:
    """Assign `device.token` to the session of `user`, and remove it from any other session."""
    # The table has two unique keys and ON CONFLICT handles one, so both are locked instead.
    if not await session.get(UserSession, user.session_id, with_for_update={"key_share": True}):
        raise UnauthenticatedError("The session is revoked")
    await acquire_advisory_lock(session, f"device_token:{device.token}")
    await session.execute(
        delete(DeviceToken).where(
            or_(DeviceToken.session_id == user.session_id, DeviceToken.token == device.token)
        )
    )
    session.add(
        DeviceToken(
            session_id=user.session_id,
            user_id=user.id,
            token=device.token,
            platform=device.platform,
        )
    )


async def has_device_token(session: AsyncSession, user: UserPrincipal) -> bool:
    statement = select(exists().where(DeviceToken.session_id == user.session_id))
    return (await session.execute(statement)).scalar_one()
