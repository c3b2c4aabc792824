from uuid import uuid4

import pytest

from tests.support.callers import STORE_DETAILS, create_owner, create_staff, register_user
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.team import get_membership_path, list_own_memberships
from tests.support.zones import ZONE_DETAILS

BODIES_BY_COLLECTION = {
    "products": {"name": "Tea", "price": "5.00"},
    "zones": ZONE_DETAILS,
    "invites": {"permissions": ["orders"]},
    "special-hours": {
        "name": "Eid",
        "startDate": "2027-03-09",
        "endDate": "2027-03-11",
        "closedAllDay": True,
    },
}


def create_resource(owner, collection, request_id):
    body = BODIES_BY_COLLECTION[collection]
    return read_json(owner.post(f"{owner.store_path}/{collection}", requestId=request_id, **body))


@pytest.mark.parametrize("collection", BODIES_BY_COLLECTION)
def test_concurrent_retries_create_one_resource(owner, collection):
    request_id = str(uuid4())

    first, second = run_concurrently(*[lambda: create_resource(owner, collection, request_id)] * 2)

    assert first == second
    assert read_json(owner.get(f"{owner.store_path}/{collection}"))["items"] == [first]


@pytest.mark.parametrize("collection", BODIES_BY_COLLECTION)
def test_request_id_is_scoped_to_the_store(server, owner, collection):
    request_id = str(uuid4())
    create_resource(create_owner(server), collection, request_id)

    assert create_resource(owner, collection, request_id)["storeId"] == owner.store_id


def test_concurrent_retries_create_one_store(server):
    user, body = register_user(server), STORE_DETAILS | {"requestId": str(uuid4())}

    first, second = run_concurrently(*[lambda: read_json(user.post("/stores", **body))] * 2)

    assert first == second
    assert len(list_own_memberships(user)) == 1


def test_retry_does_not_return_a_transferred_store(server):
    user, body = register_user(server), STORE_DETAILS | {"requestId": str(uuid4())}
    user.store_id = read_json(user.post("/stores", **body))["id"]
    successor = create_staff(server, user, ["orders"])
    user.post(f"{get_membership_path(successor)}/transfer-ownership").raise_for_status()

    assert read_error(user.post("/stores", **body)) == (404, "not_found")
