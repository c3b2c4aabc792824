from fastapi import APIRouter

from jaras.auth.dependencies import CurrentUser, StoreMember
from jaras.core.context import DatabaseSession
from jaras.stores.creation import insert_store
from jaras.stores.models import Store
from jaras.stores.schemas import StoreCreate, StoreRead

router = APIRouter(tags=["stores"])


@router.post("/stores")
async def create_store(body: StoreCreate, user: CurrentUser, session: DatabaseSession) -> StoreRead:
    return StoreRead.model_validate(await insert_store(session, user.id, body))


@router.get("/stores/{store_id}")
async def get_store(member: StoreMember, session: DatabaseSession) -> StoreRead:
    return StoreRead.model_validate(await session.get_one(Store, member.store_id))
