"""A member's list of alerts and their read state."""

from uuid import UUID

from sqlalchemy import ColumnElement, Update, and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.core.events import Audience, publish_frame
from jaras.core.language import Language
from jaras.core.pagination import PageQuery, Paginator
from jaras.notifications.kinds import list_permitted_kinds
from jaras.notifications.models import Notification
from jaras.notifications.push_queue import CURRENT_TIME
from jaras.notifications.rendering import render_notification
from jaras.notifications.schemas import NotificationPage, NotificationReadFrame, ReadStateChange


async def load_notification_page(
    session: AsyncSession, member: Member, language: Language, query: PageQuery
) -> NotificationPage:
    statement = select(Notification.__table__).where(_build_member_filter(member))
    sort_key = [Notification.created_at, Notification.id]
    paginator = Paginator(statement, sort_key, descending=True)
    rows, next_cursor = await paginator.fetch_page(session, query)
    items = [render_notification(row, language) for row in rows]
    return NotificationPage(items=items, next_cursor=next_cursor)


async def count_unread_alerts(session: AsyncSession, member: Member) -> int:
    statement = select(func.count()).where(
        _build_member_filter(member), Notification.read_at.is_(None)
    )
    return (await session.execute(statement)).scalar_one()


async def mark_alerts_read(
    session: AsyncSession, member: Member, notification_id: UUID | None = None
) -> None:
    """Mark the alert `notification_id` read, or all alerts of `member` if it is None."""
    condition = _build_member_filter(member)
    if notification_id is not None:
        condition &= Notification.id == notification_id
    if await session.scalar(build_mark_read_statement(condition)):
        publish_read_state(session, member.store_id, Audience(user_id=member.user_id))


def build_mark_read_statement(*conditions: ColumnElement[bool]) -> Update:
    """Build the UPDATE that marks the alerts that match `conditions` read and returns their ids."""
    # A locked row is being marked read or raised again, and waiting for it could deadlock.
    unread_ids = (
        select(Notification.id)
        .where(*conditions, Notification.read_at.is_(None))
        .with_for_update(skip_locked=True)
    )
    return (
        update(Notification)
        .where(Notification.id.in_(unread_ids))
        .values(read_at=CURRENT_TIME)
        .returning(Notification.id)
        .execution_options(dml_strategy="core_only")
    )


def publish_read_state(session: AsyncSession, store_id: UUID, audience: Audience) -> None:
    publish_frame(session, NotificationReadFrame(data=ReadStateChange(store_id=store_id)), audience)


def _build_member_filter(member: Member) -> ColumnElement[bool]:
    return and_(
        Notification.user_id == member.user_id,
        Notification.store_id == member.store_id,
        Notification.kind.in_(list_permitted_kinds(member.permissions)),
    )
