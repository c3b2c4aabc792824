from datetime import datetime
from typing import Annotated
from uuid import UUID

from babel.numbers import list_currencies
from pydantic import AfterValidator, Field

from jaras.core.money import Money, MoneyInput
from jaras.core.schemas import Latitude, Longitude, PhoneNumber, Schema, Text, TimezoneName
from jaras.stores.models import StoreStatus


def _validate_currency(code: str) -> str:
    if code.upper() not in list_currencies():
        raise ValueError("must be an ISO 4217 currency code such as SAR")
    return code.upper()


StoreName = Annotated[Text, Field(min_length=1, max_length=80)]
StoreCategory = Annotated[Text, Field(min_length=1, max_length=60)]
AddressText = Annotated[Text, Field(min_length=1, max_length=300)]
CurrencyCode = Annotated[Text, Field(max_length=3), AfterValidator(_validate_currency)]
DeliveryAmount = Annotated[MoneyInput, Field(ge=0)]


class StoreCreate(Schema):
    name: StoreName
    phone: PhoneNumber
    category: StoreCategory
    address_text: AddressText
    lat: Latitude
    lng: Longitude
    currency: CurrencyCode
    timezone: TimezoneName


class StoreRead(Schema):
    id: UUID
    owner_id: UUID
    name: str
    phone: str
    category: str
    logo_url: str | None
    address_text: str
    lat: float
    lng: float
    currency: str
    timezone: str
    status: StoreStatus
    status_until: datetime | None
    pickup_enabled: bool
    pickup_instructions: str
    self_delivery_enabled: bool
    self_delivery_fee: Money
    self_delivery_min_order: Money
    self_delivery_eta_min: int
    default_prep_minutes: int
    busy_extra_minutes: int
    auto_reject_minutes: int | None
