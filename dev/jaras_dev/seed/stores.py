"""The profiles of the two demo stores."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.models import User
from jaras.stores.creation import insert_store
from jaras.stores.models import Store
from jaras.stores.schemas import StoreCreate
from jaras_dev.demo import DEMO_STORE_ID


class StoreProfile(StoreCreate):
    """`StoreCreate` with a fixed `id` and the columns that an owner sets after creation."""

    id: UUID
    pickup_instructions: str
    self_delivery_fee: Decimal
    self_delivery_min_order: Decimal


RESTAURANT_PROFILE = StoreProfile(
    id=DEMO_STORE_ID,
    name="Bayt Al Shawarma",
    phone="+966 11 555 0142",
    category="restaurant",
    address_text="Olaya Street, Al Olaya, Riyadh",
    lat=24.6949,
    lng=46.6853,
    currency="SAR",
    timezone="Asia/Riyadh",
    pickup_instructions="Give your order number at the side window. Parking is behind the shop.",
    self_delivery_fee=Decimal(5),
    self_delivery_min_order=Decimal(20),
)


async def insert_restaurant(session: AsyncSession, owner: User) -> Store:
    return await insert_store(session, owner.id, RESTAURANT_PROFILE)
