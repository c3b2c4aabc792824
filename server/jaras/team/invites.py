"""Single-use invite codes."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.core.clock import get_current_time
from jaras.core.errors import LimitExceededError
from jaras.core.pagination import PageQuery, Paginator
from jaras.team.errors import InvalidInviteError, InviteUsedError
from jaras.team.models import Invite
from jaras.team.ownership import lock_owned_store
from jaras.team.schemas import InviteCreate, InvitePage

INVITE_LIFETIME = timedelta(days=7)
MAX_PENDING_INVITES = 100
CODE_LENGTH = 6
# Omits the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


async def insert_invite(session: AsyncSession, owner: Member, details: InviteCreate) -> Invite:
    await lock_owned_store(session, owner)
    invite_id = details.derive_resource_id(owner.store_id)
    if existing_invite := await session.get(Invite, invite_id):
        return existing_invite
    result = await session.execute(
        select(func.count()).where(_build_pending_filter(owner.store_id))
    )
    if result.scalar_one() >= MAX_PENDING_INVITES:
        raise LimitExceededError("pending invites", MAX_PENDING_INVITES)
    expires_at = get_current_time() + INVITE_LIFETIME
    statement = (
        insert(Invite)
        .values(
            id=invite_id,
            store_id=owner.store_id,
            permissions=details.permissions,
            expires_at=expires_at,
        )
        .on_conflict_do_nothing(index_elements=[Invite.code])
        .returning(Invite)
    )
    invite: Invite | None = None
    while invite is None:
        invite = await session.scalar(statement.values(code=generate_code()))
    return invite


async def load_invite_page(session: AsyncSession, store_id: UUID, query: PageQuery) -> InvitePage:
    statement = select(Invite.__table__).where(_build_pending_filter(store_id))
    paginator = Paginator(statement, [Invite.created_at, Invite.id], descending=True)
    rows, next_cursor = await paginator.fetch_page(session, query)
    return InvitePage.model_validate({"items": rows, "next_cursor": next_cursor})


async def load_pending_invite(session: AsyncSession, code: str, *, for_update: bool) -> Invite:
    """Return the current row of the invite `code`, or raise if it cannot be redeemed."""
    statement = select(Invite).where(Invite.code == code).execution_options(populate_existing=True)
    invite = await session.scalar(statement.with_for_update() if for_update else statement)
    if invite is None or invite.expires_at <= get_current_time():
        raise InvalidInviteError
    if invite.used_by is not None:
        raise InviteUsedError("The invite has already been redeemed")
    return invite


def _build_pending_filter(store_id: UUID) -> ColumnElement[bool]:
    return and_(
        Invite.store_id == store_id,
        Invite.used_by.is_(None),
        Invite.expires_at > get_current_time(),
    )
