"""Discount rules. Each `local_date` is a date in the store's time zone."""

from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Protocol

from jaras.catalog.errors import (
    DiscountEndsBeforeStartError,
    DiscountNotBelowPriceError,
    DiscountPercentTooHighError,
)
from jaras.catalog.models import DiscountType
from jaras.core.money import round_money

MAX_DISCOUNT_PERCENT = 90


class DiscountState(StrEnum):
    NONE = "none"
    SCHEDULED = "scheduled"
    RUNNING = "running"
    OVER = "over"


class PriceFields(Protocol):
    """A `Product`, or a selection of its columns."""

    price: Decimal
    discount_type: DiscountType
    discount_value: Decimal
    discount_start: date | None
    discount_end: date | None


def get_discount_state(product: PriceFields, local_date: date) -> DiscountState:
    if product.discount_type is DiscountType.NONE or product.discount_value == 0:
        return DiscountState.NONE
    if product.discount_start is not None and local_date < product.discount_start:
        return DiscountState.SCHEDULED
    if product.discount_end is not None and local_date > product.discount_end:
        return DiscountState.OVER
    return DiscountState.RUNNING


def calculate_discounted_price(product: PriceFields, local_date: date) -> Decimal:
    """Return the unit price on `local_date`, which is `price` unless a discount is running."""
    if get_discount_state(product, local_date) is not DiscountState.RUNNING:
        return product.price
    if product.discount_type is DiscountType.FIXED:
        return product.price - product.discount_value
    return round_money(product.price * (1 - product.discount_value / 100))


def validate_discount(product: PriceFields) -> None:
    value, start, end = product.discount_value, product.discount_start, product.discount_end
    if product.discount_type is DiscountType.PERCENT and value > MAX_DISCOUNT_PERCENT:
        raise DiscountPercentTooHighError(
            {"discountValue": f"must be at most {MAX_DISCOUNT_PERCENT} percent"}
        )
    if product.discount_type is DiscountType.FIXED and value >= product.price:
        raise DiscountNotBelowPriceError({"discountValue": f"must be below price {product.price}"})
    if start is not None and end is not None and end < start:
        raise DiscountEndsBeforeStartError(
            {"discountEnd": f"must not be before discountStart {start}"}
        )
