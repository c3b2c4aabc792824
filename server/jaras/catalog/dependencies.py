"""Route dependencies that load a product or a category for a member with `products`."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser
from jaras.auth.principals import Member
from jaras.auth.resources import load_store_resource
from jaras.catalog.models import Category, Product
from jaras.core.context import DatabaseSession
from jaras.core.permissions import Permission


async def load_product(product_id: UUID, user: CurrentUser, session: DatabaseSession) -> Product:
    return await load_store_resource(session, user, Product, product_id, Permission.PRODUCTS)


async def load_category(category_id: UUID, user: CurrentUser, session: DatabaseSession) -> Category:
    return await load_store_resource(session, user, Category, category_id, Permission.PRODUCTS)


AuthorizedProduct = Annotated[Product, Depends(load_product)]
AuthorizedCategory = Annotated[Category, Depends(load_category)]


async def get_product_member(product: AuthorizedProduct, user: CurrentUser) -> Member:
    return user.authorize_store(product.store_id)


# The caller's membership of the store that owns the `product_id` path parameter.
ProductStoreMember = Annotated[Member, Depends(get_product_member)]
