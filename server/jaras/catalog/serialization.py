"""The response fields that are computed from a product's columns and the current time."""

from collections.abc import Mapping
from datetime import date, datetime
from types import SimpleNamespace
from typing import Any

from jaras.catalog.availability import (
    StockLevel,
    get_available_qty,
    get_stock_level,
    is_product_available,
)
from jaras.catalog.models import Product
from jaras.catalog.pricing import calculate_discounted_price, get_discount_state
from jaras.catalog.schemas import ProductRead
from jaras.core.clock import get_current_time, get_local_date

RESPONSE_COLUMNS = [
    column for column in Product.__table__.columns if column.name in ProductRead.model_fields
]


def add_computed_fields(
    column_values: Mapping[str, Any], now: datetime, local_date: date
) -> dict[str, Any]:
    product = SimpleNamespace(**column_values)
    product.discounted_price = calculate_discounted_price(product, local_date)
    product.discount_state = get_discount_state(product, local_date)
    product.available_qty = get_available_qty(product)
    product.stock_level = get_stock_level(product)
    product.sold_out = product.stock_level is StockLevel.SOLD_OUT
    if is_product_available(product, now):
        product.available, product.unavailable_until = True, None
    return vars(product)


def serialize_product(product: Product, timezone: str) -> ProductRead:
    now = get_current_time()
    column_values = {column.name: getattr(product, column.name) for column in RESPONSE_COLUMNS}
    return ProductRead.model_validate(
        add_computed_fields(column_values, now, get_local_date(now, timezone))
    )
