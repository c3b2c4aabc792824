import pytest

from tests.support.callers import create_owner, create_staff
from tests.support.hours import create_special_hours, set_status, set_weekly_hours
from tests.support.zones import create_zone

CHANGES = {
    "update_store": lambda owner, ids: owner.patch(owner.store_path, name="Al Bait"),
    "set_status": lambda owner, ids: set_status(owner, "busy"),
    "update_hours": lambda owner, ids: set_weekly_hours(owner, "09:00-22:00"),
    "create_special_hours": lambda owner, ids: create_special_hours(owner, "2027-05-16"),
    "update_special_hours": lambda owner, ids: owner.patch(
        f"/special-hours/{ids['eid']}", name="A"
    ),
    "delete_special_hours": lambda owner, ids: owner.delete(f"/special-hours/{ids['eid']}"),
    "create_zone": lambda owner, ids: create_zone(owner),
    "update_zone": lambda owner, ids: owner.patch(f"/zones/{ids['zone']}", fee="9"),
    "delete_zone": lambda owner, ids: owner.delete(f"/zones/{ids['zone']}"),
}


@pytest.mark.parametrize("change_name", CHANGES)
def test_every_member_receives_one_frame_per_change(server, owner, change_name):
    ids = {"zone": create_zone(owner)["id"], "eid": create_special_hours(owner, "2027-03-09")["id"]}
    staff = create_staff(server, owner, ["reviews"])

    with staff.open_socket() as socket:
        server.drain_frames(socket, staff)
        CHANGES[change_name](owner, ids)
        frames = server.drain_frames(socket, staff)

    assert frames == [{"type": "store.updated", "data": {"storeId": owner.store_id}}]


def test_another_store_receives_no_frame(server, owner):
    other_owner = create_owner(server)

    with owner.open_socket() as socket:
        set_status(other_owner, "closed")

        assert server.drain_frames(socket, owner) == []
