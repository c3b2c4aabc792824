from collections.abc import Sequence

from jaras.core.money import ZERO
from jaras.orders.models import Order, OrderItem


def update_totals(order: Order, items: Sequence[OrderItem]) -> None:
    """Recompute the totals of `order` from the prices that `items` stored at placement."""
    order.item_count = sum(item.qty for item in items)
    order.subtotal = sum((item.unit_price * item.qty for item in items), ZERO)
    order.discount = sum((item.unit_discount * item.qty for item in items), ZERO)
    order.total = order.subtotal - order.discount + order.delivery_fee
