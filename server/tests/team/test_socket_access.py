"""Team changes apply to sockets that are already open."""

import pytest

from tests.support.callers import register_user
from tests.support.orders import place_order
from tests.support.team import get_membership_path, redeem_anonymously


def drain_frame_types(server, socket, user):
    return [frame["type"] for frame in server.drain_frames(socket, user)]


def test_joining_starts_order_frames(server, owner, customer, invite):
    user = register_user(server)
    with user.open_socket() as socket:
        user.post("/auth/redeem-invite", code=invite["code"])
        order = place_order(customer, owner)

        assert socket.receive_frame("order.new")["id"] == order["id"]


def test_granted_permission_starts_order_frames(owner, staff, customer):
    owner.patch(get_membership_path(staff), permissions=[])
    with staff.open_socket() as socket:
        owner.patch(get_membership_path(staff), permissions=["orders"])
        order = place_order(customer, owner)

        assert socket.receive_frame("order.new")["id"] == order["id"]


def test_revoked_permission_stops_order_frames(server, owner, staff, customer):
    with staff.open_socket() as socket:
        owner.patch(get_membership_path(staff), permissions=["reviews"])
        place_order(customer, owner)

        assert drain_frame_types(server, socket, staff) == ["membership.updated"]


@pytest.mark.parametrize("is_leaving", [False, True])
def test_removal_stops_store_frames(server, owner, staff, customer, is_leaving):
    caller = staff if is_leaving else owner
    with staff.open_socket() as socket:
        caller.delete(get_membership_path(staff))
        place_order(customer, owner)

        assert drain_frame_types(server, socket, staff) == ["membership.updated"]


@pytest.mark.parametrize("path_template", ["{membership}/transfer-ownership", "{store}/archive"])
def test_ownership_change_is_announced_to_owner_and_staff(owner, staff, path_template):
    path = path_template.format(membership=get_membership_path(staff), store=owner.store_path)
    with owner.open_socket() as owner_socket, staff.open_socket() as staff_socket:
        owner.post(path)

        assert owner_socket.receive_frame("membership.updated") == {"userId": owner.id}
        assert staff_socket.receive_frame("membership.updated") == {"userId": staff.id}


def test_new_member_is_announced_only_to_the_owner(server, owner, staff, invite):
    with owner.open_socket() as owner_socket, staff.open_socket() as staff_socket:
        redeem_anonymously(server, invite["code"])

        assert owner_socket.receive_frame("team.updated") == {"storeId": owner.store_id}
        assert drain_frame_types(server, staff_socket, staff) == []
