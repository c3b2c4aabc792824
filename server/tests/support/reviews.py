from tests.support.client import read_json
from tests.support.orders import complete_order, place_order


def post_review(customer, order_id, **overrides):
    fields = {"rating": 2, "comment": "The food was cold"} | overrides
    return customer.post(f"/customer/orders/{order_id}/review", **fields)


def create_review(customer, owner, **overrides):
    """Place and complete an order, then review it."""
    order = complete_order(owner, place_order(customer, owner))
    return read_json(post_review(customer, order["id"], **overrides))


def put_reply(member, review, reply, **fields):
    return member.put(f"/reviews/{review['id']}/reply", reply=reply, **fields)


def get_review_summary(member):
    return read_json(member.get(f"{member.store_path}/review-summary"))
