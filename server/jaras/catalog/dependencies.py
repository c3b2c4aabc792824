"""Route dependencies that load a product or a category for a member with `products`."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentUser
from jaras.auth.principals import Member
from jaras.catalog.models import Category, Product
from jaras.core.context import DatabaseSession
from jaras.core.errors import NotFoundError
from jaras.core.permissions import Permission


async def load_product(product_id: UUID, user: CurrentUser, session: DatabaseSession) -> Product:
    product = await session.get(Product, product_id)
    if product is None:
        raise NotFoundError
    user.authorize_store(product.store_id, Permission.PRODUCTS)
    return product


async def load_category(category_id: UUID, user: CurrentUser, session: DatabaseSession) -> Category:
    category = await session.get(Category, category_id)
    if category is None:
        raise NotFoundError
    user.authorize_store(category.store_id, Permission.PRODUCTS)
    return category


AuthorizedProduct = Annotated[Product, Depends(load_product)]
AuthorizedCategory = Annotated[Category, Depends(load_category)]


async def get_product_member(product: AuthorizedProduct, user: CurrentUser) -> Member:
    return user.authorize_store(product.store_id)


# The caller's membership of the store that owns the `product_id` path parameter.
ProductStoreMember = Annotated[Member, Depends(get_product_member)]
