from datetime import UTC, datetime, timedelta

import pytest

from jaras.notifications.alerts import (
    MAX_PREVIEW_LENGTH,
    notify_order_reminder,
)
from jaras.orders.models import Order
from tests.support.callers import create_owner, create_staff
from tests.support.chat import post_read_marker, send_message
from tests.support.client import read_json
from tests.support.finance import post_ledger_entry
from tests.support.media import upload_image
from tests.support.notifications import (
    drain_push_queue,
    get_unread_count,
    list_alerts,
    register_device,
)
from tests.support.orders import advance_order, complete_order, place_order
from tests.support.reviews import post_review


@pytest.fixture
def order(customer, owner):
    return place_order(customer, owner)


def raise_reminder(server, order):
    async def notify_members(session):
        await notify_order_reminder(session, await session.get_one(Order, order["id"]))

    server.run_transaction(notify_members)


def list_types(member):
    return [alert["type"] for alert in list_alerts(member)]


def test_new_order_raises_an_unread_alert(owner, order):
    [alert] = list_alerts(owner)

    assert (alert["type"], alert["refId"]) == ("new_order", order["id"])
    assert (alert["title"], alert["isReminder"], alert["readAt"]) == ("New order #1", False, None)


@pytest.mark.parametrize(
    ("permission", "expected_types"),
    [
        ("orders", ["new_order", "message"]),
        ("reviews", ["review"]),
        ("finance", ["payout"]),
        ("products", []),
    ],
)
def test_member_receives_only_permitted_types(server, owner, customer, permission, expected_types):
    staff = create_staff(server, owner, [permission])
    with staff.open_socket() as socket:
        order = place_order(customer, owner)
        send_message(customer, order, text="Hello")
        complete_order(owner, order)
        read_json(post_review(customer, order["id"]))
        read_json(post_ledger_entry(server, owner.store_id))
        frames = server.drain_frames(socket, staff)

    alerts = [frame["data"] for frame in frames if frame["type"] == "notification"]
    assert [alert["type"] for alert in alerts] == expected_types
    assert list_types(staff) == expected_types[::-1]


def test_another_store_is_not_alerted(server, owner, customer):
    other_owner = create_owner(server)
    register_device(other_owner)

    place_order(customer, owner)

    assert list_alerts(other_owner) == []
    assert drain_push_queue(server) == []


def test_frame_carries_the_alert_in_the_members_language(server, owner, customer):
    staff = create_staff(server, owner, ["orders"], language="ar")
    with staff.open_socket() as socket:
        place_order(customer, owner)
        alert = socket.receive_frame("notification")

    assert alert["title"] == "طلب جديد رقم 1"
    assert list_alerts(staff) == [alert]


def test_one_statement_alerts_all_members(server, owner, order):
    for _ in range(3):
        register_device(create_staff(server, owner, ["orders"]))

    with server.record_statements() as statements:
        raise_reminder(server, order)

    # The other two load the order and send the frames.
    assert len(statements) == 3
    assert len(drain_push_queue(server)) == 3


def test_repeated_reminder_is_refreshed_and_sent_again(server, owner, order, clock):
    register_device(owner)
    clock.shift(timedelta(minutes=10))
    raise_reminder(server, order)
    drain_push_queue(server)
    read_json(owner.post(f"{owner.store_path}/notifications/read"))

    clock.shift(timedelta(minutes=10))
    raise_reminder(server, order)

    reminder, _first_alert = list_alerts(owner)
    assert (reminder["type"], reminder["isReminder"], reminder["readAt"]) == (
        "new_order",
        True,
        None,
    )
    assert "20 minutes" in reminder["body"]
    assert [message.body for message in drain_push_queue(server)] == [reminder["body"]]


def test_answer_resolves_only_that_orders_alerts_for_every_member(server, owner, customer):
    staff = create_staff(server, owner, ["orders"])
    order, other_order = place_order(customer, owner), place_order(customer, owner)
    raise_reminder(server, order)

    with staff.open_socket() as socket:
        advance_order(owner, order, "preparing")
        assert socket.receive_frame("notification.read") == {"storeId": owner.store_id}

    unread_ids = [alert["refId"] for alert in list_alerts(staff) if alert["readAt"] is None]
    assert unread_ids == [other_order["id"]]


def test_customer_cancellation_is_the_only_unread_alert(owner, customer, order):
    read_json(customer.post(f"/customer/orders/{order['id']}/cancel"))

    assert list_types(owner) == ["order_cancelled", "new_order"]
    assert get_unread_count(owner) == 1


def test_messages_of_one_order_share_an_alert(owner, customer, order):
    send_message(customer, order, text="Hello")
    send_message(customer, order, text="No onions")

    assert list_types(owner) == ["message", "new_order"]
    alert = list_alerts(owner)[0]
    assert alert["title"].startswith("2 messages from")
    assert (alert["body"], alert["refId"]) == ("No onions", order["id"])


def test_message_count_restarts_after_the_chat_is_read(owner, customer, order):
    read_json(post_read_marker(owner, order, send_message(customer, order)))

    send_message(customer, order, text="No onions")

    alert = list_alerts(owner)[0]
    assert alert["title"].startswith("Message from")
    assert alert["readAt"] is None


def test_long_message_is_truncated(owner, customer, order):
    send_message(customer, order, text="🌯" * 1000)

    assert list_alerts(owner)[0]["body"] == "🌯" * (MAX_PREVIEW_LENGTH - 1) + "…"


def test_template_syntax_in_a_message_stays_text(owner, customer, order):
    send_message(customer, order, text="{number} {")

    assert list_alerts(owner)[0]["body"] == "{number} {"


def test_photo_message_has_a_body(owner, customer, order):
    send_message(
        customer, order, text=None, imageUrl=upload_image(customer, "chat", orderId=order["id"])
    )

    assert list_alerts(owner)[0]["body"] == "Photo"


def test_payout_names_its_month_in_the_stores_timezone(server, owner, clock):
    register_device(owner)
    clock.move_to(datetime(2027, 1, 31, 22, tzinfo=UTC))

    entry = read_json(post_ledger_entry(server, owner.store_id, amount="-1039.24"))

    [alert] = list_alerts(owner)
    assert (alert["refId"], alert["statementMonth"]) == (entry["id"], "2027-02")
    assert alert["body"] == "SAR\xa01,039.24 was paid out to you."
    assert drain_push_queue(server)[0].data["statementMonth"] == "2027-02"
