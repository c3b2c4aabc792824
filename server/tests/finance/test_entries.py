import pytest

from tests.support.client import read_json
from tests.support.finance import insert_entry, insert_sale, list_entries


def test_pages_list_newest_sale_first_with_its_commission(server, owner):
    insert_sale(server, owner, "10.00", "2027-01-02T09:00Z")
    insert_sale(server, owner, "20.00", "2027-01-03T09:00Z")

    first_page = read_json(owner.get(f"{owner.store_path}/ledger", limit=1))
    entries = first_page["items"] + list_entries(owner, cursor=first_page["nextCursor"])

    assert [entry["amount"] for entry in entries] == ["20.00", "-2.00", "10.00", "-1.00"]


@pytest.mark.parametrize(
    ("month", "expected"), [("2026-12", ["1.00"]), ("2027-01", ["2.00"]), (" ٢٠٢٧-٠١ ", ["2.00"])]
)
def test_month_filter_splits_at_local_midnight(server, owner, month, expected):
    insert_entry(server, owner, "adjustment", "1", "2026-12-31T23:59:59.999999+03:00")
    insert_entry(server, owner, "adjustment", "2", "2027-01-01T00:00+03:00")

    assert [entry["amount"] for entry in list_entries(owner, month=month)] == expected


@pytest.mark.parametrize("resource", ["ledger", "statement", "statement.csv"])
@pytest.mark.parametrize("month", ["2027-13", "0000-01", "9999-12", "2027-01-01"])
def test_invalid_month_is_named(owner, resource, month):
    response = owner.get(f"{owner.store_path}/{resource}", month=month)

    assert list(response.json()["details"]["fields"]) == ["month"]
