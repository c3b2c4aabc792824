import asyncio
from datetime import timedelta
from threading import Event
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed, InvalidStatus

from jaras.core.errors import ServiceUnavailableError
from tests.support.callers import STORE_DETAILS
from tests.support.chat import send_message_frame
from tests.support.client import ApiClient
from tests.support.concurrency import wait_until


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.receive_frame("pong")
    return closure.value.rcvd.code


def test_invalid_token_fails_the_handshake(server):
    with pytest.raises(InvalidStatus, match="403"), ApiClient(server.http, "invalid").open_socket():
        pass


def test_ping_is_answered_with_server_time(owner):
    with owner.open_socket() as socket:
        socket.send_frame("ping")

        assert socket.receive_frame("pong")["serverTime"].startswith("2027-01-11T09:0")


def test_malformed_frame_is_answered_with_error(owner):
    with owner.open_socket() as socket:
        socket.connection.send("{")

        assert socket.receive_frame("error")["code"] == "invalid_input"


def test_oversized_frame_closes_the_socket(owner):
    with owner.open_socket() as socket:
        socket.send_frame("ping", padding="x" * 17_000)

        assert receive_close_code(socket) == 1009


def test_sign_out_closes_the_socket(owner):
    with owner.open_socket() as socket:
        owner.post("/auth/logout")

        assert receive_close_code(socket) == 4401


@pytest.fixture
def frequent_reauthorization(monkeypatch):
    monkeypatch.setattr("jaras.realtime.router.REAUTHORIZATION_INTERVAL_SECONDS", 0.05)


@pytest.mark.usefixtures("frequent_reauthorization")
@pytest.mark.parametrize("caller_name", ["owner", "customer"])
def test_expired_token_closes_the_socket(request, clock, caller_name):
    with request.getfixturevalue(caller_name).open_socket() as socket:
        clock.shift(timedelta(days=31))

        assert receive_close_code(socket) == 4401


@pytest.mark.usefixtures("frequent_reauthorization")
def test_open_socket_extends_its_session(server, owner, clock, initial_time):
    query = "SELECT id FROM user_sessions WHERE expires_at > :expiry"

    with owner.open_socket():
        clock.shift(timedelta(days=29))

        assert wait_until(
            lambda: server.execute_sql(query, expiry=initial_time + timedelta(days=58))
        )


def test_new_membership_is_announced(owner):
    with owner.open_socket() as socket:
        owner.post("/stores", **STORE_DETAILS)

        assert socket.receive_frame("membership.updated") == {"userId": owner.id}


def test_lost_listener_closes_sockets(server, owner):
    with owner.open_socket() as socket:
        server.execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
        close_code = receive_close_code(socket)
    wait_until(lambda: server.app.state.hub.is_listening)

    assert close_code == 1013


def test_socket_closes_when_a_failed_rollback_masks_cancellation(owner, monkeypatch):
    send_started = Event()

    async def fail_on_cancellation(*_arguments):
        try:
            send_started.set()
            await asyncio.Future()
        finally:
            raise ServiceUnavailableError("The rollback failed")

    monkeypatch.setattr("jaras.realtime.client_frames.load_participant", fail_on_cancellation)

    with owner.open_socket() as socket:
        send_message_frame(socket, {"id": str(uuid4())})
        wait_until(send_started.is_set)
        owner.post("/auth/logout")

        assert receive_close_code(socket) == 4401
