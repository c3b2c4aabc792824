"""Route dependencies that load a team resource and authorize the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select

from jaras.auth.dependencies import CurrentUser
from jaras.core.context import DatabaseSession
from jaras.core.errors import NotFoundError
from jaras.team.invite_mail import InviteMailer
from jaras.team.models import Invite, Membership
from jaras.team.ownership import lock_owned_store


async def load_managed_invite(
    invite_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Invite:
    """Load an invite of a store that `user` owns."""
    invite = await session.get(Invite, invite_id)
    if invite is None:
        raise NotFoundError
    user.authorize_store(invite.store_id).require_ownership()
    return invite


async def lock_managed_membership(
    membership_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Membership:
    """Lock a store that `user` owns, and then its membership `membership_id`."""
    store_id = await session.scalar(
        select(Membership.store_id).where(Membership.id == membership_id)
    )
    if store_id is None:
        raise NotFoundError
    await lock_owned_store(session, user.authorize_store(store_id))
    membership = await session.get(Membership, membership_id, with_for_update=True)
    if membership is None:
        raise NotFoundError
    return membership


async def lock_removable_membership(
    membership_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Membership:
    """Lock a membership that is the caller's own, or in a store that the caller owns."""
    own_membership = await session.scalar(
        select(Membership)
        .where(Membership.id == membership_id, Membership.user_id == user.id)
        .with_for_update()
    )
    return own_membership or await lock_managed_membership(membership_id, user, session)


ManagedInvite = Annotated[Invite, Depends(load_managed_invite)]
ManagedMembership = Annotated[Membership, Depends(lock_managed_membership)]
RemovableMembership = Annotated[Membership, Depends(lock_removable_membership)]
Mailer = Annotated[InviteMailer, Depends()]
