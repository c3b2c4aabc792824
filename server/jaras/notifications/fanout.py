"""Distribution of one alert to a store's members: their lists, sockets and push queue."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, Select, any_, bindparam, case, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import User
from jaras.core.events import Audience, publish_frame
from jaras.notifications.kinds import AlertKind, get_required_permission
from jaras.notifications.models import DeviceToken, Notification
from jaras.notifications.push_queue import CURRENT_TIME, build_enqueue_statement
from jaras.notifications.rendering import render_notification
from jaras.notifications.schemas import NotificationFrame
from jaras.stores.models import Store
from jaras.team.models import Membership


def _build_alert_upsert() -> CTE:
    """Insert one row for each permitted member. An existing row is refreshed and made unread."""
    store_parameters = func.jsonb_build_object("currency", Store.currency, type_=JSONB)
    values = {
        "id": func.gen_random_uuid(),
        "store_id": Membership.store_id.expression,
        "user_id": Membership.user_id.expression,
        "kind": bindparam("alert_kind", type_=Notification.kind.type),
        "ref_id": bindparam("alert_ref_id", type_=Notification.ref_id.type),
        "parameters": store_parameters.concat(bindparam("alert_parameters", type_=JSONB)),
        "occurrence_count": literal(1),
        "created_at": CURRENT_TIME,
    }
    rows = (
        select(*values.values())
        .join_from(Membership, Store)
        .where(
            Membership.store_id == bindparam("alert_store_id"),
            bindparam("permission") == any_(Membership.permissions),
        )
        # Concurrent repeats of one alert lock its rows in the same order.
        .order_by(Membership.user_id)
    )
    statement = insert(Notification).from_select(list(values), rows)
    upsert = statement.on_conflict_do_update(
        index_elements=["ref_id", "kind", "user_id"],
        set_={
            "parameters": statement.excluded.parameters,
            "occurrence_count": case(
                (Notification.read_at.is_(None), Notification.occurrence_count + 1), else_=1
            ),
            "read_at": None,
            "created_at": CURRENT_TIME,
        },
    )
    return upsert.returning(Notification.__table__).cte("alerts")


def _build_fanout_statement() -> Select[*tuple[Any, ...]]:
    alerts = _build_alert_upsert()
    push_targets = select(DeviceToken.session_id, alerts.c.id).join(
        alerts, alerts.c.user_id == DeviceToken.user_id
    )
    return (
        select(alerts, User.language)
        .join_from(alerts, User, User.id == alerts.c.user_id)
        .add_cte(build_enqueue_statement(push_targets).cte("deliveries"))
    )


# One statement, built once, because order placement runs it.
_FAN_OUT_ALERT = _build_fanout_statement()


async def raise_alert(
    session: AsyncSession,
    store_id: UUID,
    kind: AlertKind,
    ref_id: UUID,
    parameters: Mapping[str, object],
) -> None:
    """Alert the members who may read `kind`. The store's `currency` joins `parameters`."""
    rows = await session.execute(
        _FAN_OUT_ALERT,
        {
            "alert_store_id": store_id,
            "alert_kind": kind,
            "alert_ref_id": ref_id,
            "alert_parameters": parameters,
            "permission": get_required_permission(kind),
        },
    )
    for row in rows:
        frame = NotificationFrame(data=render_notification(row, row.language))
        publish_frame(session, frame, Audience(user_id=row.user_id))
