"""The units that order items hold in their products.

A new order reserves untracked products too, so `availableQty` is right as soon as tracking is
turned on. Each item records what it holds, and exactly that is returned.
"""

from collections import Counter
from collections.abc import Callable, Iterable, Iterator, Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import flag_modified

from jaras.catalog.availability import get_available_qty
from jaras.catalog.events import publish_products_changed
from jaras.catalog.models import Product
from jaras.orders.errors import InsufficientStockError, StockShortage
from jaras.orders.models import OrderItem

ProductsById = dict[UUID, Product]
StockOperation = Callable[[Sequence[OrderItem], ProductsById], None]

_LOCK_PRODUCTS = (
    select(Product)
    .where(Product.id == any_(bindparam("product_ids")), Product.store_id == bindparam("store_id"))
    .order_by(Product.id)
    .with_for_update(key_share=True)
)
_SELECT_ITEMS = (
    select(OrderItem)
    .where(OrderItem.order_id == bindparam("order_id"))
    .order_by(OrderItem.line_index)
)


async def load_items(session: AsyncSession, order_id: UUID) -> Sequence[OrderItem]:
    return (await session.scalars(_SELECT_ITEMS, {"order_id": order_id})).all()


async def lock_products(
    session: AsyncSession, store_id: UUID, product_ids: Iterable[UUID]
) -> ProductsById:
    """Lock in primary-key order. Deleted products and those of other stores are left out."""
    parameters = {"store_id": store_id, "product_ids": list(product_ids)}
    return {product.id: product for product in await session.scalars(_LOCK_PRODUCTS, parameters)}


def reserve_stock(items: Sequence[OrderItem], products: ProductsById) -> None:
    _require_stock(items, products, get_available_qty)
    for item, product in _join_products(items, products):
        item.reserved_qty = item.qty
        product.reserved_qty += item.qty


def deduct_stock(items: Sequence[OrderItem], products: ProductsById) -> None:
    """Replace the reservations of `items` with a decrement of each tracked product."""
    _require_stock(items, products, _get_tracked_stock_qty)
    release_stock(items, products)
    for item, product in _join_products(items, products):
        if product.track_stock:
            item.deducted_qty = item.qty
            product.stock_qty -= item.qty
        # The ORM batches only updates of the same columns, so untracked lines write them too.
        flag_modified(item, "deducted_qty")
        flag_modified(product, "stock_qty")


def release_stock(items: Sequence[OrderItem], products: ProductsById, kept_qty: int = 0) -> None:
    """Return the units that each of `items` holds beyond `kept_qty`."""
    for item, product in _join_products(items, products):
        if item.reserved_qty > kept_qty:
            product.reserved_qty -= item.reserved_qty - kept_qty
            item.reserved_qty = kept_qty
        if item.deducted_qty > kept_qty:
            product.stock_qty += item.deducted_qty - kept_qty
            item.deducted_qty = kept_qty


def publish_stock_change(session: AsyncSession, store_id: UUID, products: ProductsById) -> None:
    if tracked_ids := [product.id for product in products.values() if product.track_stock]:
        publish_products_changed(session, store_id, tracked_ids)


def _join_products(
    items: Sequence[OrderItem], products: ProductsById
) -> Iterator[tuple[OrderItem, Product]]:
    return ((item, products[item.product_id]) for item in items if item.product_id in products)


def _get_tracked_stock_qty(product: Product) -> int | None:
    return product.stock_qty if product.track_stock else None


def _require_stock(
    items: Sequence[OrderItem], products: ProductsById, get_limit: Callable[[Product], int | None]
) -> None:
    """Raise one error that names every product whose lines add up to more than its limit."""
    qty_by_product: Counter[Product] = Counter()
    for item, product in _join_products(items, products):
        qty_by_product[product] += item.qty
    shortages = [
        StockShortage(
            product_id=product.id, name=product.name, requested_qty=qty, available_qty=limit
        )
        for product, qty in qty_by_product.items()
        if (limit := get_limit(product)) is not None and qty > limit
    ]
    if shortages:
        raise InsufficientStockError(shortages)
