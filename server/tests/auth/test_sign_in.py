from datetime import timedelta
from functools import partial

from jaras.auth.rate_limits import MAX_ATTEMPTS_PER_ACCOUNT, MAX_ATTEMPTS_PER_ADDRESS
from tests.support.callers import PASSWORD
from tests.support.client import read_error
from tests.support.concurrency import run_concurrently


def sign_in(server, email, password=PASSWORD):
    return server.anonymous.post("/auth/login", email=email, password=password)


def exhaust_attempts(server, email):
    for _ in range(MAX_ATTEMPTS_PER_ACCOUNT):
        sign_in(server, email, "wrong-password")


def test_email_case_is_ignored(server, owner):
    assert sign_in(server, owner.email.upper()).status_code == 200


def test_unknown_email_fails_like_wrong_password(server, owner):
    wrong_password = sign_in(server, owner.email, "wrong-password")

    assert read_error(wrong_password) == (401, "invalid_credentials")
    assert sign_in(server, "unknown@example.com").json() == wrong_password.json()


def test_repeated_failures_limit_the_account(server, owner):
    exhaust_attempts(server, owner.email)

    response = sign_in(server, owner.email)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_repeated_failures_limit_the_client_address(server, owner):
    for index in range(MAX_ATTEMPTS_PER_ADDRESS):
        sign_in(server, f"unknown{index}@example.com")

    assert read_error(sign_in(server, owner.email)) == (429, "rate_limited")


def test_limit_ends_after_its_window(server, owner, clock):
    exhaust_attempts(server, owner.email)

    clock.shift(timedelta(minutes=15))

    assert sign_in(server, owner.email).status_code == 200


def test_successful_sign_ins_are_not_limited(server, owner):
    responses = [sign_in(server, owner.email) for _ in range(MAX_ATTEMPTS_PER_ACCOUNT + 1)]

    assert responses[-1].status_code == 200


def test_concurrent_failures_cannot_exceed_the_limit(server, owner):
    attempt = partial(sign_in, server, owner.email, "wrong-password")

    responses = run_concurrently(*[attempt] * (MAX_ATTEMPTS_PER_ACCOUNT + 5))

    assert [response.status_code for response in responses].count(429) == 5
