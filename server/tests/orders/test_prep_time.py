from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.client import read_error, read_json
from tests.support.orders import advance_order, post_prep_time


def parse_ready_by(order):
    return datetime.fromisoformat(order["readyBy"])


@pytest.mark.parametrize("delta_minutes", [10, -5])
def test_ready_by_moves_by_the_delta(owner, preparing_order, delta_minutes):
    changed = read_json(post_prep_time(owner, preparing_order, delta_minutes))

    expected = parse_ready_by(preparing_order) + timedelta(minutes=delta_minutes)
    assert parse_ready_by(changed) == expected


def test_change_keeps_the_promised_time(owner, preparing_order):
    changed = read_json(post_prep_time(owner, preparing_order, 10))

    assert changed["promisedReadyBy"] == preparing_order["readyBy"]


def test_change_is_in_the_timeline(owner, preparing_order):
    changed = read_json(post_prep_time(owner, preparing_order, 10))

    assert changed["events"][-1]["details"] == {
        "type": "prep_time_changed",
        "deltaMinutes": 10,
        "previousReadyBy": preparing_order["readyBy"],
        "readyBy": changed["readyBy"],
    }


def test_time_added_to_an_overdue_order_counts_from_now(clock, owner, preparing_order):
    clock.shift(timedelta(minutes=45))

    changed = read_json(post_prep_time(owner, preparing_order, 5))

    remaining_time = parse_ready_by(changed) - datetime.fromisoformat(changed["updatedAt"])
    assert round(remaining_time.total_seconds()) == 5 * 60


def test_ready_by_round_trips_at_millisecond_precision(owner, preparing_order):
    expected = parse_ready_by(preparing_order).isoformat(timespec="milliseconds")

    assert post_prep_time(owner, preparing_order, 5, expectedReadyBy=expected).status_code == 200


def test_stale_expected_ready_by_is_refused(owner, preparing_order):
    read_json(post_prep_time(owner, preparing_order, 5))

    assert read_error(post_prep_time(owner, preparing_order, 5)) == (409, "stale_ready_by")


def test_replay_adds_time_once(owner, preparing_order):
    request_id = str(uuid4())
    changed = read_json(post_prep_time(owner, preparing_order, 5, requestId=request_id))

    assert read_json(post_prep_time(owner, preparing_order, 5, requestId=request_id)) == changed


def test_ready_by_cannot_move_into_the_past(owner, preparing_order):
    assert read_error(post_prep_time(owner, preparing_order, -25)) == (409, "ready_by_in_past")


def test_ready_order_refuses_a_time_change(owner, order):
    ready = advance_order(owner, order, "ready")

    assert read_error(post_prep_time(owner, ready, 5)) == (409, "stale_status")


@pytest.mark.parametrize("delta_minutes", [0, 121, -121])
def test_invalid_delta_is_refused(owner, preparing_order, delta_minutes):
    assert post_prep_time(owner, preparing_order, delta_minutes).status_code == 422
