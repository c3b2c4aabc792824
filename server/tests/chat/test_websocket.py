from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.callers import create_staff
from tests.support.chat import list_messages, send_message, send_message_frame
from tests.support.media import upload_image
from tests.support.orders import complete_order


def receive_refusal(socket):
    error = socket.receive_frame("error")
    return error["code"], error["orderId"], error["clientId"]


def test_send_is_acknowledged_once(server, owner, order):
    with owner.open_socket() as socket:
        client_id = send_message_frame(socket, order)
        message = socket.receive_frame("message.new")

        assert server.drain_frames(socket, owner) == []
    assert (message["clientId"], message["storeId"]) == (client_id, owner.store_id)
    assert list_messages(owner, order) == [message]


def test_resend_is_acknowledged_but_delivered_once(server, owner, customer, order):
    with customer.open_socket() as customer_socket, owner.open_socket() as socket:
        client_id = send_message_frame(socket, order)
        send_message_frame(socket, order, clientId=client_id)
        first, second = socket.receive_frame("message.new"), socket.receive_frame("message.new")
        customer_frames = server.drain_frames(customer_socket, customer)

    assert first == second
    assert [frame["type"] for frame in customer_frames].count("message.new") == 1


def test_resend_is_acknowledged_after_the_chat_closed(owner, order, clock):
    complete_order(owner, order)
    message = send_message(owner, order)
    clock.shift(timedelta(hours=49))

    with owner.open_socket() as socket:
        send_message_frame(socket, order, clientId=message["clientId"])

        assert socket.receive_frame("message.new") == message


def test_chat_closed_error_identifies_the_message(owner, order, clock):
    complete_order(owner, order)
    clock.shift(timedelta(hours=49))

    with owner.open_socket() as socket:
        client_id = send_message_frame(socket, order)

        assert receive_refusal(socket) == ("chat_closed", order["id"], client_id)


def test_validation_error_identifies_the_message(owner, order):
    with owner.open_socket() as socket:
        client_id = send_message_frame(socket, order, text="a" * 1001)

        assert receive_refusal(socket) == ("invalid_input", order["id"], client_id)


def test_unexpected_error_leaves_the_socket_open(owner, order, monkeypatch):
    monkeypatch.setattr(
        "jaras.realtime.client_frames.deliver_message", AsyncMock(side_effect=RuntimeError)
    )
    with owner.open_socket() as socket:
        client_id = send_message_frame(socket, order)
        socket.send_frame("ping")

        assert receive_refusal(socket) == ("internal_error", order["id"], client_id)
        assert "serverTime" in socket.receive_frame("pong")


def test_send_is_authorized_against_current_permissions(server, owner, order):
    staff = create_staff(server, owner, ["orders"])
    with staff.open_socket() as socket:
        # SQL publishes no event, so the connection keeps its outdated principal.
        server.execute_sql("UPDATE memberships SET permissions = '{}' WHERE role = 'staff'")
        client_id = send_message_frame(socket, order)

        assert receive_refusal(socket) == ("forbidden", order["id"], client_id)


def test_send_with_an_expired_session_closes_the_socket(server, owner, customer, order):
    with owner.open_socket() as socket:
        server.execute_sql("UPDATE user_sessions SET expires_at = created_at")
        send_message_frame(socket, order)

        with pytest.raises(ConnectionClosed, match="4401"):
            socket.receive_frame("message.new")
    assert list_messages(customer, order) == []


@pytest.mark.parametrize("character", ["\x01", "\\", "😀"])
def test_largest_message_fits_a_notify_payload(owner, customer, order, character):
    image_url = upload_image(customer, "chat", orderId=order["id"])
    with owner.open_socket() as owner_socket, customer.open_socket() as socket:
        send_message_frame(socket, order, text=character * 1000, imageUrl=image_url)

        assert owner_socket.receive_frame("message.new")["text"] == character * 1000
