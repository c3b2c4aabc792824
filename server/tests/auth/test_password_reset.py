import asyncio
from datetime import timedelta
from functools import partial
from threading import Event
from types import SimpleNamespace

import pytest
from structlog.testing import capture_logs

from jaras.auth.password_reset import send_reset_code
from jaras.auth.rate_limits import MAX_ATTEMPTS_PER_ACCOUNT
from tests.support.callers import register_user
from tests.support.client import ApiClient, read_error, read_json
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.mail import receive_mail, replace_mail_sender, request_reset_code

NEW_PASSWORD = "replacement-password"
UNKNOWN_EMAIL = "unknown@example.com"
INVALID_CODE = (422, "invalid_reset_code")


def request_reset(server, email):
    return server.anonymous.post("/auth/forgot-password", email=email)


def reset_password(server, email, code, new_password=NEW_PASSWORD):
    return server.anonymous.post(
        "/auth/reset-password", email=email, code=code, newPassword=new_password
    )


@pytest.fixture
def code(server, owner):
    return request_reset_code(server, owner.email)


def test_reset_returns_a_token(server, owner, code):
    token = read_json(reset_password(server, owner.email, code))["token"]

    assert read_json(ApiClient(server.http, token).get("/me"))["user"]["id"] == owner.id


def test_reset_sets_the_password(server, owner, code):
    reset_password(server, owner.email, code)

    assert server.anonymous.post("/auth/login", email=owner.email, password=NEW_PASSWORD).is_success


def test_reset_revokes_existing_sessions(server, owner, code):
    reset_password(server, owner.email, code)

    assert owner.get("/me").status_code == 401


def test_code_accepts_arabic_digits_and_spaces(server, owner, code):
    typed_code = f" {code[:3]} {code[3:]} ".translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert reset_password(server, owner.email.upper(), typed_code).status_code == 200


def test_code_is_single_use_under_concurrency(server, owner, code):
    responses = run_concurrently(*[partial(reset_password, server, owner.email, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 422)])
def test_code_is_valid_for_15_minutes(server, owner, code, clock, minutes, expected_status):
    clock.shift(timedelta(minutes=minutes))

    assert reset_password(server, owner.email, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(server, owner, code):
    new_code = request_reset_code(server, owner.email)

    assert read_error(reset_password(server, owner.email, code)) == INVALID_CODE
    assert reset_password(server, owner.email, new_code).status_code == 200


def test_code_does_not_reset_another_account(server, code):
    other_user = register_user(server)
    request_reset_code(server, other_user.email)

    assert read_error(reset_password(server, other_user.email, code)) == INVALID_CODE


def test_refused_password_leaves_the_code_unused(server, owner, code):
    assert reset_password(server, owner.email, code, "short").status_code == 422
    assert reset_password(server, owner.email, code).status_code == 200


def test_wrong_codes_are_rate_limited(server, owner, code):
    for _ in range(MAX_ATTEMPTS_PER_ACCOUNT):
        reset_password(server, owner.email, "wrong")

    assert read_error(reset_password(server, owner.email, code)) == (429, "rate_limited")


@pytest.mark.usefixtures("code")
def test_unknown_email_fails_like_wrong_code(server, owner):
    expected = reset_password(server, owner.email, "wrong").json()

    assert reset_password(server, UNKNOWN_EMAIL, "wrong").json() == expected


def test_requests_are_rate_limited_alike_for_known_and_unknown_emails(server, owner):
    expected = [204] * MAX_ATTEMPTS_PER_ACCOUNT + [429]

    for email in (owner.email, UNKNOWN_EMAIL):
        assert [request_reset(server, email).status_code for _ in expected] == expected
    wait_until(lambda: len(server.context.mail_sender.mails) == MAX_ATTEMPTS_PER_ACCOUNT)


def test_unknown_email_is_sent_no_mail(server):
    server.run_job(lambda context: send_reset_code(context, context.mail_sender, UNKNOWN_EMAIL))

    assert server.context.mail_sender.mails == []


@pytest.mark.parametrize(("language", "expected_text"), [("en", "password"), ("ar", "كلمة المرور")])
def test_mail_is_in_the_users_language(server, language, expected_text):
    user = register_user(server, language=language)

    request_reset(server, user.email)

    mail = receive_mail(server)
    assert mail.recipient == user.email
    assert expected_text in mail.subject


def test_response_does_not_wait_for_delivery(server, owner, monkeypatch):
    response_received = Event()

    async def send_mail(mail):
        await asyncio.to_thread(response_received.wait)
        await server.context.mail_sender.send_mail(mail)

    replace_mail_sender(server, monkeypatch, SimpleNamespace(send_mail=send_mail))
    try:
        assert request_reset(server, owner.email).status_code == 204
    finally:
        response_received.set()
    assert receive_mail(server).recipient == owner.email


def test_delivery_failure_is_logged_without_the_recipient(server, owner, monkeypatch):
    async def send_mail(mail):
        raise ConnectionRefusedError(mail.recipient)

    replace_mail_sender(server, monkeypatch, SimpleNamespace(send_mail=send_mail))
    with capture_logs() as entries:
        read_json(request_reset(server, owner.email))
        wait_until(lambda: "mail_delivery_failed" in str(entries))

    assert owner.email not in str(entries)


def test_missing_mail_sender_is_reported(server, monkeypatch):
    replace_mail_sender(server, monkeypatch, None)

    assert read_error(request_reset(server, UNKNOWN_EMAIL)) == (409, "mail_not_configured")
