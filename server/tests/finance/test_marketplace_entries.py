from functools import partial
from uuid import uuid4

import pytest

from tests.support.callers import create_owner, create_staff
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.finance import list_entries, post_ledger_entry


def list_alert_types(member):
    alerts = read_json(member.get(f"{member.store_path}/notifications"))["items"]
    return [alert["type"] for alert in alerts]


@pytest.mark.parametrize(
    ("entry_type", "amount"),
    [("payout", "-50.00"), ("adjustment", "7.25"), ("adjustment", "-7.25")],
)
def test_entry_is_added_to_ledger(server, owner, entry_type, amount):
    entry = read_json(post_ledger_entry(server, owner.store_id, type=entry_type, amount=amount))

    assert (entry["type"], entry["amount"]) == (entry_type, amount)
    assert list_entries(owner) == [entry]


def test_repeated_request_returns_first_entry(server, owner):
    send_request = partial(post_ledger_entry, server, owner.store_id, requestId=str(uuid4()))
    first_entry = read_json(send_request())

    assert read_json(send_request()) == first_entry
    assert list_entries(owner) == [first_entry]


def test_concurrent_repeats_record_one_entry_and_one_alert(server, owner):
    send_request = partial(post_ledger_entry, server, owner.store_id, requestId=str(uuid4()))

    responses = run_concurrently(*[send_request] * 6)

    assert [read_json(response) for response in responses] == list_entries(owner) * 6
    assert list_alert_types(owner) == ["payout"]


@pytest.mark.parametrize("changes", [{"amount": "-60.00"}, {"type": "adjustment"}])
def test_request_id_with_different_details_is_refused(server, owner, changes):
    send_request = partial(post_ledger_entry, server, owner.store_id, requestId=str(uuid4()))
    first_entry = read_json(send_request())

    assert read_error(send_request(**changes)) == (409, "conflict")
    assert list_entries(owner) == [first_entry]


def test_request_id_is_scoped_to_store(server, owner):
    request_id = str(uuid4())
    read_json(post_ledger_entry(server, create_owner(server).store_id, requestId=request_id))

    entry = read_json(post_ledger_entry(server, owner.store_id, requestId=request_id))

    assert list_entries(owner) == [entry]


def test_payout_alerts_only_members_with_finance(server, owner):
    accountant = create_staff(server, owner, ["finance"])
    cashier = create_staff(server, owner, ["orders"])

    read_json(post_ledger_entry(server, owner.store_id))

    assert (list_alert_types(accountant), list_alert_types(cashier)) == (["payout"], [])


def test_adjustment_raises_no_alert(server, owner):
    read_json(post_ledger_entry(server, owner.store_id, type="adjustment"))

    assert list_alert_types(owner) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("type", "sale"),
        ("amount", "50.00"),
        ("amount", "0"),
        ("amount", "-1.005"),
        ("amount", "-1000000000"),
        ("requestId", None),
    ],
)
def test_invalid_field_is_named(server, owner, field, value):
    response = post_ledger_entry(server, owner.store_id, **{field: value})

    assert list(response.json()["details"]["fields"]) == [field]
    assert list_entries(owner) == []


def test_unknown_store_is_not_found(server):
    assert read_error(post_ledger_entry(server, uuid4())) == (404, "not_found")


def test_owner_cannot_record_entry(owner):
    response = owner.post(
        f"/marketplace{owner.store_path}/ledger",
        type="adjustment",
        amount="5",
        requestId=str(uuid4()),
    )

    assert read_error(response) == (401, "unauthenticated")
