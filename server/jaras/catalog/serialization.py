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
    available = is_product_available(product, now)
    stock_level = get_stock_level(product)
    return {
        **column_values,
        "discounted_price": calculate_discounted_price(product, local_date),
        "discount_state": get_discount_state(product, local_date),
        "available": available,
        "unavailable_until": None if available else product.unavailable_until,
        "available_qty": get_available_qty(product),
        "stock_level": stock_level,
        "sold_out": stock_level is StockLevel.SOLD_OUT,
    }


def serialize_product(product: Product, timezone: str) -> ProductRead:
    now = get_current_time()
    column_values = {column.name: getattr(product, column.name) for column in RESPONSE_COLUMNS}
    return ProductRead.model_validate(
        add_computed_fields(column_values, now, get_local_date(now, timezone))
    )
