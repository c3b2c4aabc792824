import json

import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.callers import register_user
from tests.support.client import read_json
from tests.support.concurrency import wait_until
from tests.support.process import run_server_process

# Docker's default delay between SIGTERM and SIGKILL.
EXIT_TIMEOUT_SECONDS = 10


@pytest.fixture
def worker(server, tmp_path):
    with run_server_process(server.context.settings.database_url, tmp_path) as server_process:
        yield server_process


def test_sigterm_closes_sockets_and_exits_without_errors(worker):
    with register_user(worker).open_socket() as socket:
        worker.process.terminate()

        with pytest.raises(ConnectionClosed, match="1012"):
            socket.receive_frame("order.new")
    worker.process.wait(EXIT_TIMEOUT_SECONDS)

    entries = worker.read_log_entries()
    assert "Application shutdown complete." in [entry["event"] for entry in entries]
    assert [entry for entry in entries if entry["level"] == "error"] == []


def test_sigterm_lets_request_in_progress_finish(worker):
    user = register_user(worker)

    def stream_body():
        # Once a later request is answered, the worker has read the headers of this one.
        read_json(user.get("/health"))
        worker.process.terminate()
        wait_until(lambda: "Waiting for connections to close" in worker.log_path.read_text())
        yield json.dumps({"displayName": "Noor"}).encode()

    headers = {"Content-Type": "application/json"}
    response = user.request("PATCH", "/me", headers, content=stream_body())

    assert response.status_code == 200
