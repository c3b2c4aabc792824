from datetime import datetime, timedelta

import pytest

from tests.support.catalog import create_product, get_product, patch_product, set_availability
from tests.support.client import read_json


def get_switch_state(product):
    return product["available"], product["unavailableUntil"]


@pytest.fixture
def product_off_today(owner):
    return set_availability(owner, create_product(owner), available=False, restOfToday=True)


def test_rest_of_today_ends_at_local_midnight_for_a_store_that_never_closes(product_off_today):
    assert get_switch_state(product_off_today) == (False, "2027-01-11T21:00:00Z")


def test_rest_of_today_ends_at_the_next_opening_for_an_overnight_store(owner):
    intervals = [{"opens": "11:00", "closes": "02:00", "overnight": True}]
    days = [{"weekday": day, "closedAllDay": False, "intervals": intervals} for day in range(7)]
    read_json(owner.put(f"{owner.store_path}/hours", days=days))

    product = set_availability(owner, create_product(owner), available=False, restOfToday=True)

    assert get_switch_state(product) == (False, "2027-01-12T08:00:00Z")


def test_product_becomes_available_at_unavailable_until(owner, clock, product_off_today):
    clock.move_to(datetime.fromisoformat(product_off_today["unavailableUntil"]))

    assert get_switch_state(get_product(owner, product_off_today)) == (True, None)


def test_product_stays_off_without_rest_of_today(owner, clock, product_off_today):
    set_availability(owner, product_off_today, available=False)
    clock.shift(timedelta(days=7))

    assert get_switch_state(get_product(owner, product_off_today)) == (False, None)


def test_product_can_be_switched_back_early(owner, product_off_today):
    product = set_availability(owner, product_off_today, available=True)

    assert get_switch_state(product) == (True, None)


def test_update_switches_off_a_product_whose_deadline_has_passed(owner, clock, product_off_today):
    clock.shift(timedelta(days=1))

    product = read_json(patch_product(owner, product_off_today, available=False))

    assert get_switch_state(product) == (False, None)


def test_update_of_another_field_keeps_the_deadline(owner, product_off_today):
    product = read_json(patch_product(owner, product_off_today, description="Spicy"))

    assert get_switch_state(product) == get_switch_state(product_off_today)


def test_unchanged_switch_keeps_its_end_time(owner, product_off_today):
    product = read_json(owner.patch(f"/products/{product_off_today['id']}", **product_off_today))

    assert get_switch_state(product) == get_switch_state(product_off_today)
