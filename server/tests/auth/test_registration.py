import pytest

from tests.support.callers import PASSWORD, register_user
from tests.support.client import read_error, read_json


def test_new_account_has_no_memberships(server):
    assert read_json(register_user(server).get("/me"))["memberships"] == []


def test_email_is_trimmed_and_lowercased(server):
    assert register_user(server, email=" Huda@Example.COM ").email == "huda@example.com"


def test_registered_email_is_refused(server):
    user = register_user(server)

    response = server.anonymous.post(
        "/auth/register", email=user.email.upper(), password=PASSWORD, displayName="Omar"
    )

    assert read_error(response) == (409, "email_taken")


@pytest.mark.parametrize("length", [7, 129])
def test_password_outside_length_limits_is_refused(server, length):
    response = server.anonymous.post(
        "/auth/register", email="huda@example.com", password="p" * length, displayName="Huda"
    )

    assert list(response.json()["details"]["fields"]) == ["password"]


def test_language_change_is_saved(server):
    user = register_user(server)

    user.patch("/me", language="ar")

    assert read_json(user.get("/me"))["user"]["language"] == "ar"
