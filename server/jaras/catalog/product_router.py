from typing import Annotated

from fastapi import APIRouter, Query

from jaras.auth.dependencies import ProductsMember
from jaras.catalog.dependencies import AuthorizedProduct, ProductStoreMember
from jaras.catalog.listing import count_products, load_product_page
from jaras.catalog.products import edit_product, insert_product, remove_product
from jaras.catalog.quick_actions import apply_stock_delta, switch_availability
from jaras.catalog.schemas import (
    ProductAvailabilityUpdate,
    ProductCounts,
    ProductCreate,
    ProductListQuery,
    ProductPage,
    ProductRead,
    ProductUpdate,
    StockAdjustmentCreate,
)
from jaras.catalog.serialization import serialize_product
from jaras.core.context import DatabaseSession

router = APIRouter(tags=["catalog"])


@router.get("/stores/{store_id}/products")
async def list_products(
    member: ProductsMember, query: Annotated[ProductListQuery, Query()], session: DatabaseSession
) -> ProductPage:
    """List products by their category's `sortOrder`, uncategorised last, and then by name."""
    return await load_product_page(session, member, query)


@router.get("/stores/{store_id}/product-counts")
async def get_product_counts(member: ProductsMember, session: DatabaseSession) -> ProductCounts:
    """Count all products, the uncategorised ones and those that match each `filter`."""
    return await count_products(session, member)


@router.post("/stores/{store_id}/products")
async def create_product(
    body: ProductCreate, member: ProductsMember, session: DatabaseSession
) -> ProductRead:
    product = await insert_product(session, member.store_id, body)
    return serialize_product(product, member.store_timezone)


@router.get("/products/{product_id}")
async def get_product(product: AuthorizedProduct, member: ProductStoreMember) -> ProductRead:
    return serialize_product(product, member.store_timezone)


@router.patch("/products/{product_id}")
async def update_product(
    body: ProductUpdate,
    product: AuthorizedProduct,
    member: ProductStoreMember,
    session: DatabaseSession,
) -> ProductRead:
    """Change only the fields sent. The discount rules apply to the merged result."""
    await edit_product(session, product, body)
    return serialize_product(product, member.store_timezone)


@router.delete("/products/{product_id}", status_code=204)
async def delete_product(product: AuthorizedProduct, session: DatabaseSession) -> None:
    """Delete a product. Orders keep their own copy of its name and price."""
    await remove_product(session, product)


@router.put("/products/{product_id}/availability")
async def update_product_availability(
    body: ProductAvailabilityUpdate,
    product: AuthorizedProduct,
    member: ProductStoreMember,
    session: DatabaseSession,
) -> ProductRead:
    """Switch a product on or off. With `restOfToday`, it is off until the next business day."""
    await switch_availability(session, product, body)
    return serialize_product(product, member.store_timezone)


@router.post("/products/{product_id}/stock-adjustments")
async def adjust_stock(
    body: StockAdjustmentCreate,
    product: AuthorizedProduct,
    member: ProductStoreMember,
    session: DatabaseSession,
) -> ProductRead:
    """Add `delta` to `stockQty`. The same caller's repeat of a `requestId` changes nothing."""
    await apply_stock_delta(session, product, member.user_id, body)
    return serialize_product(product, member.store_timezone)
