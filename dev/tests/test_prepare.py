import socket
from unittest.mock import AsyncMock

import asyncpg
import pytest

PASSWORD = "secret-password"


@pytest.fixture
def unreachable_url():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://huda:{PASSWORD}@127.0.0.1:{bound_socket.getsockname()[1]}/shop"


def test_unreachable_server_exits_with_the_fix(run_cli, unreachable_url):
    result = run_cli("prepare", DATABASE_URL=unreachable_url)

    assert result.exit_code == 1
    assert "service postgresql start" in result.output
    assert PASSWORD not in result.output


@pytest.mark.parametrize(
    ("error", "expected_fix"),
    [
        (asyncpg.InvalidPasswordError("authentication failed"), "--createdb --pwprompt huda"),
        (asyncpg.InsufficientPrivilegeError("permission denied"), 'ALTER ROLE "huda" CREATEDB'),
    ],
)
def test_refused_role_exits_with_the_fix(
    run_cli, unreachable_url, monkeypatch, error, expected_fix
):
    monkeypatch.setattr(asyncpg, "connect", AsyncMock(side_effect=error))

    result = run_cli("prepare", DATABASE_URL=unreachable_url)

    assert result.exit_code == 1
    assert expected_fix in result.output
    assert PASSWORD not in result.output


def test_unescaped_password_is_reported_without_printing_it(run_cli, unreachable_url):
    result = run_cli("prepare", DATABASE_URL=unreachable_url.replace(PASSWORD, f"{PASSWORD}/#"))

    assert "percent-encoded" in result.output
    assert PASSWORD not in result.output
