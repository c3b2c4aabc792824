import pytest

from tests.support.callers import STORE_DETAILS, create_customer, create_owner, create_staff
from tests.support.catalog import create_product
from tests.support.chat import post_read_marker, send_message
from tests.support.client import read_json
from tests.support.orders import (
    DELIVERY_FIELDS,
    advance_order,
    create_line,
    get_order,
    place_order,
    post_prep_time,
)
from tests.support.zones import create_zone

# The stages of the orders with the numbers 1 to 9.
STAGES = [
    "new",
    "new",
    "preparing",
    "preparing",
    "ready",
    "out_for_delivery",
    "delivered",
    "rejected",
    "cancelled",
]


@pytest.fixture
def orders(customer, owner):
    create_zone(owner)
    lines = [create_line(create_product(owner))]
    return [
        advance_order(owner, place_order(customer, owner, lines, **DELIVERY_FIELDS), stage)
        for stage in STAGES
    ]


def get_page(member, **query):
    return read_json(member.get(f"{member.store_path}/orders", **query))


def list_numbers(member, **query):
    """Return the order numbers of all pages."""
    page = get_page(member, **query | {"limit": 2})
    numbers = [order["number"] for order in page["items"]]
    if page["nextCursor"]:
        numbers += list_numbers(member, **query | {"cursor": page["nextCursor"]})
    return numbers


def get_counts(member):
    return read_json(member.get(f"{member.store_path}/order-counts"))


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ({"tab": "new"}, [1, 2]),
        ({"tab": "preparing"}, [3, 4]),
        ({"tab": "ready"}, [5, 6]),
        ({"tab": "open"}, [1, 2, 3, 4, 5, 6]),
        ({"tab": "closed"}, [9, 8, 7]),
        ({"tab": "closed", "outcome": "completed"}, [7]),
        ({"tab": "closed", "outcome": "cancelled"}, [9]),
        ({"search": "LAY"}, [9, 8, 7, 6, 5, 4, 3, 2, 1]),
    ],
)
def test_list_filters_sorts_and_paginates(owner, orders, query, expected_numbers):
    assert list_numbers(owner, **query) == expected_numbers


def test_preparing_is_resorted_after_a_time_change(owner, orders):
    read_json(post_prep_time(owner, orders[2], 10))

    assert list_numbers(owner, tab="preparing") == [4, 3]


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [
        ("#2", [2]),
        (" ٢ ", [2]),
        ("\u200f۲#", [2]),
        ("احمد", [2]),
        ("%", []),
        ("9" * 30, []),
        (" ", [2, 1]),
    ],
)
def test_search_matches_number_or_name(server, owner, order, search, expected_numbers):
    place_order(create_customer(server, name="أَحمد علي"), owner)

    assert list_numbers(owner, search=search) == expected_numbers


def test_other_stores_orders_are_not_listed_or_counted(server, orders):
    other_owner = create_owner(server)

    assert list_numbers(other_owner) == []
    assert set(get_counts(other_owner).values()) == {0}


def test_counts_match_the_tabs(owner, orders):
    assert get_counts(owner) == {"new": 2, "preparing": 2, "ready": 2, "closed": 3}


def test_closed_count_resets_at_local_midnight(clock, owner, orders):
    clock.move_to("2027-01-11T21:00:00+00:00")

    assert get_counts(owner)["closed"] == 0


def test_list_item_is_the_detail_without_events(owner, order):
    [item] = get_page(owner, tab="open")["items"]

    assert item | {"events": []} == get_order(owner, order)


def test_only_new_orders_have_a_suggestion(owner, orders):
    items = get_page(owner, tab="open")["items"]

    assert [item["suggestedPrepMinutes"] for item in items] == [20, 20, None, None, None, None]
    assert items[0]["prepSuggestion"]["preparingCount"] == 2


def test_unread_count_includes_only_unread_customer_messages(customer, owner, order):
    first_message = send_message(customer, order)
    send_message(owner, order)
    send_message(customer, order)
    read_json(post_read_marker(owner, order, first_message))

    assert get_order(owner, order)["unreadMessageCount"] == 1


def test_statement_count_does_not_depend_on_row_count(server, owner, orders):
    with server.record_statements() as single_row_statements:
        get_page(owner, tab="open", limit=1)
    with server.record_statements() as multiple_row_statements:
        get_page(owner, tab="open")

    assert len(multiple_row_statements) == len(single_row_statements)


def test_unanswered_orders_span_the_users_stores(customer, owner, orders):
    owner.store_id = read_json(owner.post("/stores", **STORE_DETAILS | {"name": "Branch"}))["id"]
    place_order(customer, owner)

    items = read_json(owner.get("/me/unanswered-orders"))["items"]

    expected = [("Bayt Al Shawarma", 1), ("Bayt Al Shawarma", 2), ("Branch", 1)]
    assert [(item["storeName"], item["number"]) for item in items] == expected


def test_unanswered_orders_require_the_orders_permission(server, owner, order):
    staff = create_staff(server, owner, ["products"])

    assert read_json(staff.get("/me/unanswered-orders"))["items"] == []
