import pytest

from tests.support.callers import create_customer, create_owner, create_staff
from tests.support.chat import (
    get_messages_path,
    list_messages,
    post_message,
    post_read_marker,
    send_message,
    send_message_frame,
)
from tests.support.client import read_error
from tests.support.media import upload_image


@pytest.fixture(params=["other_customer", "other_store", "member_without_orders"])
def caller_type(request):
    return request.param


@pytest.fixture
def unauthorized_caller(caller_type, server, owner):
    if caller_type == "member_without_orders":
        return create_staff(server, owner, ["products", "settings", "finance", "reviews"])
    return create_owner(server) if caller_type == "other_store" else create_customer(server)


@pytest.fixture
def expected_error(caller_type):
    return (403, "forbidden") if caller_type == "member_without_orders" else (404, "not_found")


def test_unauthorized_requests_are_refused(owner, order, unauthorized_caller, expected_error):
    message = send_message(owner, order)

    responses = [
        unauthorized_caller.get(get_messages_path(unauthorized_caller, order)),
        post_message(unauthorized_caller, order),
        post_read_marker(unauthorized_caller, order, message),
    ]

    assert [read_error(response) for response in responses] == [expected_error] * 3
    assert list_messages(owner, order) == [message]


def test_unauthorized_send_frame_is_refused(owner, order, unauthorized_caller, expected_error):
    with unauthorized_caller.open_socket() as socket:
        send_message_frame(socket, order)

        assert socket.receive_frame("error")["code"] == expected_error[1]
    assert list_messages(owner, order) == []


def test_unauthorized_caller_gets_no_frames(server, owner, customer, order, unauthorized_caller):
    with unauthorized_caller.open_socket() as socket:
        post_read_marker(owner, order, send_message(customer, order))
        post_read_marker(customer, order, send_message(owner, order))

        assert server.drain_frames(socket, unauthorized_caller) == []


def test_unauthorized_caller_cannot_get_photos(owner, order, unauthorized_caller, expected_error):
    message = send_message(owner, order, imageUrl=upload_image(owner, "chat", orderId=order["id"]))

    assert read_error(unauthorized_caller.get(message["imageUrl"])) == expected_error


def test_customer_sees_no_staff_identity(owner, customer, order):
    with customer.open_socket() as socket:
        message = send_message(owner, order)
        expected_message = message | {"senderId": None}

        assert socket.receive_frame("message.new") == expected_message
    assert message["senderId"] == owner.id
    assert list_messages(customer, order) == [expected_message]
