import socket
import subprocess
import sys
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from jaras.core.settings import Settings, load_settings
from jaras_dev.__main__ import cli
from jaras_dev.demo import DEMO_PASSWORD, OWNER_EMAIL
from jaras_dev.server import create_scratch_settings
from jaras_dev.simulator.client import open_api_client


@pytest.fixture(scope="session")
def api_url():
    """The address of a seeded `serve-scratch` process."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    url = f"http://127.0.0.1:{port}"
    command = [sys.executable, "-m", "jaras_dev", "serve-scratch", f"--port={port}", "--seed"]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        try:
            assert any(url in line for line in process.stdout), "serve-scratch exited at start-up"
            yield url
        finally:
            process.terminate()
    assert process.returncode == 0


@pytest.fixture(scope="session")
def client(api_url):
    with open_api_client(api_url) as anonymous_client:
        yield anonymous_client


@pytest.fixture(scope="session")
def owner(client):
    return client.sign_in_member(OWNER_EMAIL, DEMO_PASSWORD)


@pytest.fixture(scope="session")
def create_settings():
    return lambda: create_scratch_settings(load_settings(Settings), f"jaras_test_{uuid4().hex}")


@pytest.fixture
def run_cli():
    return lambda *arguments, **environment: CliRunner().invoke(
        cli, arguments, env=environment, catch_exceptions=False
    )
