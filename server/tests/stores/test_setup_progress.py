from tests.support.callers import create_owner
from tests.support.catalog import create_product
from tests.support.client import read_json
from tests.support.hours import ALL_DAY, set_weekly_hours
from tests.support.orders import place_order
from tests.support.zones import create_zone


def get_completed_steps(owner):
    progress = read_json(owner.get(f"{owner.store_path}/setup-progress"))
    return {step for step, is_complete in progress.items() if is_complete}


def test_new_store_has_no_completed_step(server, owner, customer):
    create_zone(owner)
    place_order(customer, owner)

    assert get_completed_steps(create_owner(server)) == set()


def test_saving_the_default_hours_completes_the_hours_step(owner):
    set_weekly_hours(owner, ALL_DAY)

    assert get_completed_steps(owner) == {"hasSavedHours"}


def test_product_completes_the_product_step(owner):
    create_product(owner)

    assert get_completed_steps(owner) == {"hasProduct"}


def test_zone_completes_the_zone_step(owner):
    create_zone(owner)

    assert get_completed_steps(owner) == {"hasZone"}


def test_order_completes_the_order_step(owner, customer):
    place_order(customer, owner)

    assert "hasOrder" in get_completed_steps(owner)
