"""The demo accounts. All of them sign in with `DEMO_PASSWORD`."""

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import User
from jaras.auth.passwords import hash_password
from jaras.auth.principals import Member
from jaras.core.language import Language
from jaras.core.permissions import Permission, Role
from jaras.stores.models import Store
from jaras.team.invites import insert_invite
from jaras.team.models import Membership
from jaras.team.schemas import InviteCreate
from jaras_dev.demo import DEMO_PASSWORD, OWNER_EMAIL, STAFF_EMAIL

_COUNTER_PERMISSIONS = [Permission.ORDERS, Permission.PRODUCTS, Permission.REVIEWS]
_STAFF = [
    (STAFF_EMAIL, "Yousef Karim", _COUNTER_PERMISSIONS),
    ("manager@example.com", "ريم العتيبي", list(Permission)),
    ("kitchen@example.com", "Bilal Ahmed", [Permission.ORDERS]),
]


async def insert_owner(session: AsyncSession) -> User:
    return await _insert_user(session, OWNER_EMAIL, "Huda Al Salem")


async def insert_staff(session: AsyncSession, store: Store) -> list[User]:
    """Add the staff of `store` and return them. Each of them has the `orders` permission."""
    users = []
    for email, display_name, permissions in _STAFF:
        user = await _insert_user(session, email, display_name)
        session.add(
            Membership(store_id=store.id, user_id=user.id, role=Role.STAFF, permissions=permissions)
        )
        users.append(user)
    return users


async def insert_open_invite(session: AsyncSession, store: Store) -> None:
    owner = Member(store.owner_id, store.id, Role.OWNER, frozenset(Permission), store.timezone)
    await insert_invite(session, owner, InviteCreate(permissions=_COUNTER_PERMISSIONS))


async def _insert_user(session: AsyncSession, email: str, display_name: str) -> User:
    user = User(
        email=email,
        password_hash=await hash_password(DEMO_PASSWORD),
        display_name=display_name,
        language=Language.ENGLISH,
    )
    session.add(user)
    await session.flush()
    return user
