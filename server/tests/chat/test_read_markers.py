import pytest

from tests.support.chat import list_messages, post_read_marker, send_message
from tests.support.client import read_error
from tests.support.orders import place_order


@pytest.fixture(params=["store", "customer"])
def reader_type(request):
    return request.param


@pytest.fixture
def reader(reader_type, owner, customer):
    return owner if reader_type == "store" else customer


@pytest.fixture
def sender(reader_type, owner, customer):
    return customer if reader_type == "store" else owner


def test_marker_covers_only_the_other_side_up_to_the_message(reader, sender, order):
    messages = [send_message(caller, order) for caller in [sender, reader, sender, sender]]

    assert post_read_marker(reader, order, messages[2]).status_code == 204

    read_flags = [message["readAt"] is not None for message in list_messages(sender, order)]
    assert read_flags == [True, False, True, False]


def test_marker_is_published_to_both_sides(reader, sender, reader_type, order):
    message = send_message(sender, order)
    with reader.open_socket() as reader_socket, sender.open_socket() as sender_socket:
        post_read_marker(reader, order, message)
        marker = sender_socket.receive_frame("message.read")

        assert reader_socket.receive_frame("message.read") == marker
    assert marker == {
        "storeId": order["storeId"],
        "orderId": order["id"],
        "readerType": reader_type,
        "lastMessageId": message["id"],
        "lastSequence": 1,
        "readAt": list_messages(sender, order)[0]["readAt"],
    }


def test_repeated_marker_keeps_the_first_read_time(owner, customer, order):
    message = send_message(customer, order)
    post_read_marker(owner, order, message)
    expected_messages = list_messages(customer, order)

    assert post_read_marker(owner, order, message).status_code == 204
    assert list_messages(customer, order) == expected_messages


def test_message_of_another_order_is_refused(owner, customer, order):
    other_message = send_message(customer, place_order(customer, owner))

    assert read_error(post_read_marker(owner, order, other_message)) == (404, "not_found")
