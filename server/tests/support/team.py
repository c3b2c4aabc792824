"""Factories for invites, and look-ups of memberships."""

from uuid import uuid4

from tests.support.callers import PASSWORD
from tests.support.client import read_json


def create_invite(owner, **fields):
    return read_json(owner.post(f"{owner.store_path}/invites", **fields))


def list_invites(owner):
    return read_json(owner.get(f"{owner.store_path}/invites"))["items"]


def redeem_anonymously(server, code, **overrides):
    """Redeem `code` without a token, as a new account by default, and return the response."""
    fields = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD, "displayName": "Omar"}
    return server.anonymous.post("/auth/redeem-invite", code=code, **fields | overrides)


def list_store_memberships(owner):
    return read_json(owner.get(f"{owner.store_path}/memberships"))["items"]


def list_own_memberships(user):
    return read_json(user.get("/me"))["memberships"]


def get_membership_path(user):
    [membership] = list_own_memberships(user)
    return f"/memberships/{membership['id']}"
