import asyncio
from contextlib import contextmanager

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed, InvalidStatus

from jaras.core.errors import ServiceUnavailableError
from jaras.main import create_app
from tests.support.callers import UserClient
from tests.support.client import read_error
from tests.support.concurrency import wait_until
from tests.support.database_proxy import ProxyMode, run_database_proxy
from tests.support.orders import place_order
from tests.support.server import run_server

TIMEOUT_SECONDS = 2
for_each_outage = pytest.mark.parametrize("outage", [ProxyMode.DISCONNECT, ProxyMode.DISCARD])


@pytest.fixture
def proxy(server, monkeypatch):
    monkeypatch.setattr("jaras.core.database.CONNECT_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    monkeypatch.setattr("jaras.realtime.listener.PROBE_INTERVAL_SECONDS", TIMEOUT_SECONDS)
    with run_database_proxy(server.context.settings.database_url) as database_proxy:
        yield database_proxy


@contextmanager
def run_proxied_worker(server, proxy):
    overrides = {"database_url": proxy.database_url, "database_timeout_seconds": TIMEOUT_SECONDS}
    with run_server(create_app(server.context.settings.model_copy(update=overrides))) as worker:
        try:
            yield worker
        finally:
            proxy.mode = ProxyMode.DISCONNECT


@pytest.fixture
def worker(server, proxy):
    """A second worker on the database of `server`. Only this one connects through the proxy."""
    with run_proxied_worker(server, proxy) as proxied_worker:
        yield proxied_worker


@pytest.fixture
def device(worker, owner):
    return UserClient(worker.http, owner.token)


@for_each_outage
def test_requests_are_unavailable_during_outage(proxy, device, outage):
    proxy.mode = outage

    # The first request uses a pooled connection, and the second opens a new one.
    errors = [read_error(device.get(path)) for path in ("/me", "/health")]

    assert errors == [(503, "service_unavailable")] * 2


@for_each_outage
def test_requests_succeed_after_outage(proxy, device, outage):
    proxy.mode = outage
    device.get("/me")

    proxy.mode = ProxyMode.FORWARD

    assert device.get("/me").status_code == 200


@for_each_outage
def test_outage_closes_sockets(proxy, device, outage):
    with device.open_socket() as socket:
        proxy.mode = outage

        with pytest.raises(ConnectionClosed, match="1013"):
            socket.receive_frame("order.new")


def test_handshake_is_refused_during_outage(proxy, device):
    proxy.mode = ProxyMode.DISCONNECT

    with pytest.raises(InvalidStatus), device.open_socket():
        pass


def test_frames_are_delivered_after_outage(proxy, worker, device, owner, customer):
    proxy.mode = ProxyMode.DISCONNECT
    wait_until(lambda: not worker.app.state.hub.is_listening)

    proxy.mode = ProxyMode.FORWARD
    wait_until(lambda: worker.app.state.hub.is_listening and device.get("/health").is_success)

    with device.open_socket() as socket:
        order = place_order(customer, owner)
        assert socket.receive_frame("order.new")["id"] == order["id"]


def test_worker_that_starts_during_outage_recovers(server, proxy):
    proxy.mode = ProxyMode.DISCONNECT

    with run_proxied_worker(server, proxy) as worker:
        proxy.mode = ProxyMode.FORWARD
        wait_until(lambda: worker.app.state.hub.is_listening)

        assert worker.anonymous.get("/health").status_code == 200


def test_connection_terminated_during_statement_is_unavailable(server):
    with pytest.raises(ServiceUnavailableError):
        server.execute_sql("SELECT pg_terminate_backend(pg_backend_pid())")


def test_connection_terminated_before_commit_is_unavailable(server):
    async def terminate_own_connection(session):
        backend_pid = await session.scalar(text("SELECT pg_backend_pid()"))
        connection = await server.context.database.open_connection()
        await connection.execute("SELECT pg_terminate_backend($1, 10000)", backend_pid)
        await connection.close()

    with pytest.raises(ServiceUnavailableError):
        server.run_transaction(terminate_own_connection)


def test_statement_cancelled_during_outage_releases_its_connection(proxy, worker):
    async def cancel_statement(context):
        async def execute_statement():
            async with context.database.open_transaction() as session:
                await session.execute(text("SELECT 1"))
                proxy.mode = ProxyMode.DISCARD
                asyncio.get_running_loop().call_later(0.05, task.cancel)
                await session.execute(text("SELECT 1"))

        task = asyncio.create_task(execute_statement())
        await asyncio.wait([task], timeout=5)

    worker.run_job(cancel_statement)

    assert worker.context.database.engine.pool.checkedout() == 0
