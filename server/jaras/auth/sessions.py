"""Revocable sessions that expire after 30 idle days."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import User, UserSession
from jaras.auth.principals import CustomerPrincipal, Member, Principal, UserPrincipal
from jaras.auth.tokens import create_session_token, decode_token
from jaras.core.clock import get_current_time
from jaras.core.errors import UnauthenticatedError
from jaras.core.events import AccessChangedEvent, publish_event
from jaras.core.rows import fetch_rows
from jaras.core.settings import Settings
from jaras.stores.models import Store
from jaras.team.models import Membership

SESSION_IDLE_TIMEOUT = timedelta(days=30)
# `expires_at` is rewritten at most this often, so that reads stay read-only.
SESSION_EXTENSION_INTERVAL = timedelta(hours=1)

# One row per membership. Built once, because every request runs it.
_SELECT_SESSION_ACCESS = (
    select(
        UserSession.user_id,
        UserSession.expires_at,
        User.language,
        Membership.store_id,
        Membership.role,
        Membership.permissions,
        Store.timezone,
    )
    .join(User, User.id == UserSession.user_id)
    .outerjoin(Membership, Membership.user_id == UserSession.user_id)
    .outerjoin(Store, Store.id == Membership.store_id)
    .where(UserSession.id == bindparam("session_id"))
)


def start_session(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    """Create a session for `user_id` and return its token."""
    expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    user_session = UserSession(id=uuid4(), user_id=user_id, expires_at=expires_at)
    session.add(user_session)
    return create_session_token(settings, user_session.id)


async def revoke_session(session: AsyncSession, user: UserPrincipal) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == user.session_id))
    publish_event(session, AccessChangedEvent(user_id=user.id))


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )
    publish_event(session, AccessChangedEvent(user_id=user_id))


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Principal:
    subject = decode_token(settings, token)
    if subject.kind == "customer":
        return CustomerPrincipal(subject.id)
    return await _resume_session(session, subject.id)


async def _resume_session(session: AsyncSession, session_id: UUID) -> UserPrincipal:
    now = get_current_time()
    rows = await fetch_rows(session, _SELECT_SESSION_ACCESS, session_id=session_id)
    if not rows or rows[0].expires_at <= now:
        raise UnauthenticatedError("The session is revoked or expired")
    expires_at = now + SESSION_IDLE_TIMEOUT
    if expires_at - rows[0].expires_at > SESSION_EXTENSION_INTERVAL:
        await session.execute(
            update(UserSession).where(UserSession.id == session_id).values(expires_at=expires_at)
        )
    members_by_store_id = {
        row.store_id: Member(
            row.user_id, row.store_id, row.role, frozenset(row.permissions), row.timezone
        )
        for row in rows
        if row.store_id is not None
    }
    return UserPrincipal(rows[0].user_id, session_id, rows[0].language, members_by_store_id)
