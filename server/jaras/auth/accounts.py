"""A user's own account."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import User
from jaras.auth.schemas import Account
from jaras.stores.models import Store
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
