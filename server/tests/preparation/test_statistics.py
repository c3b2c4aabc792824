from datetime import datetime

import pytest

from tests.support.callers import create_owner, create_staff
from tests.support.client import read_error, read_json
from tests.support.preparation import PREPARING


def parse_riyadh_time(local_time):
    return datetime.fromisoformat(f"{local_time}+03:00")


def get_stats(member):
    return read_json(member.get(f"{member.store_path}/prep-stats"))


def get_summary(member):
    return read_json(member.get(f"{member.store_path}/today-summary"))


def test_stats_without_orders_have_14_empty_days(owner):
    stats = get_stats(owner)

    assert [day["orderCount"] for day in stats["days"]] == [0] * 14
    assert (stats["days"][0]["date"], stats["days"][-1]["date"]) == ("2026-12-29", "2027-01-11")
    assert (stats["onTimeShare"], stats["slowestHours"]) == (None, [])


def test_day_compares_promised_with_actual_minutes(owner, insert_orders):
    insert_orders([10, 18, 20, 40], promised_minutes=20)

    assert get_stats(owner)["days"][-1] == {
        "date": "2027-01-11",
        "orderCount": 4,
        "averagePromisedMinutes": 20,
        "averageActualMinutes": 22,
        "onTimeShare": 0.75,
    }


def test_days_start_at_local_midnight(owner, insert_orders):
    for local_time in ["2026-12-28T23:59", "2026-12-29T00:00", "2027-01-11T00:00"]:
        insert_orders([10], accepted_at=parse_riyadh_time(local_time))

    stats = get_stats(owner)

    assert [day["orderCount"] for day in stats["days"]] == [1, *[0] * 12, 1]
    assert stats["orderCount"] == 2


def test_on_time_share_ignores_a_later_ready_by(owner, insert_orders):
    insert_orders([25], promised_minutes=15, ready_by=parse_riyadh_time("2027-01-11T11:00"))

    assert get_stats(owner)["onTimeShare"] == 0


def test_slowest_hours_are_the_top_three_in_local_time(owner, insert_orders):
    for hour, minutes in [("00", 30), ("09", 10), ("13", 40), ("20", 20)]:
        insert_orders([minutes] * 3, accepted_at=parse_riyadh_time(f"2027-01-09T{hour}:30"))

    hours = get_stats(owner)["slowestHours"]

    assert [hour["hour"] for hour in hours] == [13, 0, 20]
    assert [hour["averageActualMinutes"] for hour in hours] == [40, 30, 20]


def test_hour_with_fewer_than_three_orders_is_not_ranked(owner, insert_orders):
    insert_orders([90, 90])

    assert get_stats(owner)["slowestHours"] == []


def test_summary_covers_open_orders_and_those_completed_today(owner, insert_orders):
    insert_orders([10, 30], promised_minutes=15)
    insert_orders([0], **PREPARING)
    insert_orders([0], status="cancelled", ready_at=None)
    insert_orders([50], accepted_at=parse_riyadh_time("2027-01-10T23:00"))

    assert get_summary(owner) == {
        "date": "2027-01-11",
        "orderCount": 3,
        "completedCount": 2,
        "averagePrepMinutes": 20,
        "onTimeShare": 0.5,
        "sales": "40.00",
    }


def test_summary_excludes_orders_of_another_store(server, insert_orders):
    insert_orders([10])
    insert_orders([0], **PREPARING)

    summary = get_summary(create_owner(server))

    assert (summary["orderCount"], summary["onTimeShare"], summary["sales"]) == (0, None, "0.00")


@pytest.mark.parametrize(("permission", "expected_sales"), [("orders", None), ("finance", "20.00")])
def test_sales_require_finance(server, owner, insert_orders, permission, expected_sales):
    insert_orders([10])

    assert get_summary(create_staff(server, owner, [permission]))["sales"] == expected_sales


@pytest.mark.parametrize("permission", ["orders", "settings"])
@pytest.mark.parametrize("resource", ["prep-suggestions", "prep-stats"])
def test_orders_or_settings_permission_is_sufficient(server, owner, resource, permission):
    staff = create_staff(server, owner, [permission])

    assert staff.get(f"{owner.store_path}/{resource}").status_code == 200


@pytest.mark.parametrize("resource", ["prep-suggestions", "prep-stats", "today-summary"])
def test_unauthorized_users_are_refused(server, owner, resource):
    path = f"{owner.store_path}/{resource}"

    assert read_error(create_staff(server, owner, ["products"]).get(path)) == (403, "forbidden")
    assert read_error(create_owner(server).get(path)) == (404, "not_found")
