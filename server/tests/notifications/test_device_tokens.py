import secrets
from datetime import timedelta
from functools import partial

import pytest

from jaras.auth.jobs import prune_auth_records
from tests.support.callers import register_user, sign_in_second_device
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.notifications import (
    drain_push_queue,
    get_push_status,
    list_alerts,
    register_device,
)


def list_tokens(server):
    return [row.token for row in server.execute_sql("SELECT token FROM device_tokens")]


def test_token_belongs_to_one_session(server, owner):
    register_device(owner)

    assert get_push_status(owner) == {"gatewayConfigured": True, "tokenRegistered": True}
    assert not get_push_status(sign_in_second_device(server, owner))["tokenRegistered"]


def test_new_token_replaces_the_sessions_previous_token(server, owner):
    register_device(owner)

    token = register_device(owner)

    assert list_tokens(server) == [token]


def test_token_moves_to_the_session_that_registers_it(server, owner):
    token = register_device(owner)
    other_user = register_user(server)

    register_device(other_user, token)

    assert not get_push_status(owner)["tokenRegistered"]
    assert get_push_status(other_user)["tokenRegistered"]


def test_concurrent_registrations_of_one_token_keep_one_row(server):
    users = [register_user(server) for _ in range(4)]

    run_concurrently(*(partial(register_device, user, "shared-token") for user in users))

    assert list_tokens(server) == ["shared-token"]


def test_concurrent_registrations_by_one_session_keep_one_row(server, owner):
    run_concurrently(*[partial(register_device, owner)] * 4)

    assert len(list_tokens(server)) == 1


def test_sign_out_deletes_the_token(server, owner):
    register_device(owner)

    read_json(owner.post("/auth/logout"))

    assert list_tokens(server) == []


def test_token_is_deleted_with_its_expired_session(server, owner, clock):
    register_device(owner)
    clock.shift(timedelta(days=31))

    server.run_job(prune_auth_records)

    assert list_tokens(server) == []


def test_token_of_the_maximum_length_is_stored(server, owner):
    token = register_device(owner, secrets.token_urlsafe(2048)[:2048])

    assert list_tokens(server) == [token]


@pytest.mark.parametrize("token", [" ", "a b", "رمز", "a\x00", pytest.param("a" * 2049, id="long")])
def test_malformed_token_is_refused(server, owner, token):
    expected = [register_device(owner)]

    response = owner.put("/device-token", token=token, platform="ios")

    assert read_error(response) == (422, "invalid_input")
    assert list_tokens(server) == expected


def test_test_alert_is_pushed_once_to_the_callers_session(server, owner):
    token = register_device(owner)
    register_device(sign_in_second_device(server, owner))

    read_json(owner.post("/me/test-alert"))
    read_json(owner.post("/me/test-alert"))

    [message] = drain_push_queue(server)
    assert (message.token, message.data, message.is_urgent) == (token, {"type": "test"}, True)
    assert list_alerts(owner) == []


def test_test_alert_requires_a_token(owner):
    assert read_error(owner.post("/me/test-alert")) == (409, "device_token_missing")
