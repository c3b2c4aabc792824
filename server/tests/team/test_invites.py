import re
from datetime import timedelta

import pytest

from jaras.auth.rate_limits import MAX_ATTEMPTS_PER_ACCOUNT
from tests.support.callers import create_owner
from tests.support.client import read_error, read_json
from tests.support.mail import receive_mail, replace_mail_sender
from tests.support.team import create_invite, list_invites, redeem_anonymously

RECIPIENT = "omar@example.com"


def email_invite(owner, invite, email=RECIPIENT):
    return owner.post(f"/invites/{invite['id']}/email", email=email)


def test_codes_have_six_characters_without_look_alikes(owner):
    codes = [create_invite(owner)["code"] for _ in range(20)]

    assert all(re.fullmatch("[2-9A-HJKMNP-Z]{6}", code) for code in codes)


def test_invite_has_default_permissions(invite):
    assert invite["permissions"] == ["orders", "products", "reviews"]


def test_duplicate_permissions_are_merged(owner):
    invite = create_invite(owner, permissions=["finance", "orders", "finance"])

    assert invite["permissions"] == ["orders", "finance"]


def test_colliding_code_is_regenerated(owner, invite, monkeypatch):
    codes = iter([invite["code"], "ABC234"])
    monkeypatch.setattr("jaras.team.invites.generate_code", lambda: next(codes))

    assert create_invite(owner)["code"] == "ABC234"


@pytest.mark.usefixtures("invite")
def test_pending_invites_are_limited(owner, monkeypatch):
    monkeypatch.setattr("jaras.team.invites.MAX_PENDING_INVITES", 1)

    assert read_error(owner.post(f"{owner.store_path}/invites")) == (422, "limit_exceeded")


def test_list_has_only_the_stores_pending_invites(server, owner, clock):
    create_invite(owner)
    clock.shift(timedelta(days=7))
    redeem_anonymously(server, create_invite(owner)["code"])
    create_invite(create_owner(server))
    older, newer = create_invite(owner), create_invite(owner)

    assert list_invites(owner) == [newer, older]


def test_revoked_invite_cannot_be_redeemed(server, owner, invite):
    read_json(owner.delete(f"/invites/{invite['id']}"))

    assert read_error(redeem_anonymously(server, invite["code"])) == (422, "invalid_invite")


def test_revoking_a_used_invite_reports_its_use(server, owner, invite):
    redeem_anonymously(server, invite["code"])

    assert read_error(owner.delete(f"/invites/{invite['id']}")) == (409, "invite_used")


def test_new_invite_is_emailed(server, owner):
    invite = create_invite(owner, email=" Omar@Example.com ")

    mail = receive_mail(server)
    assert mail.recipient == invite["email"] == RECIPIENT
    assert invite["code"] in mail.body.splitlines()


def test_existing_invite_is_emailed(server, owner, invite):
    read_json(email_invite(owner, invite))

    assert invite["code"] in receive_mail(server).body
    assert list_invites(owner) == [invite | {"email": RECIPIENT}]


@pytest.mark.parametrize(
    ("language", "expected_text"), [("en", "on January 18, 2027"), ("ar", "في 18 يناير 2027")]
)
def test_mail_is_in_the_owners_language(server, owner, language, expected_text):
    owner.patch("/me", language=language)

    create_invite(owner, email=RECIPIENT)

    assert expected_text in receive_mail(server).body


def test_store_name_stays_text_in_the_mail(server):
    create_invite(create_owner(server, name="{code}\r\nCafe"), email=RECIPIENT)

    assert receive_mail(server).subject == "Join {code} Cafe on Jaras"


def test_recipient_with_line_break_is_refused(owner, invite):
    response = email_invite(owner, invite, f"{RECIPIENT}\r\nBcc: other@example.com")

    assert read_error(response) == (422, "invalid_input")


def test_used_invite_is_not_emailed(server, owner, invite):
    redeem_anonymously(server, invite["code"])

    assert read_error(email_invite(owner, invite)) == (409, "invite_used")


def test_both_mail_routes_share_a_rate_limit(server, owner, invite):
    for _ in range(MAX_ATTEMPTS_PER_ACCOUNT):
        email_invite(owner, invite)
        receive_mail(server)

    creation = owner.post(f"{owner.store_path}/invites", email=RECIPIENT)

    assert read_error(creation) == read_error(email_invite(owner, invite)) == (429, "rate_limited")
    assert len(list_invites(owner)) == 1


def test_missing_mail_sender_refuses_only_emailed_invites(server, owner, monkeypatch):
    replace_mail_sender(server, monkeypatch, None)
    invite = create_invite(owner)

    creation = owner.post(f"{owner.store_path}/invites", email=RECIPIENT)

    assert read_error(creation) == (409, "mail_not_configured")
    assert read_error(email_invite(owner, invite)) == (409, "mail_not_configured")
    assert list_invites(owner) == [invite]
