from tests.support.chat import post_read_marker, send_message
from tests.support.client import read_json


def count_unread_message_alerts(member):
    alerts = read_json(member.get(f"{member.store_path}/notifications"))["items"]
    return sum(alert["type"] == "message" and alert["readAt"] is None for alert in alerts)


def test_customer_message_raises_an_alert(owner, customer, order):
    send_message(customer, order)

    assert count_unread_message_alerts(owner) == 1


def test_store_message_raises_no_alert(owner, order):
    send_message(owner, order)

    assert count_unread_message_alerts(owner) == 0


def test_alert_is_resolved_when_no_message_is_unread(owner, customer, order):
    first, second = send_message(customer, order), send_message(customer, order)

    post_read_marker(owner, order, first)
    assert count_unread_message_alerts(owner) == 1

    post_read_marker(owner, order, second)
    assert count_unread_message_alerts(owner) == 0


def test_resend_raises_no_alert(owner, customer, order):
    message = send_message(customer, order)
    post_read_marker(owner, order, message)

    send_message(customer, order, clientId=message["clientId"])

    assert count_unread_message_alerts(owner) == 0
