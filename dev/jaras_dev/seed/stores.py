"""The two demo stores, as their owner set them up."""

from decimal import Decimal
from uuid import UUID

from pydantic import Field

from jaras.auth.models import User
from jaras.media.models import MediaPurpose
from jaras.stores.creation import insert_store
from jaras.stores.schemas import StoreCreate
from jaras_dev.demo import DEMO_STORE_ID, SECOND_STORE_ID
from jaras_dev.seed.catalog import insert_catalog
from jaras_dev.seed.context import TIMEZONE, SeedContext, SeededStore
from jaras_dev.seed.hours import CAFE_WEEK, RESTAURANT_WEEK, insert_holidays, save_week
from jaras_dev.seed.menu import CAFE_MENU, RESTAURANT_MENU
from jaras_dev.seed.team import insert_staff
from jaras_dev.seed.uploads import upload_picture
from jaras_dev.seed.zones import CAFE_ZONES, RESTAURANT_ZONES, add_zones


class StoreProfile(StoreCreate):
    """`StoreCreate` with a fixed `id` and the columns that an owner sets after creation."""

    id: UUID = Field(exclude=True)
    pickup_instructions: str
    self_delivery_fee: Decimal
    self_delivery_min_order: Decimal

    def derive_resource_id(self, parent_id: UUID) -> UUID:
        return self.id


_RESTAURANT_PROFILE = StoreProfile(
    id=DEMO_STORE_ID,
    name="Bayt Al Shawarma",
    phone="+966 11 555 0142",
    category="restaurant",
    address_text="Olaya Street, Al Olaya, Riyadh",
    lat=24.6949,
    lng=46.6853,
    currency="SAR",
    timezone=TIMEZONE,
    pickup_instructions="Give your order number at the side window. Parking is behind the shop.",
    self_delivery_fee=Decimal(5),
    self_delivery_min_order=Decimal(20),
)
_CAFE_PROFILE = StoreProfile(
    id=SECOND_STORE_ID,
    name="مقهى الفنجان",
    phone="+966 11 555 0177",
    category="cafe",
    address_text="شارع الأمير ممدوح، السليمانية، الرياض",
    lat=24.7031,
    lng=46.7012,
    currency="SAR",
    timezone=TIMEZONE,
    pickup_instructions="الاستلام من نافذة السيارات على يمين المدخل.",
    self_delivery_fee=Decimal(9),
    self_delivery_min_order=Decimal(20),
)


async def insert_restaurant(seed: SeedContext, owner: User) -> SeededStore:
    store = await insert_store(seed.session, owner.id, _RESTAURANT_PROFILE)
    store.logo_url = upload_picture(seed, "restaurant-logo", MediaPurpose.LOGO, store.id)
    await save_week(seed, store, RESTAURANT_WEEK)
    await insert_holidays(seed, store)
    add_zones(seed, store, RESTAURANT_ZONES)
    staff = await insert_staff(seed.session, store)
    return SeededStore(store, [*staff, owner], await insert_catalog(seed, store, RESTAURANT_MENU))


async def insert_cafe(seed: SeedContext, owner: User) -> SeededStore:
    store = await insert_store(seed.session, owner.id, _CAFE_PROFILE)
    store.logo_url = upload_picture(seed, "cafe-logo", MediaPurpose.LOGO, store.id)
    await save_week(seed, store, CAFE_WEEK)
    add_zones(seed, store, CAFE_ZONES)
    return SeededStore(store, [owner], await insert_catalog(seed, store, CAFE_MENU))
