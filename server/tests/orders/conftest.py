import pytest

from jaras.main import create_app
from tests.support.catalog import create_product
from tests.support.orders import DELIVERY_FIELDS, advance_order, create_line, place_order
from tests.support.server import run_server
from tests.support.zones import create_zone


@pytest.fixture
def product(owner):
    return create_product(owner, name="Shawarma", price="10.00", trackStock=True, stockQty=5)


@pytest.fixture
def order(customer, owner, product):
    """A new pickup order for 2 of the 5 units of `product`."""
    return place_order(customer, owner, [create_line(product, 2)])


@pytest.fixture
def preparing_order(owner, order):
    return advance_order(owner, order, "preparing")


@pytest.fixture
def delivery_order(customer, owner, product):
    create_zone(owner, name="Olaya", fee="5.00", minOrder="0")
    return place_order(customer, owner, [create_line(product, 2)], **DELIVERY_FIELDS)


@pytest.fixture
def second_server(server):
    """Another worker on the same database."""
    context = server.context
    with run_server(
        create_app(context.settings, context.push_sender, context.mail_sender)
    ) as worker:
        yield worker
