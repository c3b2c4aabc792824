"""Order sizes, and the indexes that find the latest prepared orders of each size."""

from enum import StrEnum

from sqlalchemy import Index, text

from jaras.orders.models import Order

MAX_SMALL_ITEM_COUNT = 2
MAX_MEDIUM_ITEM_COUNT = 5


class OrderSize(StrEnum):
    """1 to 2 units, 3 to 5 units, and 6 or more units."""

    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


_ITEM_COUNT_RANGES = {
    OrderSize.SMALL: f"<= {MAX_SMALL_ITEM_COUNT}",
    OrderSize.MEDIUM: f"BETWEEN {MAX_SMALL_ITEM_COUNT + 1} AND {MAX_MEDIUM_ITEM_COUNT}",
    OrderSize.LARGE: f"> {MAX_MEDIUM_ITEM_COUNT}",
}
# Literal SQL, because a generic plan cannot match a bound parameter to a partial index.
PREPARED_ORDER_PREDICATES = {
    size: text(f"ready_at IS NOT NULL AND item_count {item_count_range}")
    for size, item_count_range in _ITEM_COUNT_RANGES.items()
}

# One index per size, so that the search for a rare size reads no order of another size.
for size, predicate in PREPARED_ORDER_PREDICATES.items():
    Index(
        f"ix_orders_prepared_{size}", Order.store_id, Order.accepted_at, postgresql_where=predicate
    )
