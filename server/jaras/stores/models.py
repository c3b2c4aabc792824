from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey
from jaras.core.money import ZERO


class StoreStatus(StrEnum):
    OPEN = "open"
    BUSY = "busy"
    CLOSED = "closed"


def resolve_status(status: StoreStatus, until: datetime | None, instant: datetime) -> StoreStatus:
    """Return the status in effect at `instant`, given that `status` ends at `until`."""
    return StoreStatus.OPEN if until is not None and until <= instant else status


class Store(Model):
    __tablename__ = "stores"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    phone: Mapped[str]
    category: Mapped[str]
    logo_url: Mapped[str | None]
    address_text: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    currency: Mapped[str]
    timezone: Mapped[str]
    # The status last chosen by staff. It reverts to OPEN at `status_until`.
    status: Mapped[StoreStatus] = mapped_column(default=StoreStatus.OPEN)
    status_until: Mapped[datetime | None]
    pickup_enabled: Mapped[bool] = mapped_column(default=True)
    pickup_instructions: Mapped[str] = mapped_column(default="")
    self_delivery_enabled: Mapped[bool] = mapped_column(default=True)
    self_delivery_fee: Mapped[Decimal] = mapped_column(default=ZERO)
    self_delivery_min_order: Mapped[Decimal] = mapped_column(default=ZERO)
    self_delivery_eta_min: Mapped[int] = mapped_column(default=20)
    default_prep_minutes: Mapped[int] = mapped_column(default=15)
    busy_extra_minutes: Mapped[int] = mapped_column(default=15)
    # Null while automatic rejection is off.
    auto_reject_minutes: Mapped[int | None]
    # Orders that were already waiting get the full `auto_reject_minutes` from this time.
    auto_reject_saved_at: Mapped[datetime | None]
    # Null while the store has the default weekly hours that it was created with.
    hours_saved_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    archived_at: Mapped[datetime | None]

    def get_effective_status(self, instant: datetime) -> StoreStatus:
        return resolve_status(self.status, self.status_until, instant)

    def get_effective_status_until(self, instant: datetime) -> datetime | None:
        return None if self.get_effective_status(instant) is StoreStatus.OPEN else self.status_until
