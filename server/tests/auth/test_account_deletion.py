import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.callers import (
    PASSWORD,
    STORE_DETAILS,
    create_staff,
    register_user,
    sign_in_second_device,
)
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.orders import advance_order, place_order
from tests.support.team import (
    create_invite,
    get_membership_path,
    list_own_memberships,
    list_store_memberships,
)


def delete_account(user, password=PASSWORD):
    return user.post("/auth/delete-account", password=password)


@pytest.fixture
def staff(server, owner):
    return create_staff(server, owner, ["orders"])


def test_deletion_anonymizes_the_user(server, staff):
    read_json(delete_account(staff))

    rows = server.execute_sql(
        "SELECT email, password_hash, display_name FROM users WHERE id = :id", id=staff.id
    )
    assert rows == [(None, None, "")]


def test_deletion_revokes_every_session(server, staff):
    second_device = sign_in_second_device(server, staff)

    delete_account(staff)

    assert [device.get("/me").status_code for device in (staff, second_device)] == [401, 401]


def test_deletion_closes_open_sockets(staff):
    with staff.open_socket() as socket:
        delete_account(staff)

        with pytest.raises(ConnectionClosed, match="4401"):
            socket.receive_frame("pong")


def test_deletion_removes_memberships(owner, staff):
    delete_account(staff)

    assert [item["userId"] for item in list_store_memberships(owner)] == [owner.id]


def test_deletion_keeps_order_history(owner, staff, customer):
    order = advance_order(staff, place_order(customer, owner), "preparing")

    read_json(delete_account(staff))

    assert len(read_json(owner.get(f"/orders/{order['id']}"))["events"]) == 1


def test_deleted_email_can_register_again(server, staff):
    delete_account(staff)

    assert register_user(server, email=staff.email).id != staff.id


def test_wrong_password_keeps_the_account(staff):
    assert read_error(delete_account(staff, "wrong-password")) == (422, "wrong_password")
    assert len(list_own_memberships(staff)) == 1


def test_owner_is_refused_with_only_the_owned_stores(staff):
    store = read_json(staff.post("/stores", **STORE_DETAILS | {"name": "Qahwa"}))

    response = delete_account(staff)

    assert read_error(response) == (409, "account_owns_stores")
    assert response.json()["details"] == {"stores": [{"id": store["id"], "name": "Qahwa"}]}
    assert len(list_own_memberships(staff)) == 2


def test_owner_can_delete_after_archiving(owner):
    owner.post(f"{owner.store_path}/archive")

    assert delete_account(owner).status_code == 204


def test_owner_can_delete_after_transfer(owner, staff):
    owner.post(f"{get_membership_path(staff)}/transfer-ownership")

    assert delete_account(owner).status_code == 204


def test_deletion_and_transfer_to_that_user_exclude_each_other(owner, staff):
    transfer_path = f"{get_membership_path(staff)}/transfer-ownership"

    responses = run_concurrently(lambda: delete_account(staff), lambda: owner.post(transfer_path))

    assert [response.status_code for response in responses] in ([204, 404], [409, 200])


def test_concurrent_redemption_leaves_no_deleted_member(server, owner):
    user, code = register_user(server), create_invite(owner)["code"]

    run_concurrently(
        lambda: delete_account(user), lambda: user.post("/auth/redeem-invite", code=code)
    )

    assert len(list_store_memberships(owner)) == 1
