import pytest

from tests.support.callers import create_staff
from tests.support.team import create_invite


@pytest.fixture
def staff(server, owner):
    return create_staff(server, owner, ["orders"], displayName="Omar")


@pytest.fixture
def invite(owner):
    return create_invite(owner)
