"""The product lists of staff and customers, and the counts of their filters."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.catalog.availability import LOW_STOCK_THRESHOLD
from jaras.catalog.models import Category, DiscountType, Product
from jaras.catalog.schemas import (
    CustomerProductPage,
    ProductCounts,
    ProductFilter,
    ProductListQuery,
    ProductPage,
    ProductSearchQuery,
)
from jaras.catalog.serialization import RESPONSE_COLUMNS, add_computed_fields
from jaras.core.clock import get_current_time, get_local_date
from jaras.core.pagination import fetch_page
from jaras.core.rows import convert_rows
from jaras.core.text import create_search_key
from jaras.stores.models import Store

_SORT_KEY = (Product.category_sort_order, Product.search_key, Product.id)
_SELECT_PRODUCTS = select(*RESPONSE_COLUMNS)
_SELECT_CUSTOMER_PRODUCTS = _SELECT_PRODUCTS.add_columns(
    Category.name.label("category_name")
).outerjoin_from(Product, Category)


async def load_product_page(
    session: AsyncSession, member: Member, query: ProductListQuery
) -> ProductPage:
    statement = _SELECT_PRODUCTS.where(Product.store_id == member.store_id)
    if query.filter is not None:
        statement = statement.where(_create_filter_condition(query.filter, member.store_timezone))
    page = await _fetch_products(session, statement, query, member.store_timezone)
    return ProductPage.model_validate(page)


async def load_customer_product_page(
    session: AsyncSession, store: Store, query: ProductSearchQuery
) -> CustomerProductPage:
    statement = _SELECT_CUSTOMER_PRODUCTS.where(Product.store_id == store.id)
    page = await _fetch_products(session, statement, query, store.timezone)
    return CustomerProductPage.model_validate(page)


async def count_products(session: AsyncSession, member: Member) -> ProductCounts:
    filter_counts = [
        func.count()
        .filter(_create_filter_condition(product_filter, member.store_timezone))
        .label(product_filter.value)
        for product_filter in ProductFilter
    ]
    statement = select(
        func.count().label("total"),
        func.count().filter(Product.category_id.is_(None)).label("uncategorised"),
        *filter_counts,
    ).where(Product.store_id == member.store_id)
    return ProductCounts.model_validate((await session.execute(statement)).one())


async def _fetch_products(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    query: ProductSearchQuery,
    timezone: str,
) -> dict[str, Any]:
    """Return a page of the products whose name contains every word of `query.search`."""
    for word in set(create_search_key(query.search).split()):
        statement = statement.where(func.strpos(Product.search_key, word) > 0)
    rows, next_cursor = await fetch_page(session, statement, query, _SORT_KEY)
    now = get_current_time()
    local_date = get_local_date(now, timezone)
    items = [add_computed_fields(row, now, local_date) for row in convert_rows(rows)]
    return {"items": items, "next_cursor": next_cursor}


def _create_filter_condition(product_filter: ProductFilter, timezone: str) -> ColumnElement[bool]:
    """Return the SQL equivalent of a `StockLevel`, or of `DiscountState.RUNNING`."""
    match product_filter:
        case ProductFilter.SOLD_OUT:
            return and_(Product.track_stock, Product.stock_qty == 0)
        case ProductFilter.LOW_STOCK:
            return and_(
                Product.track_stock,
                Product.stock_qty > 0,
                Product.stock_qty - Product.reserved_qty <= LOW_STOCK_THRESHOLD,
            )
        case ProductFilter.ON_OFFER:
            today = get_local_date(get_current_time(), timezone)
            return and_(
                Product.discount_type != DiscountType.NONE,
                Product.discount_value > 0,
                func.coalesce(Product.discount_start, today) <= today,
                func.coalesce(Product.discount_end, today) >= today,
            )
