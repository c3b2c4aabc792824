import pytest

from tests.support.orders import place_order


@pytest.fixture
def order(owner, customer):
    return place_order(customer, owner)
