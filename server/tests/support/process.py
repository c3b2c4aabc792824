"""The server in a uvicorn process of its own, for tests of its real output and of signals."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx

from tests.support.client import ApiClient, read_json

MARKETPLACE_API_KEY = "process-marketplace-key-0123456789"


class ServerProcess:
    def __init__(self, process, http, log_path):
        self.process = process
        self.http = http
        self.log_path = log_path
        self.anonymous = ApiClient(http)
        self.marketplace = ApiClient(http, MARKETPLACE_API_KEY)

    def read_log_entries(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]


@contextmanager
def run_server_process(database_url, directory, **extra_settings):
    environment = os.environ | {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "s" * 32,
        "MARKETPLACE_API_KEY": MARKETPLACE_API_KEY,
        "MEDIA_DIRECTORY": str(directory),
        "SMTP_URL": "",
        "PUSH_GATEWAY_URL": "",
        **extra_settings,
    }
    log_path = directory / "server.log"
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        command = [sys.executable, "-m", "uvicorn", "jaras.main:create_app", "--factory"]
        process = subprocess.Popen(
            [*command, f"--fd={listener.fileno()}"],
            env=environment,
            stdout=log,
            stderr=log,
            pass_fds=[listener.fileno()],
        )
    with process, httpx.Client(base_url=base_url, timeout=120, trust_env=False) as http:
        try:
            # The request waits in the socket's backlog until the server has started.
            read_json(http.get("/health"))
            yield ServerProcess(process, http, log_path)
        finally:
            process.kill()
