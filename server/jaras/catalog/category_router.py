from typing import Annotated

from fastapi import APIRouter, Query

from jaras.auth.dependencies import ProductsMember
from jaras.catalog.categories import (
    insert_category,
    load_category_page,
    remove_category,
    rename_category,
    save_category_order,
)
from jaras.catalog.dependencies import AuthorizedCategory
from jaras.catalog.schemas import CategoryOrderUpdate, CategoryPage, CategoryRead, CategoryWrite
from jaras.core.context import DatabaseSession
from jaras.core.pagination import PageQuery

router = APIRouter(tags=["catalog"])


@router.get("/stores/{store_id}/categories")
async def list_categories(
    member: ProductsMember, query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> CategoryPage:
    return await load_category_page(session, member.store_id, query)


@router.post("/stores/{store_id}/categories")
async def create_category(
    body: CategoryWrite, member: ProductsMember, session: DatabaseSession
) -> CategoryRead:
    """Add a category after the existing ones."""
    return await insert_category(session, member.store_id, body.name)


@router.put("/stores/{store_id}/category-order", status_code=204)
async def reorder_categories(
    body: CategoryOrderUpdate, member: ProductsMember, session: DatabaseSession
) -> None:
    """Put all the store's categories in the order of `categoryIds`."""
    await save_category_order(session, member.store_id, body.category_ids)


@router.patch("/categories/{category_id}")
async def update_category(
    body: CategoryWrite, category: AuthorizedCategory, session: DatabaseSession
) -> CategoryRead:
    return await rename_category(session, category, body.name)


@router.delete("/categories/{category_id}", status_code=204)
async def delete_category(category: AuthorizedCategory, session: DatabaseSession) -> None:
    """Delete a category. Its products become uncategorised."""
    await remove_category(session, category)
