from datetime import UTC, datetime

from tests.support.callers import create_owner
from tests.support.client import read_json
from tests.support.finance import insert_entry, insert_sale


def get_balance(owner):
    return read_json(owner.get(f"{owner.store_path}/balance"))


def test_store_without_entries_has_zero_balance(server, owner):
    insert_entry(server, create_owner(server), "payout", "-30", "2027-01-03T09:00Z")

    assert get_balance(owner) == {
        "balance": "0.00",
        "currency": "SAR",
        "lastPayout": None,
        "firstMonth": None,
        "currentMonth": "2027-01",
    }


def test_balance_is_sum_of_ledger(server, owner):
    insert_sale(server, owner, "100.00")
    insert_entry(server, owner, "payout", "-30", "2027-01-03T09:00Z")
    insert_entry(server, owner, "adjustment", "0.55", "2027-01-04T09:00Z")

    assert get_balance(owner)["balance"] == "60.55"


def test_last_payout_is_newest_payout(server, owner):
    insert_entry(server, owner, "payout", "-30", "2027-01-03T09:00Z")
    insert_entry(server, owner, "payout", "-20", "2026-12-27T09:00Z")
    insert_entry(server, owner, "adjustment", "-5", "2027-01-04T09:00Z")

    assert get_balance(owner)["lastPayout"] == {"amount": "30.00", "at": "2027-01-03T09:00:00Z"}


def test_month_range_uses_store_time_zone(server, owner, clock):
    insert_sale(server, owner, at="2026-10-31T21:30Z")
    insert_sale(server, owner, at="2026-12-15T09:00Z")
    clock.move_to(datetime(2027, 1, 31, 21, 30, tzinfo=UTC))

    balance = get_balance(owner)

    assert (balance["firstMonth"], balance["currentMonth"]) == ("2026-11", "2027-02")
