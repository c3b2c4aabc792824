from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from babel.numbers import list_currencies
from pydantic import AfterValidator, Field, model_validator

from jaras.core.idempotency import CreateRequest
from jaras.core.money import Money, MoneyInput
from jaras.core.schemas import (
    OMITTED,
    TYPED_INPUT,
    Latitude,
    Longitude,
    PhoneNumber,
    Schema,
    Text,
    Timestamp,
    TimezoneName,
)
from jaras.hours.schemas import PublicAvailability, WeekdayHoursRead
from jaras.media.schemas import MediaUrl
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


class StoreCreate(CreateRequest):
    name: StoreName
    phone: PhoneNumber
    category: StoreCategory
    address_text: AddressText
    lat: Latitude
    lng: Longitude
    currency: CurrencyCode
    timezone: TimezoneName


class StoreUpdate(Schema):
    """A null `logoUrl` removes the logo; a null `autoRejectMinutes` turns auto-rejection off."""

    name: StoreName = OMITTED
    phone: PhoneNumber = OMITTED
    category: StoreCategory = OMITTED
    logo_url: MediaUrl | None = None
    address_text: AddressText = OMITTED
    lat: Latitude = OMITTED
    lng: Longitude = OMITTED
    currency: CurrencyCode = OMITTED
    timezone: TimezoneName = OMITTED
    status: StoreStatus = Field(
        default=OMITTED, exclude=True, description="A different status applies until changed."
    )
    pickup_enabled: bool = OMITTED
    pickup_instructions: Annotated[Text, Field(max_length=500)] = OMITTED
    self_delivery_enabled: bool = OMITTED
    self_delivery_fee: DeliveryAmount = OMITTED
    self_delivery_min_order: DeliveryAmount = OMITTED
    self_delivery_eta_min: Annotated[int, Field(ge=1, le=240), TYPED_INPUT] = OMITTED
    default_prep_minutes: Annotated[int, Field(ge=5, le=120), TYPED_INPUT] = OMITTED
    busy_extra_minutes: Annotated[int, Field(ge=0, le=120), TYPED_INPUT] = OMITTED
    auto_reject_minutes: Annotated[int, Field(ge=10, le=60), TYPED_INPUT] | None = None


class StatusDuration(StrEnum):
    THIRTY_MINUTES = "thirty_minutes"
    ONE_HOUR = "one_hour"
    REST_OF_TODAY = "rest_of_today"


class StoreStatusUpdate(Schema):
    """With neither `statusUntil` nor `duration`, the status applies until it is changed."""

    status: StoreStatus
    status_until: Timestamp | None = None
    duration: StatusDuration | None = None

    @model_validator(mode="after")
    def validate_end_time(self) -> Self:
        if self.status_until and self.duration:
            raise ValueError("statusUntil and duration are mutually exclusive")
        if self.status is StoreStatus.OPEN and (self.status_until or self.duration):
            raise ValueError("statusUntil and duration require the status busy or closed")
        return self


class PublicStoreDetails(Schema):
    id: UUID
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


class StoreRead(PublicStoreDetails):
    owner_id: UUID
    default_prep_minutes: int
    busy_extra_minutes: int
    auto_reject_minutes: int | None


class CustomerStoreRead(PublicStoreDetails):
    availability: PublicAvailability
    hours: list[WeekdayHoursRead]


class SetupProgress(Schema):
    has_saved_hours: bool
    has_product: bool
    has_zone: bool
    has_order: bool
