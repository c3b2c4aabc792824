"""The frames that tell members with `products` what to refetch."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.events import Audience, Frame, publish_frame
from jaras.core.permissions import Permission
from jaras.core.schemas import Schema

# Keeps a frame within the size limit of a NOTIFY payload.
MAX_PRODUCT_IDS_PER_FRAME = 100


class ProductsChange(Schema):
    store_id: UUID
    product_ids: list[UUID]


class ProductsUpdatedFrame(Frame):
    """These products were created, changed or deleted."""

    type: Literal["products.updated"] = "products.updated"
    data: ProductsChange


class CategoriesChange(Schema):
    store_id: UUID


class CategoriesUpdatedFrame(Frame):
    """The categories changed, and with them the grouping and order of the product list."""

    type: Literal["categories.updated"] = "categories.updated"
    data: CategoriesChange


def publish_products_changed(
    session: AsyncSession, store_id: UUID, product_ids: Iterable[UUID]
) -> None:
    unique_ids = sorted(set(product_ids))
    for offset in range(0, len(unique_ids), MAX_PRODUCT_IDS_PER_FRAME):
        batch = unique_ids[offset : offset + MAX_PRODUCT_IDS_PER_FRAME]
        frame = ProductsUpdatedFrame(data=ProductsChange(store_id=store_id, product_ids=batch))
        publish_frame(session, frame, _create_audience(store_id))


def publish_categories_changed(session: AsyncSession, store_id: UUID) -> None:
    frame = CategoriesUpdatedFrame(data=CategoriesChange(store_id=store_id))
    publish_frame(session, frame, _create_audience(store_id))


def _create_audience(store_id: UUID) -> Audience:
    return Audience(store_id=store_id, permission=Permission.PRODUCTS)
