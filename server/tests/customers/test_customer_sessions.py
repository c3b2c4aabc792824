import pytest

from jaras.customers.identity import get_first_name
from tests.support.callers import create_customer
from tests.support.client import read_error


def test_only_first_name_and_masked_phone_are_stored(server):
    create_customer(server, name="Layla Hassan", phone="٠٥٠ ١٢٣ ٤٨٢١")

    rows = server.execute_sql("SELECT first_name, phone_masked FROM customers")

    assert rows == [("Layla", "••• ••• 4821")]


@pytest.mark.parametrize(
    ("full_name", "expected"), [("عبد الله الحربي", "عبد الله"), ("Abu Bakr Saleh", "Abu Bakr")]
)
def test_compound_first_name_stays_whole(full_name, expected):
    assert get_first_name(full_name) == expected


def test_staff_token_cannot_create_customer_session(owner):
    assert read_error(owner.post("/marketplace/customer-sessions")) == (401, "unauthenticated")


def test_customer_token_cannot_call_staff_route(customer):
    assert read_error(customer.get("/me")) == (401, "unauthenticated")
