from functools import partial
from uuid import uuid4

from jaras.core.permissions import Permission
from tests.support.callers import create_owner, create_staff, register_user
from tests.support.catalog import create_product
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.orders import complete_order, place_order
from tests.support.team import (
    create_invite,
    get_membership_path,
    list_invites,
    list_own_memberships,
    list_store_memberships,
    redeem_anonymously,
)


def get_transfer_path(successor):
    return f"{get_membership_path(successor)}/transfer-ownership"


def archive_store(owner):
    return owner.post(f"{owner.store_path}/archive")


def test_transfer_swaps_roles_and_grants_every_permission(owner, staff):
    read_json(owner.post(get_transfer_path(staff)))

    members = [(item["role"], item["permissions"]) for item in list_store_memberships(staff)]
    assert members == [("staff", list(Permission)), ("owner", list(Permission))]
    assert read_json(staff.get(staff.store_path))["ownerId"] == staff.id


def test_transfer_to_the_owner_is_refused(owner):
    assert read_error(owner.post(get_transfer_path(owner))) == (409, "owner_membership_immutable")


def test_concurrent_transfers_leave_one_owner(server, owner):
    paths = [get_transfer_path(create_staff(server, owner, [])) for _ in range(3)]

    responses = run_concurrently(*[partial(owner.post, path) for path in paths])

    assert sorted(response.status_code for response in responses) == [200, 403, 403]
    owner_ids = server.execute_sql("SELECT user_id FROM memberships WHERE role = 'owner'")
    assert owner_ids == server.execute_sql("SELECT owner_id FROM stores")


def test_leaving_and_transfer_to_that_member_exclude_each_other(owner, staff):
    responses = run_concurrently(
        partial(staff.delete, get_membership_path(staff)),
        partial(owner.post, get_transfer_path(staff)),
    )

    assert [response.status_code for response in responses] in ([204, 404], [409, 200])


def test_archive_removes_every_membership(owner, staff):
    read_json(archive_store(owner))

    assert list_own_memberships(owner) == list_own_memberships(staff) == []


def test_archive_revokes_invites(server, owner, invite):
    archive_store(owner)

    assert read_error(redeem_anonymously(server, invite["code"])) == (422, "invalid_invite")


def test_open_order_blocks_archiving(owner, customer):
    place_order(customer, owner)

    response = archive_store(owner)

    assert read_error(response) == (409, "store_has_open_orders")
    assert response.json()["details"] == {"openOrderCount": 1}
    assert len(list_own_memberships(owner)) == 1


def test_archive_keeps_orders_and_ledger(server, owner, customer):
    order = complete_order(owner, place_order(customer, owner))

    read_json(archive_store(owner))

    assert customer.get(f"/customer/orders/{order['id']}").status_code == 200
    assert server.execute_sql("SELECT count(*) FROM ledger_entries") == [(2,)]


def test_archiving_and_order_placement_exclude_each_other(server, customer):
    for _ in range(5):
        owner = create_owner(server)
        submit_order = partial(
            customer.post,
            f"/customer{owner.store_path}/orders",
            requestId=str(uuid4()),
            fulfilment="pickup",
            items=[{"productId": create_product(owner)["id"], "qty": 1}],
        )

        responses = run_concurrently(partial(archive_store, owner), submit_order)

        assert [response.status_code for response in responses] in ([204, 404], [409, 200])


def test_concurrent_requests_leave_no_access_to_an_archived_store(server, owner, invite):
    run_concurrently(
        partial(archive_store, owner),
        partial(register_user(server).post, "/auth/redeem-invite", code=invite["code"]),
        partial(owner.post, f"{owner.store_path}/invites"),
    )

    assert server.execute_sql("SELECT id FROM memberships UNION SELECT id FROM invites") == []


def test_transfer_revokes_pending_invites(owner, staff):
    create_invite(owner, permissions=["finance"])

    read_json(owner.post(get_transfer_path(staff)))

    assert list_invites(staff) == []
