"""Chat requests for either a store member or a customer."""

from uuid import uuid4

from tests.support.callers import CustomerClient
from tests.support.client import read_json


def get_messages_path(caller, order):
    prefix = "/customer" if isinstance(caller, CustomerClient) else ""
    return f"{prefix}/orders/{order['id']}/messages"


def create_message_fields(**overrides):
    return {"clientId": str(uuid4()), "text": "On the way"} | overrides


def post_message(caller, order, **overrides):
    return caller.post(get_messages_path(caller, order), **create_message_fields(**overrides))


def send_message(caller, order, **overrides):
    return read_json(post_message(caller, order, **overrides))


def send_message_frame(socket, order, **overrides):
    """Send a `message.send` frame and return its `clientId`."""
    fields = create_message_fields(**overrides)
    socket.send_frame("message.send", orderId=order["id"], **fields)
    return fields["clientId"]


def get_message_page(caller, order, **query):
    return read_json(caller.get(get_messages_path(caller, order), **query))


def list_messages(caller, order):
    return get_message_page(caller, order)["items"]


def post_read_marker(caller, order, message):
    return caller.post(f"{get_messages_path(caller, order)}/read", lastMessageId=message["id"])
