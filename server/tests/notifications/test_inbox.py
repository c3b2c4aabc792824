from datetime import timedelta

from jaras.notifications.jobs import prune_notifications
from tests.support.callers import create_owner, create_staff, sign_in_second_device
from tests.support.client import read_error, read_json
from tests.support.notifications import (
    get_unread_count,
    list_alerts,
)
from tests.support.orders import place_order
from tests.support.team import get_membership_path


def test_pages_are_newest_first(owner, customer):
    order_ids = [place_order(customer, owner)["id"] for _ in range(3)]
    path = f"{owner.store_path}/notifications"

    first_page = read_json(owner.get(path, limit=2))
    last_page = read_json(owner.get(path, limit=2, cursor=first_page["nextCursor"]))

    assert [alert["refId"] for alert in first_page["items"] + last_page["items"]] == order_ids[::-1]
    assert last_page["nextCursor"] is None


def test_existing_alerts_follow_a_language_change(owner, customer):
    place_order(customer, owner)

    read_json(owner.patch("/me", language="ar"))

    assert list_alerts(owner)[0]["title"] == "طلب جديد رقم 1"


def test_withdrawn_permission_hides_its_alerts(server, owner, customer):
    staff = create_staff(server, owner, ["orders"])
    place_order(customer, owner)
    [alert] = list_alerts(staff)

    read_json(owner.patch(get_membership_path(staff), permissions=["products"]))

    assert (list_alerts(staff), get_unread_count(staff)) == ([], 0)
    assert read_error(staff.post(f"/notifications/{alert['id']}/read")) == (403, "forbidden")


def test_marking_one_alert_leaves_the_others_unread(owner, customer):
    place_order(customer, owner)
    place_order(customer, owner)

    read_json(owner.post(f"/notifications/{list_alerts(owner)[0]['id']}/read"))

    assert [alert["readAt"] is None for alert in list_alerts(owner)] == [False, True]
    assert get_unread_count(owner) == 1


def test_marking_an_alert_again_keeps_its_read_time(owner, customer):
    place_order(customer, owner)
    path = f"/notifications/{list_alerts(owner)[0]['id']}/read"
    read_json(owner.post(path))
    expected = list_alerts(owner)

    read_json(owner.post(path))

    assert list_alerts(owner) == expected


def test_marking_all_affects_only_the_caller(server, owner, customer):
    staff = create_staff(server, owner, ["orders"])
    place_order(customer, owner)
    place_order(customer, owner)

    read_json(owner.post(f"{owner.store_path}/notifications/read"))

    assert (get_unread_count(owner), get_unread_count(staff)) == (0, 2)


def test_read_state_reaches_the_users_other_device(server, owner, customer):
    place_order(customer, owner)

    with sign_in_second_device(server, owner).open_socket() as socket:
        read_json(owner.post(f"{owner.store_path}/notifications/read"))

        assert socket.receive_frame("notification.read") == {"storeId": owner.store_id}


def test_another_members_alert_is_not_found(server, owner, customer):
    staff = create_staff(server, owner, ["orders"])
    place_order(customer, owner)

    response = staff.post(f"/notifications/{list_alerts(owner)[0]['id']}/read")

    assert read_error(response) == (404, "not_found")
    assert get_unread_count(owner) == 1


def test_another_stores_list_is_not_found(server, owner):
    response = create_owner(server).get(f"{owner.store_path}/notifications")

    assert read_error(response) == (404, "not_found")


def test_pruning_deletes_only_alerts_older_than_90_days(server, owner, customer, clock):
    place_order(customer, owner)
    clock.shift(timedelta(days=2))
    recent_order = place_order(customer, owner)
    clock.shift(timedelta(days=89))

    server.run_job(prune_notifications)

    alerts = list_alerts(sign_in_second_device(server, owner))
    assert [alert["refId"] for alert in alerts] == [recent_order["id"]]
