"""The kinds of alert that are stored, their public types, and who may read each."""

from collections.abc import Collection
from enum import StrEnum

from jaras.core.permissions import Permission


class NotificationType(StrEnum):
    NEW_ORDER = "new_order"
    ORDER_CANCELLED = "order_cancelled"
    MESSAGE = "message"
    REVIEW = "review"
    PAYOUT = "payout"


class AlertKind(StrEnum):
    """A subtype of `NotificationType` with its own text."""

    NEW_ORDER = "new_order"
    ORDER_REMINDER = "order_reminder"
    ORDER_CANCELLED = "order_cancelled"
    ORDER_AUTO_REJECTED = "order_auto_rejected"
    MESSAGE = "message"
    REVIEW = "review"
    PAYOUT = "payout"


TYPES_BY_KIND = {
    AlertKind.NEW_ORDER: NotificationType.NEW_ORDER,
    AlertKind.ORDER_REMINDER: NotificationType.NEW_ORDER,
    AlertKind.ORDER_CANCELLED: NotificationType.ORDER_CANCELLED,
    AlertKind.ORDER_AUTO_REJECTED: NotificationType.ORDER_CANCELLED,
    AlertKind.MESSAGE: NotificationType.MESSAGE,
    AlertKind.REVIEW: NotificationType.REVIEW,
    AlertKind.PAYOUT: NotificationType.PAYOUT,
}
_PERMISSIONS_BY_TYPE = {
    NotificationType.NEW_ORDER: Permission.ORDERS,
    NotificationType.ORDER_CANCELLED: Permission.ORDERS,
    NotificationType.MESSAGE: Permission.ORDERS,
    NotificationType.REVIEW: Permission.REVIEWS,
    NotificationType.PAYOUT: Permission.FINANCE,
}


def get_required_permission(kind: AlertKind) -> Permission:
    return _PERMISSIONS_BY_TYPE[TYPES_BY_KIND[kind]]


def list_permitted_kinds(permissions: Collection[Permission]) -> list[AlertKind]:
    return [kind for kind in AlertKind if get_required_permission(kind) in permissions]
