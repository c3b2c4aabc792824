from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.language import Language
from jaras.core.models import CreationTime, Model, PrimaryKey


class User(Model):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    # `email` and `password_hash` are null, and `display_name` empty, once the account is deleted.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    language: Mapped[Language]
    created_at: Mapped[CreationTime]


class UserSession(Model):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class AuthAttempt(Model):
    """One attempt that counts against the rate limit of `key`."""

    __tablename__ = "auth_attempts"
    __table_args__ = (Index(None, "key", "at"),)

    id: Mapped[PrimaryKey]
    key: Mapped[str]
    at: Mapped[CreationTime]


class PasswordResetCode(Model):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
