from datetime import timedelta
from uuid import UUID

import pytest

from jaras.core.clock import get_current_time
from jaras.preparation.suggestions import get_order_size, load_prep_suggestions
from tests.support.callers import create_owner
from tests.support.client import read_json
from tests.support.preparation import PREPARING


def get_suggestion(member, size="small"):
    return read_json(member.get(f"{member.store_path}/prep-suggestions"))[size]


def test_fewer_than_five_samples_use_the_default(owner, insert_orders):
    insert_orders([40] * 4)

    assert get_suggestion(owner) == {
        "minutes": 15,
        "baseMinutes": 15,
        "loadMinutes": 0,
        "busyMinutes": 0,
        "preparingCount": 0,
        "sampleCount": 4,
        "usesHistory": False,
    }


def test_base_is_the_median_of_the_samples(owner, insert_orders):
    insert_orders([8, 20, 22, 24, 110])

    suggestion = get_suggestion(owner)

    assert (suggestion["baseMinutes"], suggestion["minutes"]) == (22, 25)
    assert suggestion["usesHistory"]


def test_seconds_over_a_multiple_of_five_add_no_step(owner, insert_orders):
    insert_orders([20.1] * 5)

    assert get_suggestion(owner)["minutes"] == 20


@pytest.mark.parametrize(
    ("item_count", "expected_size"), [(2, "small"), (3, "medium"), (5, "medium"), (6, "large")]
)
def test_order_is_a_sample_of_its_own_size_only(owner, insert_orders, item_count, expected_size):
    insert_orders([30], item_count=item_count)

    suggestions = read_json(owner.get(f"{owner.store_path}/prep-suggestions"))

    assert [size for size in suggestions if suggestions[size]["sampleCount"]] == [expected_size]
    assert get_order_size(item_count) == expected_size


def test_only_the_latest_fifty_orders_are_samples(owner, insert_orders):
    insert_orders([60] * 60, accepted_at=get_current_time() - timedelta(days=2))
    insert_orders([10] * 50)

    suggestion = get_suggestion(owner)

    assert (suggestion["sampleCount"], suggestion["baseMinutes"]) == (50, 10)


def test_orders_older_than_28_days_are_not_samples(owner, insert_orders):
    insert_orders([60], accepted_at=get_current_time() - timedelta(days=28, minutes=1))
    insert_orders([60], accepted_at=get_current_time() - timedelta(days=27, hours=23))

    assert get_suggestion(owner)["sampleCount"] == 1


def test_orders_of_another_store_have_no_effect(server, insert_orders):
    insert_orders([60] * 5)
    insert_orders([0] * 5, **PREPARING)

    assert get_suggestion(create_owner(server))["minutes"] == 15


@pytest.mark.parametrize(("order_count", "expected_minutes"), [(1, 20), (6, 25), (40, 30)])
def test_preparing_orders_add_up_to_15_minutes(owner, insert_orders, order_count, expected_minutes):
    insert_orders([0] * order_count, **PREPARING)

    suggestion = get_suggestion(owner)

    assert (suggestion["preparingCount"], suggestion["minutes"]) == (order_count, expected_minutes)


def test_busy_status_adds_minutes_until_it_ends(owner, clock):
    status_until = (get_current_time() + timedelta(minutes=30)).isoformat()
    read_json(owner.put(f"{owner.store_path}/status", status="busy", statusUntil=status_until))

    minutes_while_busy = get_suggestion(owner)["minutes"]
    clock.shift(timedelta(minutes=30))

    assert (minutes_while_busy, get_suggestion(owner)["minutes"]) == (30, 15)


def test_all_sizes_take_one_statement(server, owner):
    with server.record_statements() as statements:
        server.run_transaction(lambda session: load_prep_suggestions(session, UUID(owner.store_id)))

    assert len(statements) == 1
