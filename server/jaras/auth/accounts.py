"""A user's own account."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.errors import AccountOwnsStoresError
from jaras.auth.models import PasswordResetCode, User
from jaras.auth.schemas import Account
from jaras.auth.sessions import revoke_user_sessions
from jaras.notifications.models import Notification
from jaras.stores.models import Store
from jaras.team.memberships import delete_staff_memberships
from jaras.team.models import Membership


async def load_account(session: AsyncSession, user_id: UUID) -> Account:
    user = await session.get_one(User, user_id)
    memberships = await session.execute(
        select(
            Membership.__table__,
            Store.name.label("store_name"),
            Store.logo_url.label("store_logo_url"),
            Store.currency.label("store_currency"),
            Store.timezone.label("store_timezone"),
        )
        .join(Store, Store.id == Membership.store_id)
        .where(Membership.user_id == user_id)
        .order_by(Membership.created_at)
    )
    return Account.model_validate({"user": user, "memberships": memberships.all()})


async def anonymize_account(session: AsyncSession, user: User) -> None:
    """Erase the identity and access of `user`. The row stays, because orders reference it."""
    # Deleting first waits for a concurrent ownership transfer, which the check below then sees.
    await delete_staff_memberships(session, Membership.user_id == user.id)
    if owner_memberships := (await load_account(session, user.id)).memberships:
        stores = [{"id": item.store_id, "name": item.store_name} for item in owner_memberships]
        raise AccountOwnsStoresError(
            "Transfer or archive each owned store before deleting the account", {"stores": stores}
        )
    await revoke_user_sessions(session, user.id)
    await session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    await session.execute(delete(Notification).where(Notification.user_id == user.id))
    user.email = None
    user.password_hash = None
    user.display_name = ""
