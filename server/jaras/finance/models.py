from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey


class LedgerEntryType(StrEnum):
    SALE = "sale"
    COMMISSION = "commission"
    PAYOUT = "payout"
    ADJUSTMENT = "adjustment"


class LedgerEntry(Model):
    __tablename__ = "ledger_entries"
    __table_args__ = (
        UniqueConstraint("order_id", "type"),
        UniqueConstraint("store_id", "request_id"),
        Index(None, "store_id", "at", "id", postgresql_include=["type", "amount"]),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    type: Mapped[LedgerEntryType]
    amount: Mapped[Decimal]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    # Set on payouts and adjustments, which the marketplace may resend.
    request_id: Mapped[UUID | None]
    at: Mapped[CreationTime]


class Invoice(Model):
    __tablename__ = "invoices"
    __table_args__ = (UniqueConstraint("store_id", "period_start"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    period_start: Mapped[date]
    period_end: Mapped[date]
    total: Mapped[Decimal]
    issued_at: Mapped[CreationTime]
