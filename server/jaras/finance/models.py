from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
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
        Index(None, "store_id", "at", "type", "id", postgresql_include=["amount"]),
        Index(None, "store_id", "type", "at", postgresql_include=["amount"]),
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
    """A month's commission. It copies the store's details, so later edits don't change it."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("store_id", "period_start"),
        Index(None, "render_at", postgresql_where=text("render_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # Consecutive across all stores, since the marketplace is the issuer.
    sequence_number: Mapped[int] = mapped_column(unique=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    store_name: Mapped[str]
    store_address: Mapped[str]
    store_phone: Mapped[str]
    currency: Mapped[str]
    timezone: Mapped[str]
    period_start: Mapped[date]
    period_end: Mapped[date]
    # The exclusive upper bound of `LedgerEntry.at`. The store's next invoice starts at this
    # instant, so a change of time zone leaves neither a gap nor an overlap.
    cutoff_at: Mapped[datetime]
    order_count: Mapped[int]
    sales: Mapped[Decimal]
    delivery_fees: Mapped[Decimal]
    total: Mapped[Decimal]
    issued_at: Mapped[CreationTime]
    # The time of the next rendering attempt; null once the PDF exists.
    render_at: Mapped[datetime | None]
    render_attempt_count: Mapped[int] = mapped_column(default=0)

    @property
    def number(self) -> str:
        return f"INV-{self.sequence_number:06}"

    @property
    def pdf_url(self) -> str:
        return f"/invoices/{self.id}/pdf"

    @property
    def is_pdf_ready(self) -> bool:
        return self.render_at is None
