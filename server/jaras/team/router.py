from typing import Annotated

from fastapi import APIRouter, Query

from jaras.auth.dependencies import StoreOwner
from jaras.core.context import DatabaseSession
from jaras.core.pagination import PageQuery
from jaras.team.dependencies import ManagedMembership, RemovableMembership
from jaras.team.invite_router import router as invite_router
from jaras.team.memberships import (
    delete_staff_memberships,
    load_membership,
    load_membership_page,
    replace_permissions,
    require_staff_role,
)
from jaras.team.models import Membership
from jaras.team.ownership import archive_owned_store, replace_owner
from jaras.team.schemas import MembershipPage, MembershipRead, MembershipUpdate

router = APIRouter(tags=["team"])
router.include_router(invite_router)


@router.get("/stores/{store_id}/memberships")
async def list_memberships(
    query: Annotated[PageQuery, Query()], owner: StoreOwner, session: DatabaseSession
) -> MembershipPage:
    """List the members, the owner included, in the order in which they joined."""
    return await load_membership_page(session, owner.store_id, query)


@router.patch("/memberships/{membership_id}")
async def update_membership(
    body: MembershipUpdate, membership: ManagedMembership, session: DatabaseSession
) -> MembershipRead:
    await replace_permissions(session, membership, body.permissions)
    return await load_membership(session, membership.id)


@router.delete("/memberships/{membership_id}", status_code=204)
async def delete_membership(membership: RemovableMembership, session: DatabaseSession) -> None:
    """Remove a staff member as the owner, or leave a store by deleting one's own membership."""
    require_staff_role(membership)
    await delete_staff_memberships(session, Membership.id == membership.id)


@router.post("/memberships/{membership_id}/transfer-ownership")
async def transfer_ownership(
    membership: ManagedMembership, session: DatabaseSession
) -> MembershipRead:
    """Make this member the owner. The caller stays as staff, with every permission."""
    await replace_owner(session, membership)
    return await load_membership(session, membership.id)


@router.post("/stores/{store_id}/archive", status_code=204)
async def archive_store(owner: StoreOwner, session: DatabaseSession) -> None:
    """Permanently close a store that has no open orders. Its orders and ledger are kept."""
    await archive_owned_store(session, owner)
