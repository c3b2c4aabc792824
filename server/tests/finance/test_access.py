import pytest

from tests.support.callers import create_owner, create_staff
from tests.support.client import read_error, read_json
from tests.support.finance import create_invoice, insert_sale, list_entries


@pytest.fixture
def staff_without_finance(server, owner):
    return create_staff(server, owner, ["orders", "products", "settings", "reviews"])


@pytest.fixture(params=["balance", "statement", "statement.csv", "invoices", "pdfUrl"])
def finance_path(request, server, owner):
    if request.param == "pdfUrl":
        return create_invoice(server, owner)["pdfUrl"]
    return f"{owner.store_path}/{request.param}"


def test_ledger_is_empty_without_finance(server, owner, staff_without_finance):
    insert_sale(server, owner)

    response = staff_without_finance.get(f"{owner.store_path}/ledger")

    assert read_json(response) == {"items": [], "nextCursor": None}


def test_ledger_is_readable_with_finance(server, owner):
    insert_sale(server, owner)

    assert len(list_entries(create_staff(server, owner, ["finance"]))) == 2


def test_ledger_is_hidden_from_other_store(server, owner):
    assert read_error(create_owner(server).get(f"{owner.store_path}/ledger")) == (404, "not_found")


def test_route_is_forbidden_without_finance(staff_without_finance, finance_path):
    assert read_error(staff_without_finance.get(finance_path)) == (403, "forbidden")


def test_route_is_hidden_from_other_store(server, finance_path):
    assert read_error(create_owner(server).get(finance_path)) == (404, "not_found")


def test_route_requires_token(server, finance_path):
    assert read_error(server.anonymous.get(finance_path)) == (401, "unauthenticated")
