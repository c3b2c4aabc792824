"""The changes that staff make from the product list: availability and stock deltas."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.catalog.availability import set_product_availability
from jaras.catalog.errors import NegativeStockError, StockNotTrackedError
from jaras.catalog.models import Product, StockAdjustment
from jaras.catalog.products import lock_product, save_product
from jaras.catalog.schemas import MAX_STOCK_QTY, ProductAvailabilityUpdate, StockAdjustmentCreate
from jaras.core.clock import get_current_time
from jaras.core.errors import LimitExceededError
from jaras.hours.schedules import load_next_business_day_start
from jaras.stores.models import Store


async def switch_availability(
    session: AsyncSession, product: Product, change: ProductAvailabilityUpdate
) -> None:
    until = None
    if change.rest_of_today:
        store = await session.get_one(Store, product.store_id)
        until = await load_next_business_day_start(session, store, get_current_time())
    await lock_product(session, product)
    set_product_availability(product, change.available, until)
    await save_product(session, product)


async def apply_stock_delta(
    session: AsyncSession, product: Product, user_id: UUID, adjustment: StockAdjustmentCreate
) -> None:
    await lock_product(session, product)
    if adjustment.request_id is not None:
        key = {"product_id": product.id, "user_id": user_id, "request_id": adjustment.request_id}
        if await session.scalar(select(StockAdjustment.id).filter_by(**key)):
            return
        session.add(StockAdjustment(**key))
    if not product.track_stock:
        raise StockNotTrackedError("A stock adjustment requires trackStock")
    stock_qty = product.stock_qty + adjustment.delta
    if stock_qty < 0:
        raise NegativeStockError(
            f"delta {adjustment.delta} takes stockQty {product.stock_qty} below 0",
            {"stockQty": product.stock_qty},
        )
    if stock_qty > MAX_STOCK_QTY and adjustment.delta > 0:
        raise LimitExceededError("units in stock", MAX_STOCK_QTY)
    product.stock_qty = stock_qty
    await save_product(session, product)
