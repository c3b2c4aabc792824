from typing import Annotated

from fastapi import APIRouter, Query

from jaras.auth.dependencies import (
    BearerCredentials,
    ClientAddress,
    StoreOwner,
    get_principal,
    get_user,
)
from jaras.core.context import Context, DatabaseSession
from jaras.core.pagination import PageQuery
from jaras.team.dependencies import Mailer, ManagedInvite
from jaras.team.invites import insert_invite, load_invite_page, load_pending_invite
from jaras.team.redemption import redeem_as_user, redeem_with_credentials
from jaras.team.schemas import (
    InviteCreate,
    InvitePage,
    InviteRead,
    InviteRecipient,
    InviteRedemption,
    RedeemedInvite,
)

router = APIRouter()


@router.post("/stores/{store_id}/invites")
async def create_invite(
    body: InviteCreate, owner: StoreOwner, session: DatabaseSession, mailer: Mailer
) -> InviteRead:
    """Create a single-use code, valid for 7 days, and send it to `email` if that is given."""
    if body.email is not None:
        await mailer.consume_quota()
    invite = await insert_invite(session, owner, body)
    if body.email is not None:
        await mailer.enqueue_mail(invite, body.email)
    return InviteRead.model_validate(invite)


@router.get("/stores/{store_id}/invites")
async def list_invites(
    query: Annotated[PageQuery, Query()], owner: StoreOwner, session: DatabaseSession
) -> InvitePage:
    """List the invites that can still be redeemed, newest first."""
    return await load_invite_page(session, owner.store_id, query)


@router.post("/invites/{invite_id}/email")
async def email_invite(
    body: InviteRecipient, invite: ManagedInvite, session: DatabaseSession, mailer: Mailer
) -> InviteRead:
    await mailer.consume_quota()
    pending_invite = await load_pending_invite(session, invite.code, for_update=True)
    await mailer.enqueue_mail(pending_invite, body.email)
    return InviteRead.model_validate(pending_invite)


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(invite: ManagedInvite, session: DatabaseSession) -> None:
    """Revoke a pending invite. `invite_used` means that someone has already joined with it."""
    await session.delete(await load_pending_invite(session, invite.code, for_update=True))


@router.post("/auth/redeem-invite", openapi_extra={"security": [{}]})
async def redeem_invite(
    body: InviteRedemption,
    bearer: BearerCredentials,
    client_address: ClientAddress,
    session: DatabaseSession,
    context: Context,
) -> RedeemedInvite:
    """Join a store.

    A caller with a bearer token sends only `code` and gets the same token back. Others add `email`
    and `password`, and `displayName` to create the account if it does not exist.
    """
    if bearer is None:
        return await redeem_with_credentials(session, context.settings, body, client_address)
    user = await get_user(await get_principal(bearer, session, context))
    store_id = await redeem_as_user(session, body.code, user.id, client_address)
    return RedeemedInvite(token=bearer.credentials, store_id=store_id)
