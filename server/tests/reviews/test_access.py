from tests.support.callers import create_customer, create_owner, create_staff
from tests.support.client import read_error, read_json
from tests.support.reviews import post_review, put_reply


def collect_status_codes(user, review):
    store_path = f"/stores/{review['storeId']}"
    paths = [f"{store_path}/reviews", f"{store_path}/review-summary", f"/reviews/{review['id']}"]
    responses = [*map(user.get, paths), put_reply(user, review, "Sorry")]
    return {response.status_code for response in responses}


def test_reviews_permission_is_sufficient(server, owner, review):
    assert collect_status_codes(create_staff(server, owner, ["reviews"]), review) == {200}


def test_member_without_reviews_gets_403(server, owner, review):
    assert collect_status_codes(create_staff(server, owner, ["orders"]), review) == {403}


def test_another_store_gets_404(server, review):
    assert collect_status_codes(create_owner(server), review) == {404}


def test_another_customer_gets_404(server, review):
    other_customer, order_id = create_customer(server), review["orderId"]

    assert other_customer.get(f"/customer/orders/{order_id}/review").status_code == 404
    assert read_error(post_review(other_customer, order_id)) == (404, "not_found")


def test_member_without_reviews_receives_no_frames(server, owner, review):
    staff = create_staff(server, owner, ["orders"])
    with staff.open_socket() as socket:
        read_json(put_reply(owner, review, "Sorry"))

        assert server.drain_frames(socket, staff) == []
