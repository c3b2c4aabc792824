from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.callers import create_staff
from tests.support.catalog import create_product
from tests.support.client import read_error, read_json
from tests.support.hours import set_status, set_weekly_hours
from tests.support.orders import (
    advance_order,
    complete_order,
    create_line,
    get_order,
    place_order,
    post_cancellation,
    post_order,
    post_transition,
)


def list_ledger_amounts(server):
    rows = server.execute_sql("SELECT type, amount FROM ledger_entries ORDER BY amount")
    return [(row.type, str(row.amount)) for row in rows]


def test_accept_sets_ready_by(preparing_order):
    ready_by = datetime.fromisoformat(preparing_order["readyBy"])
    accepted_at = datetime.fromisoformat(preparing_order["acceptedAt"])

    assert round((ready_by - accepted_at).total_seconds()) == 20 * 60


def test_accept_writes_one_event_with_its_actor(owner, preparing_order):
    [event] = preparing_order["events"]

    assert (event["fromStatus"], event["toStatus"]) == ("new", "preparing")
    assert (event["actor"], event["byUserId"], event["byUserName"]) == ("staff", owner.id, "Huda")
    assert event["details"] == {"type": "transition", "prepMinutes": 20, "reason": None}


def test_accept_stores_load_and_busy_minutes(server, customer, owner, preparing_order):
    set_status(owner, "busy")

    advance_order(owner, place_order(customer, owner), "preparing")

    rows = server.execute_sql("SELECT load_minutes, busy_minutes FROM orders ORDER BY number")
    assert rows == [(0, 0), (1, 15)]


@pytest.mark.parametrize("prep_minutes", [None, 4, 121, 7.5])
def test_accept_requires_5_to_120_minutes(owner, order, prep_minutes):
    response = post_transition(owner, order, "preparing", prepMinutes=prep_minutes)

    assert read_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("reason", [None, "", " ab  ", "x" * 201])
def test_reject_requires_a_reason(owner, order, reason):
    response = post_transition(owner, order, "rejected", reason=reason)

    assert read_error(response) == (422, "invalid_input")
    assert get_order(owner, order)["stage"] == "new"


def test_reject_stores_the_trimmed_reason(owner, order):
    rejected = read_json(post_transition(owner, order, "rejected", reason=" نفد الصنف "))

    assert (rejected["status"], rejected["rejectReason"]) == ("rejected", "نفد الصنف")


def test_delivery_order_completes_as_delivered(owner, delivery_order):
    completed = complete_order(owner, delivery_order)

    stages = [event["toStatus"] for event in completed["events"]]
    assert (completed["status"], completed["deliveryStatus"]) == ("completed", "delivered")
    assert stages == ["preparing", "ready", "out_for_delivery", "delivered"]


def test_pickup_order_completes_as_picked_up(owner, order):
    completed = complete_order(owner, order)

    assert (completed["status"], completed["deliveryStatus"]) == ("completed", "picked_up")


def test_pickup_order_cannot_be_dispatched(owner, order):
    response = post_transition(owner, advance_order(owner, order, "ready"), "out_for_delivery")

    assert read_error(response) == (409, "invalid_transition")


def test_delivery_estimate_adds_the_store_eta(owner, delivery_order):
    accepted = advance_order(owner, delivery_order, "preparing")

    estimate = datetime.fromisoformat(accepted["estimatedDeliveryAt"])
    assert estimate - datetime.fromisoformat(accepted["readyBy"]) == timedelta(minutes=20)


def test_undoing_ready_keeps_ready_by(owner, order):
    ready = advance_order(owner, order, "ready")

    undone = read_json(post_transition(owner, ready, "preparing", prepMinutes=60))

    assert (undone["readyBy"], undone["readyAt"]) == (ready["readyBy"], None)


def test_stale_from_status_is_refused(owner, order, preparing_order):
    response = post_transition(owner, order, "rejected")

    assert read_error(response) == (409, "stale_status")
    assert get_order(owner, order) == preparing_order


def test_replay_succeeds_after_later_transitions(owner, order):
    request_id = str(uuid4())
    read_json(post_transition(owner, order, "preparing", requestId=request_id))
    ready = advance_order(owner, order, "ready")

    assert read_json(post_transition(owner, order, "preparing", requestId=request_id)) == ready


def test_request_id_of_another_user_is_not_a_replay(server, owner, order):
    request_id = str(uuid4())
    staff = create_staff(server, owner, ["orders"])
    read_json(post_transition(owner, order, "preparing", requestId=request_id))

    response = post_transition(staff, order, "preparing", requestId=request_id)

    assert read_error(response) == (409, "stale_status")


def test_replayed_completion_writes_ledger_entries_once(server, owner, delivery_order):
    dispatched = advance_order(owner, delivery_order, "out_for_delivery")
    request_id = str(uuid4())

    for _ in range(2):
        read_json(post_transition(owner, dispatched, "delivered", requestId=request_id))

    assert list_ledger_amounts(server) == [("commission", "-2.00"), ("sale", "25.00")]


def test_failed_delivery_is_cancelled_without_a_sale(server, owner, delivery_order):
    dispatched = advance_order(owner, delivery_order, "out_for_delivery")

    assert advance_order(owner, dispatched, "cancelled")["stage"] == "cancelled"
    assert list_ledger_amounts(server) == []


def test_customer_cancels_a_new_order(customer, order):
    cancelled = read_json(post_cancellation(customer, order))

    assert (cancelled["stage"], cancelled["events"][0]["actor"]) == ("cancelled", "customer")


def test_repeated_customer_cancellation_changes_nothing(customer, order):
    cancelled = read_json(post_cancellation(customer, order))

    assert read_json(post_cancellation(customer, order)) == cancelled


@pytest.mark.parametrize("stage", ["preparing", "rejected", "cancelled"])
def test_customer_cannot_cancel_an_answered_order(customer, owner, order, stage):
    advance_order(owner, order, stage)

    assert read_error(post_cancellation(customer, order)) == (409, "stale_status")


def test_order_can_be_accepted_after_closing_time(clock, customer, owner):
    set_weekly_hours(owner, "09:00-22:00")
    clock.move_to("2027-01-11T21:59:00+03:00")
    order = place_order(customer, owner)
    clock.move_to("2027-01-11T22:01:00+03:00")

    assert read_error(post_order(customer, owner)) == (409, "store_closed")
    assert advance_order(owner, order, "preparing")["stage"] == "preparing"


def test_accept_statement_count_does_not_depend_on_line_count(server, customer, owner, order):
    products = [
        create_product(owner, trackStock=is_tracked, stockQty=1) for is_tracked in (True, False) * 3
    ]
    large_order = place_order(customer, owner, [create_line(product) for product in products])

    with server.record_statements() as single_line_statements:
        read_json(post_transition(owner, order, "preparing"))
    with server.record_statements() as multiple_line_statements:
        read_json(post_transition(owner, large_order, "preparing"))

    assert len(multiple_line_statements) == len(single_line_statements)
