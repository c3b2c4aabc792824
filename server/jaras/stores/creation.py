from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.locking import lock_active_user
from jaras.core.errors import NotFoundError
from jaras.core.events import AccessChangedEvent, publish_event
from jaras.core.permissions import Permission, Role
from jaras.hours.models import OpeningHours
from jaras.orders.models import OrderCounter
from jaras.stores.models import Store
from jaras.stores.schemas import StoreCreate
from jaras.team.models import Membership

_ALL_DAY = [{"opens": "00:00", "closes": "00:00", "overnight": True}]


async def insert_store(session: AsyncSession, owner_id: UUID, details: StoreCreate) -> Store:
    """Create a store that is open all day, with `owner_id` as its only member."""
    await lock_active_user(session, owner_id)
    store_id = details.derive_resource_id(owner_id)
    if existing_store := await session.get(Store, store_id):
        if existing_store.owner_id != owner_id or existing_store.archived_at:
            raise NotFoundError
        return existing_store
    store = Store(id=store_id, owner_id=owner_id, **details.model_dump(by_alias=False))
    session.add(store)
    await session.flush()
    session.add(
        Membership(
            store_id=store.id, user_id=owner_id, role=Role.OWNER, permissions=list(Permission)
        )
    )
    session.add(OrderCounter(store_id=store.id))
    session.add_all(
        OpeningHours(store_id=store.id, weekday=weekday, intervals=_ALL_DAY) for weekday in range(7)
    )
    publish_event(session, AccessChangedEvent(user_id=owner_id))
    return store
