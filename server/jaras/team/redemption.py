"""Joining a store with an invite code."""

from typing import TypeVar
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.credentials import create_user, verify_credentials
from jaras.auth.locking import lock_active_user
from jaras.auth.models import User
from jaras.auth.rate_limits import limit_failures
from jaras.auth.schemas import Credentials, Registration
from jaras.auth.sessions import start_session
from jaras.core.error_handlers import convert_validation_errors
from jaras.core.settings import Settings
from jaras.team.invites import load_pending_invite
from jaras.team.memberships import insert_staff_membership
from jaras.team.schemas import InviteRedemption, RedeemedInvite

AccountFieldsT = TypeVar("AccountFieldsT", Credentials, Registration)


async def redeem_as_user(
    session: AsyncSession, code: str, user_id: UUID, client_address: str
) -> UUID:
    """Add a signed-in user to the store of `code`, and return the store's id."""
    async with limit_failures(session, "redeem_invite", str(user_id), client_address):
        await lock_active_user(session, user_id)
        return await _consume_invite(session, code, user_id)


async def redeem_with_credentials(
    session: AsyncSession, settings: Settings, redemption: InviteRedemption, client_address: str
) -> RedeemedInvite:
    """Sign in or register, join the store and start a session."""
    credentials = _parse_account_fields(redemption, Credentials)
    async with limit_failures(session, "redeem_invite", credentials.email, client_address):
        # Checked first, so that a caller without a valid code learns nothing about the account.
        await load_pending_invite(session, redemption.code, for_update=False)
        is_registered = await session.scalar(
            select(exists().where(User.email == credentials.email))
        )
        if is_registered or redemption.display_name is None:
            user_id = await verify_credentials(session, credentials, client_address)
        else:
            user_id = await create_user(session, _parse_account_fields(redemption, Registration))
        store_id = await _consume_invite(session, redemption.code, user_id)
    return RedeemedInvite(token=start_session(session, settings, user_id), store_id=store_id)


async def _consume_invite(session: AsyncSession, code: str, user_id: UUID) -> UUID:
    invite = await load_pending_invite(session, code, for_update=True)
    invite.used_by = user_id
    await insert_staff_membership(session, invite.store_id, user_id, invite.permissions)
    return invite.store_id


def _parse_account_fields(
    redemption: InviteRedemption, schema: type[AccountFieldsT]
) -> AccountFieldsT:
    try:
        return schema.model_validate(redemption.model_dump(exclude_none=True))
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None
