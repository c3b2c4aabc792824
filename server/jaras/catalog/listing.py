"""The product lists of staff and customers, and the counts of their filters."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, all_, and_, bindparam, func, select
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
from jaras.core.pagination import Paginator
from jaras.core.rows import convert_rows
from jaras.core.text import create_search_key
from jaras.stores.models import Store

_SORT_KEY = (Product.category_sort_order, Product.search_key, Product.id)
_SELECT_PRODUCTS = select(*RESPONSE_COLUMNS).where(
    Product.store_id == bindparam("store_id"),
    Product.search_key.like(all_(bindparam("word_patterns", type_=ARRAY(Text)))),
)
_STAFF_PAGINATOR = Paginator(_SELECT_PRODUCTS, _SORT_KEY)
_CUSTOMER_PAGINATOR = Paginator(
    _SELECT_PRODUCTS.add_columns(Category.name.label("category_name")).outerjoin_from(
        Product, Category
    ),
    _SORT_KEY,
)
_LIKE_WILDCARD = re.compile(r"[\\%_]")


async def load_product_page(
    session: AsyncSession, member: Member, query: ProductListQuery
) -> ProductPage:
    paginator = _STAFF_PAGINATOR
    if query.filter is not None:
        condition = _create_filter_condition(query.filter, member.store_timezone)
        paginator = Paginator(_SELECT_PRODUCTS.where(condition), _SORT_KEY)
    page = await _fetch_products(session, paginator, query, member.store_id, member.store_timezone)
    return ProductPage.model_validate(page)


async def load_customer_product_page(
    session: AsyncSession, store: Store, query: ProductSearchQuery
) -> CustomerProductPage:
    page = await _fetch_products(session, _CUSTOMER_PAGINATOR, query, store.id, store.timezone)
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
    paginator: Paginator,
    query: ProductSearchQuery,
    store_id: UUID,
    timezone: str,
) -> dict[str, Any]:
    """Return a page of the products whose name contains every word of `query.search`."""
    words = _LIKE_WILDCARD.sub(r"\\\g<0>", create_search_key(query.search)).split()
    rows, next_cursor = await paginator.fetch_page(
        session, query, store_id=store_id, word_patterns=[f"%{word}%" for word in set(words)]
    )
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
