from functools import partial

import pytest

from tests.support.preparation import insert_prepared_orders


@pytest.fixture
def insert_orders(server, owner, customer):
    return partial(insert_prepared_orders, server, owner, customer)
