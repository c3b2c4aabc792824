from typing import Annotated

from fastapi import APIRouter, Query

from jaras.catalog.listing import load_customer_product_page
from jaras.catalog.schemas import CustomerProductPage, ProductSearchQuery
from jaras.core.context import DatabaseSession
from jaras.stores.dependencies import PublicStore

router = APIRouter(tags=["customer"])


@router.get("/customer/stores/{store_id}/products")
async def list_customer_products(
    store: PublicStore, query: Annotated[ProductSearchQuery, Query()], session: DatabaseSession
) -> CustomerProductPage:
    """List a store's catalog by category. Unavailable and sold-out products are included."""
    return await load_customer_product_page(session, store, query)
