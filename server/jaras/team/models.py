from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey, create_enum_type
from jaras.core.permissions import Permission, Role

Permissions = Annotated[list[Permission], mapped_column(ARRAY(create_enum_type(Permission)))]


class Membership(Model):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("store_id", "user_id"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[Role]
    # An owner's row lists every permission.
    permissions: Mapped[Permissions]
    created_at: Mapped[CreationTime]


class Invite(Model):
    __tablename__ = "invites"

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    permissions: Mapped[Permissions]
    created_at: Mapped[CreationTime]
    # The address to which the code was last e-mailed. Any account can redeem the code.
    email: Mapped[str | None]
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
