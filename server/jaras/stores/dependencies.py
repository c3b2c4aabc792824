from typing import Annotated
from uuid import UUID

from fastapi import Depends

from jaras.auth.dependencies import CurrentCustomer, require_member
from jaras.auth.principals import Member
from jaras.core.context import DatabaseSession
from jaras.core.errors import NotFoundError
from jaras.core.permissions import Permission
from jaras.stores.models import Store


async def load_public_store(
    store_id: UUID, _customer: CurrentCustomer, session: DatabaseSession
) -> Store:
    store = await session.get(Store, store_id)
    if store is None or store.archived_at is not None:
        raise NotFoundError
    return store


# The `store_id` path parameter of a customer route. An archived store is 404.
PublicStore = Annotated[Store, Depends(load_public_store)]
StatusMember = Annotated[Member, Depends(require_member(Permission.ORDERS, Permission.SETTINGS))]
