from fastapi import APIRouter

from jaras.auth.dependencies import CurrentUser, SettingsMember, StoreMember
from jaras.core.context import DatabaseSession
from jaras.stores.creation import insert_store
from jaras.stores.dependencies import PublicStore, StatusMember
from jaras.stores.events import publish_store_updated
from jaras.stores.models import Store
from jaras.stores.responses import load_customer_store, load_setup_progress, serialize_store
from jaras.stores.schemas import (
    CustomerStoreRead,
    SetupProgress,
    StoreCreate,
    StoreRead,
    StoreStatusUpdate,
    StoreUpdate,
)
from jaras.stores.status import save_status
from jaras.stores.updates import save_store_changes

staff_router = APIRouter(tags=["stores"])
customer_router = APIRouter(tags=["customer"])


@staff_router.post("/stores")
async def create_store(body: StoreCreate, user: CurrentUser, session: DatabaseSession) -> StoreRead:
    return serialize_store(await insert_store(session, user.id, body))


@staff_router.get("/stores/{store_id}")
async def get_store(member: StoreMember, session: DatabaseSession) -> StoreRead:
    return serialize_store(await session.get_one(Store, member.store_id))


@staff_router.patch("/stores/{store_id}")
async def update_store(
    body: StoreUpdate, member: SettingsMember, session: DatabaseSession
) -> StoreRead:
    """Change the fields that are sent. The currency is fixed after the first order."""
    store = await save_store_changes(session, member.store_id, body)
    publish_store_updated(session, store.id)
    return serialize_store(store)


@staff_router.put("/stores/{store_id}/status")
async def set_store_status(
    body: StoreStatusUpdate, member: StatusMember, session: DatabaseSession
) -> StoreRead:
    """Set the status. `duration` is resolved to `statusUntil` on the server's clock."""
    store = await save_status(session, member.store_id, body)
    publish_store_updated(session, store.id)
    return serialize_store(store)


@staff_router.get("/stores/{store_id}/setup-progress")
async def get_setup_progress(member: StoreMember, session: DatabaseSession) -> SetupProgress:
    """Return the completed steps of a new store's checklist."""
    return await load_setup_progress(session, member.store_id)


@customer_router.get("/customer/stores/{store_id}")
async def get_customer_store(store: PublicStore, session: DatabaseSession) -> CustomerStoreRead:
    return await load_customer_store(session, store)


router = APIRouter()
router.include_router(staff_router)
router.include_router(customer_router)
