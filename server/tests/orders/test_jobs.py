from datetime import datetime, timedelta
from functools import partial

import pytest

from jaras.notifications.alerts import notify_order_reminder
from jaras.orders.jobs import process_unanswered_orders
from tests.support.callers import create_staff
from tests.support.client import read_json
from tests.support.concurrency import run_concurrently
from tests.support.orders import advance_order, get_order, get_stock, place_order, post_cancellation


@pytest.fixture
def run_job_at(clock, server, order, second_server):
    """Run the job on two workers at once. The second one starts after the order is placed."""

    def run_job(elapsed_minutes):
        clock.move_to(
            datetime.fromisoformat(order["createdAt"]) + timedelta(minutes=elapsed_minutes)
        )
        workers = (server, second_server)
        run_concurrently(
            *(partial(worker.run_job, process_unanswered_orders) for worker in workers)
        )

    return run_job


def list_reminder_counts(server):
    """Return how often each member was reminded."""
    rows = server.execute_sql(
        "SELECT occurrence_count FROM notifications WHERE kind = 'order_reminder'"
    )
    return [row.occurrence_count for row in rows]


def list_unread_alert_kinds(server):
    rows = server.execute_sql("SELECT kind FROM notifications WHERE read_at IS NULL")
    return [row.kind for row in rows]


def set_auto_reject_minutes(owner, minutes):
    read_json(owner.patch(owner.store_path, autoRejectMinutes=minutes))


def test_no_reminder_before_ten_minutes(server, run_job_at):
    run_job_at(9)

    assert list_unread_alert_kinds(server) == ["new_order"]


def test_two_workers_remind_each_member_once(server, owner, run_job_at):
    create_staff(server, owner, ["orders"])

    run_job_at(10)
    run_job_at(11)

    assert list_reminder_counts(server) == [1, 1]


def test_reminder_repeats_every_ten_minutes_from_placement(server, run_job_at):
    for elapsed_minutes in (13, 19, 20):
        run_job_at(elapsed_minutes)

    assert list_reminder_counts(server) == [2]


def test_restarted_worker_sends_one_reminder_for_the_downtime(clock, order, second_server):
    clock.shift(timedelta(minutes=45))

    second_server.run_job(process_unanswered_orders)

    assert list_reminder_counts(second_server) == [1]


def test_accepted_order_is_neither_reminded_nor_rejected(server, owner, order, run_job_at):
    set_auto_reject_minutes(owner, 10)
    accepted = advance_order(owner, order, "preparing")

    run_job_at(30)

    assert get_order(owner, order) == accepted
    assert list_unread_alert_kinds(server) == []


def test_customer_cancellation_replaces_the_unread_alerts(server, customer, order, run_job_at):
    run_job_at(10)

    read_json(post_cancellation(customer, order))

    assert list_unread_alert_kinds(server) == ["order_cancelled"]


def test_automatic_rejection_is_off_by_default(owner, order, run_job_at):
    run_job_at(600)

    assert get_order(owner, order)["stage"] == "new"


def test_two_workers_reject_once(server, owner, product, order, run_job_at):
    set_auto_reject_minutes(owner, 10)

    run_job_at(11)

    [event] = get_order(owner, order)["events"]
    assert (event["toStatus"], event["actor"]) == ("rejected", "system")
    assert get_stock(owner, product) == (5, 5)
    assert list_unread_alert_kinds(server) == ["order_auto_rejected"]


@pytest.mark.parametrize(
    ("minutes", "expected_stage"), [(None, "new"), (30, "new"), (10, "rejected")]
)
def test_changed_setting_applies_to_waiting_orders(
    owner, order, run_job_at, minutes, expected_stage
):
    set_auto_reject_minutes(owner, 15)
    set_auto_reject_minutes(owner, minutes)

    run_job_at(20)

    assert get_order(owner, order)["stage"] == expected_stage


def test_order_reports_its_rejection_deadline(owner, customer):
    set_auto_reject_minutes(owner, 15)
    order = place_order(customer, owner)

    deadline = datetime.fromisoformat(get_order(owner, order)["autoRejectAt"])

    assert deadline == datetime.fromisoformat(order["createdAt"]) + timedelta(minutes=15)


def test_waiting_order_gets_the_full_period_after_rejection_is_turned_on(owner, order, run_job_at):
    run_job_at(11)
    set_auto_reject_minutes(owner, 10)

    run_job_at(20)

    assert get_order(owner, order)["stage"] == "new"


def test_failing_order_does_not_block_other_reminders(
    server, customer, owner, order, run_job_at, monkeypatch
):
    async def fail_for_first_order(session, due_order):
        if str(due_order.id) == order["id"]:
            raise RuntimeError("injected failure")
        await notify_order_reminder(session, due_order)

    monkeypatch.setattr("jaras.orders.jobs.notify_order_reminder", fail_for_first_order)
    place_order(customer, owner)

    run_job_at(11)

    assert list_reminder_counts(server) == [1]
