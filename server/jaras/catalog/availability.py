"""Whether a product can be ordered, and how many units."""

from datetime import datetime
from enum import StrEnum
from typing import Protocol

from jaras.catalog.models import Product

# The highest available quantity that counts as low stock.
LOW_STOCK_THRESHOLD = 5


class StockLevel(StrEnum):
    UNTRACKED = "untracked"
    IN_STOCK = "in_stock"
    LOW = "low"
    SOLD_OUT = "sold_out"


class AvailabilityFields(Protocol):
    """A `Product`, or a selection of its columns."""

    available: bool
    unavailable_until: datetime | None
    track_stock: bool
    stock_qty: int
    reserved_qty: int


def is_product_available(product: AvailabilityFields, now: datetime) -> bool:
    """Return the state of the availability switch at `now`. Stock does not affect it."""
    until = product.unavailable_until
    return product.available or (until is not None and until <= now)


def set_product_availability(product: Product, available: bool, until: datetime | None) -> None:
    """Set the switch. An unavailable product becomes available at `until`, unless that is None."""
    product.available = available
    product.unavailable_until = None if available else until


def get_available_qty(product: AvailabilityFields) -> int | None:
    """Return the units that new orders have not reserved, or None if stock is not tracked."""
    # Staff can lower `stock_qty` below `reserved_qty`.
    return max(product.stock_qty - product.reserved_qty, 0) if product.track_stock else None


def get_stock_level(product: AvailabilityFields) -> StockLevel:
    available_qty = get_available_qty(product)
    if available_qty is None:
        return StockLevel.UNTRACKED
    if product.stock_qty == 0:
        return StockLevel.SOLD_OUT
    return StockLevel.LOW if available_qty <= LOW_STOCK_THRESHOLD else StockLevel.IN_STOCK
