import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from jaras.core.clock import get_current_time
from jaras.core.senders import MAX_PUSH_BATCH_SIZE, PushOutcome
from jaras.notifications.jobs import send_queued_pushes
from jaras.notifications.push_queue import FIRST_RETRY_DELAY, MAX_ATTEMPT_COUNT
from tests.support.callers import STORE_DETAILS, create_staff, register_user
from tests.support.chat import send_message
from tests.support.client import read_error, read_json
from tests.support.notifications import (
    count_queued_pushes,
    drain_push_queue,
    get_push_status,
    list_alerts,
    register_device,
)
from tests.support.orders import advance_order, place_order
from tests.support.team import get_membership_path


@pytest.fixture
def order(owner, customer):
    """A new order with one queued push, to the owner."""
    register_device(owner)
    return place_order(customer, owner)


@pytest.fixture
def sender(server):
    return server.context.push_sender


def send_with_callback(server, callback):
    """Run the push job, and call `callback` while its first batch is in flight."""
    sender = server.context.push_sender

    class CallbackSender:
        async def send_messages(self, messages):
            if not sender.messages:
                await asyncio.to_thread(callback)
            return await sender.send_messages(messages)

    server.run_job(
        lambda context: send_queued_pushes(replace(context, push_sender=CallbackSender()))
    )
    return sender.messages


def test_new_order_is_pushed_once_as_urgent(server, owner, order):
    [message] = drain_push_queue(server)

    [alert] = list_alerts(owner)
    assert (message.title, message.body, message.is_urgent) == (alert["title"], alert["body"], True)
    assert message.data == {
        "notificationId": alert["id"],
        "type": "new_order",
        "storeId": owner.store_id,
        "refId": order["id"],
    }
    assert count_queued_pushes(server) == 0


def test_message_is_not_urgent(server, customer, order):
    send_message(customer, order, text="Hello")

    assert [message.is_urgent for message in drain_push_queue(server)] == [True, False]


def test_push_names_the_store_for_a_member_of_several(server, owner, order):
    read_json(owner.post("/stores", **STORE_DETAILS | {"name": "Second branch"}))

    assert drain_push_queue(server)[0].body.endswith(STORE_DETAILS["name"])


def test_answered_order_is_not_pushed(server, owner, order):
    advance_order(owner, order, "preparing")

    assert drain_push_queue(server) == []
    assert count_queued_pushes(server) == 0


def test_revoked_session_gets_no_push(server, owner, order):
    read_json(owner.post("/auth/logout"))

    assert drain_push_queue(server) == []


def test_expired_session_gets_no_push(server, order, clock):
    clock.shift(timedelta(days=31))

    assert drain_push_queue(server) == []


def test_moved_token_gets_no_push_of_the_previous_user(server, owner, order):
    register_device(register_user(server), register_device(owner))

    assert drain_push_queue(server) == []


def test_access_is_rechecked_at_send_time(server, owner, customer):
    restricted, removed, unchanged = [create_staff(server, owner, ["orders"]) for _ in range(3)]
    register_device(restricted)
    register_device(removed)
    expected_token = register_device(unchanged)
    place_order(customer, owner)

    read_json(owner.patch(get_membership_path(restricted), permissions=["reviews"]))
    read_json(owner.delete(get_membership_path(removed)))

    assert [message.token for message in drain_push_queue(server)] == [expected_token]


def test_retry_delay_doubles_until_the_attempt_limit(server, order, sender, clock, monkeypatch):
    monkeypatch.setattr(sender, "outcome", PushOutcome.FAILED)
    start_time = get_current_time()

    attempt_indexes = []
    for index in range(2**MAX_ATTEMPT_COUNT):
        clock.move_to(
            (start_time + FIRST_RETRY_DELAY * (index + 1)).replace(microsecond=0), tick=False
        )
        if drain_push_queue(server):
            attempt_indexes.append(index)

    assert attempt_indexes == [0, 1, 3, 7, 15, 31]
    assert count_queued_pushes(server) == 0


def test_push_is_retried_after_a_worker_crash(server, order, clock):
    def raise_error():
        raise RuntimeError("worker crashed")

    with pytest.raises(RuntimeError):
        send_with_callback(server, raise_error)
    clock.shift(FIRST_RETRY_DELAY)

    assert len(drain_push_queue(server)) == 1


def test_invalid_token_is_deleted(server, owner, order, sender, monkeypatch):
    monkeypatch.setattr(sender, "outcome", PushOutcome.INVALID_TOKEN)

    drain_push_queue(server)

    assert not get_push_status(owner)["tokenRegistered"]
    assert count_queued_pushes(server) == 0


@pytest.mark.parametrize("worker_count", [1, 4])
def test_workers_send_each_push_of_a_backlog_once(server, owner, customer, sender, worker_count):
    for _ in range(10):
        register_device(create_staff(server, owner, ["orders"]))
    for _ in range(11):
        place_order(customer, owner)

    async def run_workers(context):
        await asyncio.gather(*(send_queued_pushes(context) for _ in range(worker_count)))

    server.run_job(run_workers)

    notification_ids = {message.data["notificationId"] for message in sender.messages}
    assert len(sender.messages) == len(notification_ids) == 110 > MAX_PUSH_BATCH_SIZE


def test_alert_repeated_during_a_send_is_not_blocked_or_lost(server, owner, customer):
    order = place_order(customer, owner)
    register_device(owner)
    send_message(customer, order, text="First")

    messages = send_with_callback(server, lambda: send_message(customer, order, text="Second"))

    assert [message.body for message in messages] == ["First", "Second"]


def test_queue_is_discarded_without_a_gateway(server, order):
    server.run_job(lambda context: send_queued_pushes(replace(context, push_sender=None)))

    assert count_queued_pushes(server) == 0


def test_missing_gateway_is_reported(server, owner, monkeypatch):
    monkeypatch.setattr(server.app.state, "context", replace(server.context, push_sender=None))
    register_device(owner)

    assert not get_push_status(owner)["gatewayConfigured"]
    assert read_error(owner.post("/me/test-alert")) == (409, "push_not_configured")
