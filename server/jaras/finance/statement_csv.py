"""A month's entries as a spreadsheet.

Every cell is a fixed label, a date, a time or a number. None holds a user's text, so none can be
a formula; a column with such text would need escaping.
"""

import csv
from dataclasses import dataclass
from io import StringIO
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.principals import Member
from jaras.core.language import Language
from jaras.core.money import format_money
from jaras.finance.balances import load_opening_balance
from jaras.finance.entries import select_entries
from jaras.finance.models import LedgerEntry, LedgerEntryType
from jaras.finance.months import Month
from jaras.orders.models import Order

# The event loop serves other requests between batches.
BATCH_SIZE = 1000


@dataclass(frozen=True)
class _Labels:
    columns: list[str]
    opening_balance: str
    closing_balance: str
    entry_types: dict[LedgerEntryType, str]


_LABELS = {
    Language.ENGLISH: _Labels(
        columns=["Date", "Time", "Description", "Order number", "Amount", "Balance", "Currency"],
        opening_balance="Opening balance",
        closing_balance="Closing balance",
        entry_types={
            LedgerEntryType.SALE: "Sale",
            LedgerEntryType.COMMISSION: "Commission",
            LedgerEntryType.PAYOUT: "Payout",
            LedgerEntryType.ADJUSTMENT: "Adjustment",
        },
    ),
    Language.ARABIC: _Labels(
        columns=["التاريخ", "الوقت", "البيان", "رقم الطلب", "المبلغ", "الرصيد", "العملة"],
        opening_balance="الرصيد الافتتاحي",
        closing_balance="الرصيد الختامي",
        entry_types={
            LedgerEntryType.SALE: "بيع",
            LedgerEntryType.COMMISSION: "عمولة",
            LedgerEntryType.PAYOUT: "تحويل",
            LedgerEntryType.ADJUSTMENT: "تسوية",
        },
    ),
}


async def create_statement_csv(
    session: AsyncSession, member: Member, month: Month, language: Language
) -> bytes:
    """Return the entries of `month`, oldest first, with a running balance."""
    # The cursor needs a transaction, and the opening balance needs the cursor's snapshot.
    await session.commit()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    labels, timezone = _LABELS[language], ZoneInfo(member.store_timezone)
    balance, currency = await load_opening_balance(session, member, month)
    output = StringIO()
    writer = csv.writer(output)

    def write_row_with_balance(*cells: object) -> None:
        writer.writerow([*cells, format_money(balance), currency])

    writer.writerow(labels.columns)
    write_row_with_balance(month.first_day, None, labels.opening_balance, None, None)
    entries = await session.stream(
        select_entries(member, month)
        .with_only_columns(LedgerEntry.at, LedgerEntry.type, Order.number, LedgerEntry.amount)
        .order_by(LedgerEntry.at, LedgerEntry.type.desc())
    )
    async for batch in entries.partitions(BATCH_SIZE):
        for at, entry_type, order_number, amount in batch:
            balance += amount
            local_time = at.astimezone(timezone)
            write_row_with_balance(
                local_time.date(),
                local_time.time().isoformat("minutes"),
                labels.entry_types[entry_type],
                order_number,
                format_money(amount),
            )
    write_row_with_balance(month.last_day, None, labels.closing_balance, None, None)
    # Excel decodes a file without a byte order mark with the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")
