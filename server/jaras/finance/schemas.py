from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from jaras.core.money import Money, MoneyInput
from jaras.core.pagination import Page, PageQuery
from jaras.core.schemas import TYPED_INPUT, Schema
from jaras.finance.models import LedgerEntryType

IsoMonth = Annotated[
    str, Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", examples=["2027-01"]), TYPED_INPUT
]


class LedgerEntryCreate(Schema):
    type: Literal["payout", "adjustment"]
    amount: MoneyInput = Field(description="The change to the balance; negative for a payout.")
    request_id: UUID

    @field_validator("amount")
    @classmethod
    def validate_sign(cls, amount: Decimal, info: ValidationInfo) -> Decimal:
        if amount == 0:
            raise ValueError("must not be 0")
        if amount > 0 and info.data.get("type") == LedgerEntryType.PAYOUT:
            raise ValueError("must be negative for a payout, which lowers the balance")
        return amount


class LedgerQuery(PageQuery):
    month: IsoMonth | None = None


class LedgerEntryRead(Schema):
    id: UUID
    store_id: UUID
    type: LedgerEntryType
    amount: Money
    order_id: UUID | None
    order_number: int | None = None
    at: datetime


class LedgerEntryPage(Page[LedgerEntryRead]):
    pass


class LastPayout(Schema):
    amount: Money = Field(description="The amount paid to the store; positive.")
    at: datetime


class Balance(Schema):
    balance: Money
    currency: str
    last_payout: LastPayout | None
    first_month: IsoMonth | None = Field(description="Null while the ledger is empty.")
    current_month: IsoMonth


class LedgerTotals(Schema):
    """Amounts keep the ledger's signs, so `commission` and `payouts` are at most 0."""

    order_count: int
    sales: Money
    commission: Money
    payouts: Money
    adjustments: Money


class StatementDay(LedgerTotals):
    date: date


class Statement(LedgerTotals):
    """`closingBalance` = `openingBalance` + `sales` + `commission` + `payouts` + `adjustments`."""

    month: IsoMonth
    currency: str
    opening_balance: Money
    closing_balance: Money
    days: list[StatementDay] = Field(description="Every day of the month, in order.")


class InvoiceRead(Schema):
    id: UUID
    number: str
    store_id: UUID
    period_start: date
    period_end: date
    order_count: int
    sales: Money
    total: Money = Field(description="The commission of the period; not negative.")
    currency: str
    pdf_url: str
    is_pdf_ready: bool
    issued_at: datetime


class InvoicePage(Page[InvoiceRead]):
    pass
