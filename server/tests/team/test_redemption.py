from datetime import timedelta
from functools import partial

import pytest

from jaras.auth.rate_limits import MAX_ATTEMPTS_PER_ACCOUNT, MAX_ATTEMPTS_PER_ADDRESS
from tests.support.callers import UserClient, create_owner, register_user
from tests.support.client import ApiClient, read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.team import create_invite, list_invites, list_own_memberships, redeem_anonymously


def redeem_with_token(caller, code):
    return caller.post("/auth/redeem-invite", code=code)


def test_new_account_joins_with_the_invites_permissions(server, owner):
    invite = create_invite(owner, permissions=["finance"])

    result = read_json(redeem_anonymously(server, invite["code"]))

    [membership] = list_own_memberships(ApiClient(server.http, result["token"]))
    assert result["storeId"] == membership["storeId"] == owner.store_id
    assert (membership["role"], membership["permissions"]) == ("staff", ["finance"])


def test_new_account_keeps_its_name_and_language(server, invite):
    token = read_json(redeem_anonymously(server, invite["code"], language="ar"))["token"]

    user = read_json(ApiClient(server.http, token).get("/me"))["user"]
    assert (user["displayName"], user["language"]) == ("Omar", "ar")


@pytest.mark.parametrize("display_name", [None, "Another name"])
def test_existing_account_joins_by_password(server, invite, display_name):
    user = register_user(server)

    response = redeem_anonymously(
        server, invite["code"], email=user.email, displayName=display_name
    )

    assert UserClient(server.http, read_json(response)["token"]).id == user.id
    assert len(list_own_memberships(user)) == 1


def test_signed_in_user_joins_a_second_store_with_the_same_token(server, owner, invite):
    user = create_owner(server)

    result = read_json(redeem_with_token(user, invite["code"]))

    assert result == {"token": user.token, "storeId": owner.store_id}
    assert [item["role"] for item in list_own_memberships(user)] == ["owner", "staff"]


def test_customer_token_is_refused(customer, invite):
    assert read_error(redeem_with_token(customer, invite["code"])) == (401, "unauthenticated")


@pytest.mark.parametrize(
    "typed_code", ["abc234", " ABC 234\n", "abc-234", "ABC٢٣٤", "\u200fabc\u00a0۲۳۴"]
)
def test_code_is_accepted_as_typed(server, owner, typed_code, monkeypatch):
    monkeypatch.setattr("jaras.team.invites.generate_code", lambda: "ABC234")
    create_invite(owner)

    assert redeem_anonymously(server, typed_code).status_code == 200


@pytest.mark.parametrize("code", ["", "-", "AB\x00234", "A" * 33, "رمز", 123456])
def test_malformed_code_is_refused(server, code):
    assert redeem_anonymously(server, code).status_code == 422


@pytest.mark.parametrize(("hours", "expected_status"), [(7 * 24 - 1, 200), (7 * 24, 422)])
def test_invite_is_valid_for_7_days(server, invite, clock, hours, expected_status):
    clock.shift(timedelta(hours=hours))

    assert redeem_anonymously(server, invite["code"]).status_code == expected_status


def test_concurrent_redemptions_create_one_account(server, invite):
    responses = run_concurrently(*[partial(redeem_anonymously, server, invite["code"])] * 6)

    assert sorted(map(read_error, responses)) == [(200, None)] + [(409, "invite_used")] * 5
    assert server.execute_sql("SELECT count(*) FROM users") == [(2,)]


def test_concurrent_signed_in_users_get_one_membership(server, invite):
    attempts = [partial(redeem_with_token, register_user(server), invite["code"]) for _ in range(4)]

    responses = run_concurrently(*attempts)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"), [("email", None), ("password", None), ("password", "short")]
)
def test_invalid_account_field_leaves_the_invite_unused(server, owner, invite, field, value):
    response = redeem_anonymously(server, invite["code"], **{field: value})

    assert list(response.json()["details"]["fields"]) == [field]
    assert list_invites(owner) == [invite]


def test_wrong_password_leaves_the_invite_unused(server, owner, invite):
    email = register_user(server).email

    response = redeem_anonymously(server, invite["code"], email=email, password="wrong-password")

    assert read_error(response) == (401, "invalid_credentials")
    assert list_invites(owner) == [invite]


def test_existing_member_leaves_the_invite_unused(owner, invite):
    assert read_error(redeem_with_token(owner, invite["code"])) == (409, "already_member")
    assert list_invites(owner) == [invite]


def test_unknown_email_without_name_fails_like_wrong_password(server, invite):
    response = redeem_anonymously(server, invite["code"], displayName=None)

    assert read_error(response) == (401, "invalid_credentials")


def test_unknown_code_reveals_nothing_about_the_account(server, owner):
    response = redeem_anonymously(server, "000000", email=owner.email, password="wrong-password")

    assert response.json() == redeem_anonymously(server, "000000").json()


def test_wrong_codes_limit_the_account(server, invite):
    user = register_user(server)
    for _ in range(MAX_ATTEMPTS_PER_ACCOUNT):
        redeem_with_token(user, "000000")

    assert read_error(redeem_with_token(user, invite["code"])) == (429, "rate_limited")


def test_wrong_codes_limit_the_client_address(server, invite):
    for _ in range(MAX_ATTEMPTS_PER_ADDRESS):
        redeem_anonymously(server, "000000")

    assert read_error(redeem_anonymously(server, invite["code"])) == (429, "rate_limited")


def test_sign_in_limit_applies_to_redemption(server, invite):
    email = register_user(server).email
    for _ in range(MAX_ATTEMPTS_PER_ACCOUNT):
        server.anonymous.post("/auth/login", email=email, password="wrong-password")

    assert redeem_anonymously(server, invite["code"], email=email).status_code == 429
