"""The members of a store. Each change reauthorizes the member's open sockets."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import User
from jaras.core.events import AccessChangedEvent, Audience, publish_event, publish_frame
from jaras.core.pagination import PageQuery, Paginator
from jaras.core.permissions import Permission, Role
from jaras.stores.models import Store
from jaras.team.errors import AlreadyMemberError, OwnerMembershipError
from jaras.team.models import Membership
from jaras.team.schemas import MembershipPage, MembershipRead, TeamChange, TeamUpdatedFrame

_SELECT_MEMBERSHIPS = select(Membership.__table__, User.display_name, User.email).join(
    User, User.id == Membership.user_id
)


async def load_membership_page(
    session: AsyncSession, store_id: UUID, query: PageQuery
) -> MembershipPage:
    statement = _SELECT_MEMBERSHIPS.where(Membership.store_id == store_id)
    sort_key = [Membership.created_at, Membership.id]
    rows, next_cursor = await Paginator(statement, sort_key).fetch_page(session, query)
    return MembershipPage.model_validate({"items": rows, "next_cursor": next_cursor})


async def load_membership(session: AsyncSession, membership_id: UUID) -> MembershipRead:
    result = await session.execute(_SELECT_MEMBERSHIPS.where(Membership.id == membership_id))
    return MembershipRead.model_validate(result.one())


async def insert_staff_membership(
    session: AsyncSession, store_id: UUID, user_id: UUID, permissions: list[Permission]
) -> None:
    membership_id = await session.scalar(
        insert(Membership)
        .values(store_id=store_id, user_id=user_id, role=Role.STAFF, permissions=permissions)
        .on_conflict_do_nothing(index_elements=[Membership.store_id, Membership.user_id])
        .returning(Membership.id)
    )
    if membership_id is None:
        raise AlreadyMemberError("The user is already a member of the store")
    await publish_membership_change(session, store_id, user_id)


def require_staff_role(membership: Membership) -> None:
    if membership.role is not Role.STAFF:
        raise OwnerMembershipError


async def replace_permissions(
    session: AsyncSession, membership: Membership, permissions: list[Permission]
) -> None:
    require_staff_role(membership)
    membership.permissions = permissions
    await publish_membership_change(session, membership.store_id, membership.user_id)


async def delete_staff_memberships(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    deleted_rows = await session.execute(
        delete(Membership)
        .where(Membership.role == Role.STAFF, condition)
        .returning(Membership.store_id, Membership.user_id)
    )
    for row in deleted_rows.all():
        await publish_membership_change(session, row.store_id, row.user_id)


async def publish_membership_change(session: AsyncSession, store_id: UUID, user_id: UUID) -> None:
    store = await session.get_one(Store, store_id)
    publish_event(session, AccessChangedEvent(user_id=user_id))
    frame = TeamUpdatedFrame(data=TeamChange(store_id=store_id))
    publish_frame(session, frame, Audience(user_id=store.owner_id))
