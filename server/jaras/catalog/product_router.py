from fastapi import APIRouter

from jaras.auth.dependencies import ProductsMember
from jaras.catalog.dependencies import AuthorizedProduct, ProductStoreMember
from jaras.catalog.products import edit_product, insert_product, remove_product
from jaras.catalog.schemas import ProductCreate, ProductRead, ProductUpdate
from jaras.catalog.serialization import serialize_product
from jaras.core.context import DatabaseSession

router = APIRouter(tags=["catalog"])


@router.post("/stores/{store_id}/products")
async def create_product(
    body: ProductCreate, member: ProductsMember, session: DatabaseSession
) -> ProductRead:
    """Create a product. A repeated `requestId` returns the product that it first created."""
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
