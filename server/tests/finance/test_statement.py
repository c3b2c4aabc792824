from datetime import UTC, datetime
from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.callers import create_owner
from tests.support.client import read_json
from tests.support.finance import get_statement, insert_entry, insert_sale

TOTAL_FIELDS = ["sales", "commission", "payouts", "adjustments"]
ENTRIES = st.tuples(
    st.sampled_from(["sale", "commission", "payout", "adjustment"]),
    st.decimals(-9999, 9999, places=2),
    st.datetimes(
        datetime.fromisoformat("2026-11-01"),
        datetime.fromisoformat("2027-01-10"),
        timezones=st.just(UTC),
    ).map(datetime.isoformat),
)


def get_daily_sales(statement):
    return {day["date"]: day["sales"] for day in statement["days"] if day["orderCount"]}


def test_statement_totals_entries_by_type(server, owner):
    insert_sale(server, owner, "50.00", "2026-11-20T09:00Z")
    insert_sale(server, owner, "100.00", "2026-12-02T09:00Z")
    insert_sale(server, owner, "61.50", "2026-12-03T09:00Z")
    insert_entry(server, owner, "payout", "-45", "2026-12-05T09:00Z")
    insert_entry(server, owner, "adjustment", "2.25", "2026-12-06T09:00Z")
    insert_sale(server, owner, "70.00", "2027-01-02T09:00Z")
    insert_sale(server, create_owner(server), "999.00", "2026-12-02T09:00Z")

    statement = get_statement(owner, month="2026-12")

    del statement["days"]
    assert statement == {
        "month": "2026-12",
        "currency": "SAR",
        "orderCount": 2,
        "openingBalance": "45.00",
        "sales": "161.50",
        "commission": "-16.15",
        "payouts": "-45.00",
        "adjustments": "2.25",
        "closingBalance": "147.60",
    }


def test_month_defaults_to_current(owner):
    assert get_statement(owner)["month"] == "2027-01"


def test_days_without_entries_are_listed(owner):
    days = get_statement(owner, month="2024-02")["days"]

    assert [day["date"] for day in days] == [f"2024-02-{number:02}" for number in range(1, 30)]
    assert {day[field] for day in days for field in TOTAL_FIELDS} == {"0.00"}


def test_days_follow_daylight_saving_changes(server):
    owner = create_owner(server, timezone="Africa/Cairo")
    # 29 October has 25 hours: 23:30 occurs twice.
    insert_sale(server, owner, "10.00", "2026-10-29T23:30+03:00")
    insert_sale(server, owner, "20.00", "2026-10-29T23:30+02:00")
    insert_sale(server, owner, "40.00", "2026-10-30T00:00+02:00")

    statement = get_statement(owner, month="2026-10")

    assert get_daily_sales(statement) == {"2026-10-29": "30.00", "2026-10-30": "40.00"}


@settings(max_examples=15)
@given(entries=st.lists(ENTRIES, max_size=8))
def test_consecutive_statements_reconcile_with_balance(server, owner, entries):
    for entry in entries:
        insert_entry(server, owner, *entry)

    balance = Decimal(0)
    for month in ["2026-11", "2026-12", "2027-01"]:
        statement = get_statement(owner, month=month)
        assert Decimal(statement["openingBalance"]) == balance
        balance += sum(Decimal(statement[field]) for field in TOTAL_FIELDS)
        assert Decimal(statement["closingBalance"]) == balance
    assert Decimal(read_json(owner.get(f"{owner.store_path}/balance"))["balance"]) == balance
