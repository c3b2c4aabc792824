from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import User
from jaras.core.errors import UnauthenticatedError


async def lock_active_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize the requests that give `user_id` a membership or delete the account."""
    user = await session.get_one(User, user_id, with_for_update={"key_share": True})
    if user.email is None:
        raise UnauthenticatedError("The account is deleted")
