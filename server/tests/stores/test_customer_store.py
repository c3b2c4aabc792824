from uuid import uuid4

from tests.support.client import read_error, read_json
from tests.support.hours import format_timestamp, parse_local_time, set_weekly_hours
from tests.support.orders import post_order


def test_customer_reads_the_hours_and_availability(owner, customer):
    hours = set_weekly_hours(owner, "18:00-02:00")

    store = read_json(customer.get(f"/customer{owner.store_path}"))

    assert store["hours"] == hours["days"]
    assert store["availability"] == {
        "isOpen": False,
        "closedReason": "outside_hours",
        "opensAt": format_timestamp("2027-01-11 18:00"),
        "closesAt": None,
        "specialHoursName": None,
    }


def test_customer_can_order_only_within_a_split_overnight_day(owner, customer, clock):
    set_weekly_hours(owner, monday="08:00-11:00 18:00-02:00")
    assert read_error(post_order(customer, owner)) == (409, "store_closed")

    clock.move_to(parse_local_time("2027-01-12 01:00"))

    assert post_order(customer, owner).status_code == 200


def test_customer_response_omits_staff_fields(owner, customer):
    staff_fields = read_json(owner.get(owner.store_path)).keys()

    customer_fields = read_json(customer.get(f"/customer{owner.store_path}")).keys()

    expected_fields = {"ownerId", "defaultPrepMinutes", "busyExtraMinutes", "autoRejectMinutes"}
    assert staff_fields - customer_fields == expected_fields


def test_archived_store_is_not_found(server, owner, customer):
    server.execute_sql("UPDATE stores SET archived_at = created_at")

    assert read_error(customer.get(f"/customer{owner.store_path}")) == (404, "not_found")


def test_unknown_store_is_not_found(customer):
    assert read_error(customer.get(f"/customer/stores/{uuid4()}")) == (404, "not_found")
