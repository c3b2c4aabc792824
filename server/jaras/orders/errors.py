from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from jaras.core.errors import ConflictError
from jaras.core.money import format_money
from jaras.core.schemas import Schema
from jaras.orders.models import OrderStage


class UnavailableProduct(Schema):
    product_id: UUID
    # None if the store has no such product.
    name: str | None


class StockShortage(Schema):
    product_id: UUID
    name: str
    requested_qty: int
    available_qty: int


class StoreClosedError(ConflictError):
    code = "store_closed"


class FulfilmentUnavailableError(ConflictError):
    code = "fulfilment_unavailable"


class UndeliverableError(ConflictError):
    code = "undeliverable"


class BelowMinimumOrderError(ConflictError):
    code = "below_minimum_order"

    def __init__(self, min_order: Decimal) -> None:
        amount = format_money(min_order)
        super().__init__(f"subtotal - discount must be at least {amount}", {"minOrder": amount})


class ProductUnavailableError(ConflictError):
    code = "product_unavailable"

    def __init__(self, products: Sequence[UnavailableProduct]) -> None:
        names = ", ".join(product.name or str(product.product_id) for product in products)
        details = {"products": [product.model_dump() for product in products]}
        super().__init__(f"Unavailable products: {names}", details)


class InsufficientStockError(ConflictError):
    code = "insufficient_stock"

    def __init__(self, shortages: Sequence[StockShortage]) -> None:
        names = ", ".join(shortage.name for shortage in shortages)
        details = {"products": [shortage.model_dump() for shortage in shortages]}
        super().__init__(f"Insufficient stock of: {names}", details)


class StaleStatusError(ConflictError):
    code = "stale_status"

    def __init__(self, stage: OrderStage) -> None:
        super().__init__(f"The order's current stage is {stage}", {"stage": stage})


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"


class StaleReadyByError(ConflictError):
    code = "stale_ready_by"

    def __init__(self, ready_by: datetime | None) -> None:
        super().__init__("expectedReadyBy differs from the current readyBy", {"readyBy": ready_by})


class ReadyByInPastError(ConflictError):
    code = "ready_by_in_past"


class QuantityNotLoweredError(ConflictError):
    code = "quantity_not_lowered"

    def __init__(self, current_qty: int) -> None:
        super().__init__(f"qty must be below the current {current_qty}", {"qty": current_qty})


class LastItemError(ConflictError):
    code = "last_item"
