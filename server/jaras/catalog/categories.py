"""A store's categories. Each change locks the store, and then any products that it rewrites."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.catalog.errors import CategoriesChangedError, CategoryNameTakenError
from jaras.catalog.events import publish_categories_changed
from jaras.catalog.models import UNCATEGORISED_SORT_ORDER, Category, Product
from jaras.catalog.schemas import MAX_CATEGORIES, CategoryPage, CategoryRead
from jaras.core.errors import InvalidInputError, LimitExceededError, NotFoundError
from jaras.core.pagination import PageQuery, Paginator
from jaras.stores.locking import lock_store

_SELECT_CATEGORIES = select(
    *Category.__table__.columns,
    select(func.count()).where(Product.category_id == Category.id).label("product_count"),
)


async def load_category_page(
    session: AsyncSession, store_id: UUID, query: PageQuery
) -> CategoryPage:
    statement = _SELECT_CATEGORIES.where(Category.store_id == store_id)
    rows, next_cursor = await Paginator(statement, [Category.sort_order]).fetch_page(session, query)
    return CategoryPage.model_validate({"items": rows, "next_cursor": next_cursor})


async def insert_category(session: AsyncSession, store_id: UUID, name: str) -> CategoryRead:
    categories = await _lock_categories(session, store_id)
    if len(categories) >= MAX_CATEGORIES:
        raise LimitExceededError("categories", MAX_CATEGORIES)
    _require_unique_name(name, categories)
    sort_order = max((category.sort_order + 1 for category in categories), default=0)
    return await _save_category(
        session, Category(store_id=store_id, name=name, sort_order=sort_order)
    )


async def rename_category(session: AsyncSession, category: Category, name: str) -> CategoryRead:
    _require_unique_name(name, await _lock_sibling_categories(session, category))
    category.name = name
    return await _save_category(session, category)


async def save_category_order(
    session: AsyncSession, store_id: UUID, category_ids: list[UUID]
) -> None:
    if len(set(category_ids)) < len(category_ids):
        raise InvalidInputError({"categoryIds": "must not contain duplicates"})
    categories = await _lock_categories(session, store_id)
    if set(category_ids) != {category.id for category in categories}:
        raise CategoriesChangedError("categoryIds must list exactly the store's current categories")
    for category in categories:
        category.sort_order = category_ids.index(category.id)
    moved_ids = [category.id for category in categories if session.is_modified(category)]
    await session.flush()
    await _lock_products(session, moved_ids)
    await session.execute(
        update(Product)
        .where(Product.category_id == Category.id, Category.id.in_(moved_ids))
        .values(category_sort_order=Category.sort_order, updated_at=Product.updated_at)
        .execution_options(synchronize_session=False)
    )
    publish_categories_changed(session, store_id)


async def remove_category(session: AsyncSession, category: Category) -> None:
    await _lock_sibling_categories(session, category)
    await _lock_products(session, [category.id])
    await session.execute(
        update(Product)
        .where(Product.category_id == category.id)
        .values(category_id=None, category_sort_order=UNCATEGORISED_SORT_ORDER)
    )
    await session.delete(category)
    publish_categories_changed(session, category.store_id)


def _require_unique_name(name: str, other_categories: Sequence[Category]) -> None:
    if any(category.name.casefold() == name.casefold() for category in other_categories):
        raise CategoryNameTakenError("Another category of this store has this name")


async def _save_category(session: AsyncSession, category: Category) -> CategoryRead:
    session.add(category)
    await session.flush()
    publish_categories_changed(session, category.store_id)
    result = await session.execute(_SELECT_CATEGORIES.where(Category.id == category.id))
    return CategoryRead.model_validate(result.one())


async def _lock_categories(session: AsyncSession, store_id: UUID) -> list[Category]:
    """Return the store's categories, which no other transaction can change until commit."""
    await lock_store(session, store_id)
    statement = select(Category).where(Category.store_id == store_id)
    return list(await session.scalars(statement.execution_options(populate_existing=True)))


async def _lock_sibling_categories(session: AsyncSession, category: Category) -> list[Category]:
    """Lock and return the store's other categories. Raise 404 if `category` has been deleted."""
    categories = await _lock_categories(session, category.store_id)
    if category not in categories:
        raise NotFoundError
    return [sibling for sibling in categories if sibling is not category]


async def _lock_products(session: AsyncSession, category_ids: list[UUID]) -> None:
    """Lock in primary key order, as orders do. An UPDATE alone locks in scan order."""
    await session.execute(
        select(Product.id)
        .where(Product.category_id.in_(category_ids))
        .order_by(Product.id)
        .with_for_update(key_share=True)
    )
