import pytest

from tests.support.reviews import create_review


@pytest.fixture
def review(owner, customer):
    return create_review(customer, owner)
