from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.catalog.models import Product
from jaras.core.errors import NotFoundError


async def lock_catalog(session: AsyncSession, store_id: UUID) -> None:
    """Serialize the edits of one store's catalog until commit. Take it before any product lock.

    It keeps the size limits exact and `Product.category_sort_order` current. Orders never take it.
    """
    lock_key = func.hashtextextended(f"catalog:{store_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def lock_product(session: AsyncSession, product: Product) -> None:
    """Lock the row of `product` and reload its attributes. Raise 404 if it has been deleted."""
    if not await session.get(
        Product, product.id, populate_existing=True, with_for_update={"key_share": True}
    ):
        raise NotFoundError
