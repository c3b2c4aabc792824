"""The two ways in which an owner gives up a store: transfer and archival."""

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.core.clock import get_current_time
from jaras.core.errors import ForbiddenError, NotFoundError
from jaras.core.events import AccessChangedEvent, publish_event
from jaras.core.permissions import Permission, Role
from jaras.orders.models import Order, OrderCounter
from jaras.stores.events import publish_store_updated
from jaras.stores.locking import lock_store
from jaras.stores.models import Store
from jaras.team.errors import StoreHasOpenOrdersError
from jaras.team.memberships import publish_membership_change, require_staff_role
from jaras.team.models import Invite, Membership


async def lock_owned_store(session: AsyncSession, member: Member) -> Store:
    """Lock the store of `member` and check ownership, which a concurrent request can change."""
    store = await lock_store(session, member.store_id)
    if store.archived_at is not None:
        raise NotFoundError
    if store.owner_id != member.user_id:
        raise ForbiddenError("Requires the role owner")
    return store


async def replace_owner(session: AsyncSession, successor: Membership) -> None:
    """Make `successor` the owner. The caller holds the locks on the store and on `successor`."""
    require_staff_role(successor)
    store = await session.get_one(Store, successor.store_id)
    await session.execute(
        update(Membership)
        .where(Membership.store_id == store.id, Membership.user_id == store.owner_id)
        .values(role=Role.STAFF)
    )
    publish_event(session, AccessChangedEvent(user_id=store.owner_id))
    # The previous owner knows these codes, and could rejoin with one after a removal.
    await session.execute(delete(Invite).filter_by(store_id=store.id, used_by=None))
    store.owner_id = successor.user_id
    successor.role = Role.OWNER
    successor.permissions = list(Permission)
    publish_store_updated(session, store.id)
    await publish_membership_change(session, store.id, successor.user_id)


async def archive_owned_store(session: AsyncSession, owner: Member) -> None:
    store = await lock_owned_store(session, owner)
    # Placement locks the same counter, so no order arrives between the count and the commit.
    await session.get_one(OrderCounter, store.id, with_for_update=True)
    open_order_count = await session.scalar(
        select(func.count()).where(Order.store_id == store.id, Order.closed_at.is_(None))
    )
    if open_order_count:
        raise StoreHasOpenOrdersError(open_order_count)
    store.archived_at = get_current_time()
    # Invites first: this waits for a concurrent redemption, whose membership is then deleted too.
    await session.execute(delete(Invite).where(Invite.store_id == store.id))
    user_ids = await session.scalars(
        delete(Membership).where(Membership.store_id == store.id).returning(Membership.user_id)
    )
    for user_id in user_ids:
        publish_event(session, AccessChangedEvent(user_id=user_id))
