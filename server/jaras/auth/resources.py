"""Access to the rows that belong to a store."""

from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import UserPrincipal
from jaras.core.errors import NotFoundError
from jaras.core.permissions import Permission


class StoreResource(Protocol):
    @property
    def store_id(self) -> UUID: ...


ResourceT = TypeVar("ResourceT", bound=StoreResource)


async def load_store_resource(
    session: AsyncSession,
    user: UserPrincipal,
    model: type[ResourceT],
    resource_id: UUID,
    permission: Permission,
    *,
    for_update: bool = False,
) -> ResourceT:
    """Load a row of `model` for a member of its store who has `permission`."""
    resource = await session.get(model, resource_id, with_for_update=for_update)
    if resource is None:
        raise NotFoundError
    user.authorize_store(resource.store_id, permission)
    return resource
