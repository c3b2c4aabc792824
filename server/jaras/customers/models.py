from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import Model


class Customer(Model):
    __tablename__ = "customers"

    # Assigned by the marketplace.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    first_name: Mapped[str]
    phone_masked: Mapped[str]
