"""Authorization of the resources that an order's store and its customer share."""

from typing import TypeVar

from jaras.auth.principals import Principal, UserPrincipal
from jaras.core.errors import NotFoundError
from jaras.core.permissions import Permission
from jaras.core.rows import ColumnRow
from jaras.orders.models import Order

OrderT = TypeVar("OrderT", Order, ColumnRow)


def authorize_order(principal: Principal, order: OrderT | None) -> OrderT:
    """Return `order`. Raise 403 for a member without `orders`, and 404 for an unrelated caller."""
    if order is None:
        raise NotFoundError
    if isinstance(principal, UserPrincipal):
        principal.authorize_store(order.store_id, Permission.ORDERS)
    elif principal.id != order.customer_id:
        raise NotFoundError
    return order
