import json
from contextlib import closing
from socket import SO_RCVBUF, SOL_SOCKET, socket

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from jaras.core.events import Audience, FrameEvent, publish_event
from jaras.realtime.connection import MAX_QUEUED_FRAMES
from tests.support.client import FrameSocket
from tests.support.concurrency import wait_until
from tests.support.orders import place_order

BATCH_SIZE = MAX_QUEUED_FRAMES // 5
PADDING = "x" * 7000


@pytest.fixture
def stalled_socket(server, owner):
    """A socket of `owner` that stops reading after one frame, until the test receives from it."""
    url = server.http.base_url
    with closing(socket()) as tcp_socket:
        tcp_socket.setsockopt(SOL_SOCKET, SO_RCVBUF, 64 * 1024)
        tcp_socket.connect((url.host, url.port))
        options = {"sock": tcp_socket, "max_queue": 1, "compression": None, "close_timeout": 0}
        with connect(f"ws://{url.host}/ws?token={owner.token}", **options) as connection:
            yield FrameSocket(connection)


@pytest.fixture
def stalled_connection(server, owner, stalled_socket):
    [connection] = server.app.state.hub.find_connections(Audience(user_id=owner.id))
    return connection


def publish_padding_until(server, owner, condition):
    audience = Audience(user_id=owner.id)

    async def publish_batch(session):
        # PostgreSQL merges the identical notifications of one transaction.
        for index in range(BATCH_SIZE):
            frame_json = json.dumps({"type": "padding", "data": [index, PADDING]})
            publish_event(session, FrameEvent(audience=audience, frame_json=frame_json))

    def deliver_batch():
        server.run_transaction(publish_batch)
        assert len(server.drain_frames(reading_socket, owner)) == BATCH_SIZE
        return condition()

    with owner.open_socket() as reading_socket:
        wait_until(deliver_batch, timeout=60)


def test_stalled_client_delays_no_other(server, owner, customer, stalled_connection):
    publish_padding_until(server, owner, lambda: stalled_connection.send_queue.qsize() > BATCH_SIZE)

    with owner.open_socket() as reading_socket:
        order = place_order(customer, owner)

        assert reading_socket.receive_frame("order.new")["id"] == order["id"]
    assert stalled_connection.send_queue.qsize() > BATCH_SIZE


def test_stalled_client_is_closed_when_its_queue_is_full(
    server, owner, stalled_socket, stalled_connection
):
    publish_padding_until(server, owner, stalled_connection.close_code.done)

    with pytest.raises(ConnectionClosed, match="1013"):
        stalled_socket.receive_frame("order.new")
