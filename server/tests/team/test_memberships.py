import pytest

from jaras.core.permissions import Permission
from tests.support.callers import create_owner, create_staff
from tests.support.client import read_error, read_json
from tests.support.team import get_membership_path, list_own_memberships, list_store_memberships

OWNER_REFUSAL = (409, "owner_membership_immutable")


def test_list_has_names_and_emails_in_joining_order(server, owner, staff):
    create_owner(server)

    members = [
        (item["displayName"], item["email"], item["role"]) for item in list_store_memberships(owner)
    ]

    assert members == [("Huda", owner.email, "owner"), ("Omar", staff.email, "staff")]


def test_list_continues_from_its_cursor(owner, staff):
    path = f"{owner.store_path}/memberships"
    cursor = read_json(owner.get(path, limit=1))["nextCursor"]

    page = read_json(owner.get(path, cursor=cursor))

    assert [item["userId"] for item in page["items"]] == [staff.id]


def test_statement_count_is_independent_of_member_count(server, owner):
    statement_counts = set()
    for _ in range(3):
        create_staff(server, owner, [])
        with server.record_statements() as statements:
            list_store_memberships(owner)
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1


@pytest.mark.parametrize("permissions", [["products", "finance"], []])
def test_owner_replaces_permissions(owner, staff, permissions):
    membership = read_json(owner.patch(get_membership_path(staff), permissions=permissions))

    assert membership["permissions"] == list_own_memberships(staff)[0]["permissions"] == permissions


def test_staff_cannot_change_their_own_permissions(staff):
    assert staff.patch(get_membership_path(staff), permissions=["finance"]).status_code == 403


def test_owner_permissions_cannot_change(owner):
    assert read_error(owner.patch(get_membership_path(owner), permissions=[])) == OWNER_REFUSAL


def test_owner_cannot_be_removed(owner):
    assert read_error(owner.delete(get_membership_path(owner))) == OWNER_REFUSAL


def test_removed_member_loses_the_store(owner, staff):
    read_json(owner.delete(get_membership_path(staff)))

    assert staff.get(owner.store_path).status_code == 404


def test_staff_can_leave(staff):
    read_json(staff.delete(get_membership_path(staff)))

    assert list_own_memberships(staff) == []


@pytest.mark.parametrize(
    ("method", "path_template"),
    [
        ("GET", "{store}/memberships"),
        ("GET", "{store}/invites"),
        ("POST", "{store}/invites"),
        ("POST", "{store}/archive"),
        ("POST", "/invites/{invite_id}/email"),
        ("DELETE", "/invites/{invite_id}"),
        ("PATCH", "{membership}"),
        ("DELETE", "{membership}"),
        ("POST", "{membership}/transfer-ownership"),
    ],
)
def test_team_routes_require_the_stores_owner(server, owner, staff, invite, method, path_template):
    path = path_template.format(
        store=owner.store_path, membership=get_membership_path(staff), invite_id=invite["id"]
    )
    callers = [server.anonymous, create_staff(server, owner, Permission), create_owner(server)]

    statuses = [caller.request(method, path, json={}).status_code for caller in callers]

    assert statuses == [401, 403, 404]
