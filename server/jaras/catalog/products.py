"""Creation, editing and deletion of products.

Each locks the store before the product, which keeps the product limit exact and serializes it with
the category changes that rewrite `Product.category_sort_order`.
"""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.catalog.availability import is_product_available, set_product_availability
from jaras.catalog.errors import UnknownCategoryError
from jaras.catalog.events import publish_products_changed
from jaras.catalog.models import UNCATEGORISED_SORT_ORDER, Category, Product
from jaras.catalog.pricing import validate_discount
from jaras.catalog.schemas import ProductCreate, ProductUpdate
from jaras.core.clock import get_current_time
from jaras.core.errors import LimitExceededError, NotFoundError
from jaras.core.schemas import apply_changes
from jaras.core.text import create_search_key
from jaras.media.models import MediaPurpose
from jaras.media.references import release_uploads, require_uploads
from jaras.stores.locking import lock_store

MAX_PRODUCTS = 20_000
# A ligature folds to as many as 18 characters, and the key must fit an index entry and a cursor.
MAX_SEARCH_KEY_LENGTH = 240


async def insert_product(session: AsyncSession, store_id: UUID, fields: ProductCreate) -> Product:
    """Create a product, or return the one that `fields.request_id` already created."""
    validate_discount(fields)
    await lock_store(session, store_id)
    product_id = fields.derive_resource_id(store_id)
    if existing_product := await session.get(Product, product_id):
        return existing_product
    product_count = await session.scalars(select(func.count()).where(Product.store_id == store_id))
    if product_count.one() >= MAX_PRODUCTS:
        raise LimitExceededError("products", MAX_PRODUCTS)
    await require_uploads(session, fields.image_urls, MediaPurpose.PRODUCT, store_id)
    product = Product(
        id=product_id,
        store_id=store_id,
        category_sort_order=await _load_category_sort_order(session, store_id, fields.category_id),
        search_key=_create_name_key(fields.name),
        **fields.model_dump(by_alias=False),
    )
    await save_product(session, product)
    return product


async def edit_product(session: AsyncSession, product: Product, changes: ProductUpdate) -> None:
    await lock_store(session, product.store_id)
    await lock_product(session, product)
    if "image_urls" in changes.model_fields_set:
        await require_uploads(session, changes.image_urls, MediaPurpose.PRODUCT, product.store_id)
        await release_uploads(session, set(product.image_urls) - set(changes.image_urls))
    if "category_id" in changes.model_fields_set:
        product.category_sort_order = await _load_category_sort_order(
            session, product.store_id, changes.category_id
        )
    # An unchanged value keeps the end time of "unavailable for the rest of today".
    if changes.available not in (None, is_product_available(product, get_current_time())):
        set_product_availability(product, changes.available, until=None)
    apply_changes(product, changes)
    validate_discount(product)
    product.search_key = _create_name_key(product.name)
    await save_product(session, product)


async def remove_product(session: AsyncSession, product: Product) -> None:
    await lock_store(session, product.store_id)
    await lock_product(session, product)
    await release_uploads(session, product.image_urls)
    await session.delete(product)
    publish_products_changed(session, product.store_id, [product.id])


async def lock_product(session: AsyncSession, product: Product) -> None:
    """Lock the row of `product` and reload its attributes. Raise 404 if it has been deleted."""
    if not await session.get(
        Product, product.id, populate_existing=True, with_for_update={"key_share": True}
    ):
        raise NotFoundError


async def save_product(session: AsyncSession, product: Product) -> None:
    """Write `product` and publish the change."""
    session.add(product)
    await session.flush()
    publish_products_changed(session, product.store_id, [product.id])


def _create_name_key(name: str) -> str:
    return create_search_key(name)[:MAX_SEARCH_KEY_LENGTH].rstrip()


async def _load_category_sort_order(
    session: AsyncSession, store_id: UUID, category_id: UUID | None
) -> int:
    if category_id is None:
        return UNCATEGORISED_SORT_ORDER
    category = await session.get(Category, category_id)
    if category is None or category.store_id != store_id:
        raise UnknownCategoryError({"categoryId": "must be a category of this store"})
    return category.sort_order
