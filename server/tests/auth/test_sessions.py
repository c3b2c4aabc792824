from datetime import timedelta

from tests.support.callers import sign_in_second_device
from tests.support.client import ApiClient, read_error


def test_missing_token_is_refused(server):
    assert read_error(server.anonymous.get("/me")) == (401, "unauthenticated")


def test_token_with_wrong_signature_is_refused(server, owner):
    header_and_claims = owner.token.rpartition(".")[0]

    response = ApiClient(server.http, f"{header_and_claims}.{'A' * 43}").get("/me")

    assert read_error(response) == (401, "unauthenticated")


def test_sign_out_revokes_the_token(owner):
    owner.post("/auth/logout")

    assert owner.get("/me").status_code == 401


def test_sign_out_keeps_other_sessions(server, owner):
    second_device = sign_in_second_device(server, owner)

    owner.post("/auth/logout")

    assert second_device.get("/me").status_code == 200


def test_session_expires_after_30_idle_days(owner, clock):
    clock.shift(timedelta(days=30))

    assert owner.get("/me").status_code == 401


def test_use_extends_the_session(owner, clock):
    clock.shift(timedelta(days=29))
    owner.get("/me")
    clock.shift(timedelta(days=29))

    assert owner.get("/me").status_code == 200
