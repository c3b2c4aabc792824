"""Factories that place orders and move them through their stages."""

from uuid import uuid4

from tests.support.callers import STORE_DETAILS
from tests.support.catalog import create_product, get_product
from tests.support.client import read_json

# Overrides for `place_order`. The point is the store's pin; create a zone around it first.
DELIVERY_FIELDS = {
    "fulfilment": "delivery",
    "addressText": "12 Tahlia Street",
    "lat": STORE_DETAILS["lat"],
    "lng": STORE_DETAILS["lng"],
}

_STAGES_BY_FULFILMENT = {
    "pickup": ["new", "preparing", "ready", "picked_up"],
    "delivery": ["new", "preparing", "ready", "out_for_delivery", "delivered"],
}


def create_line(product, qty=1, **fields):
    return {"productId": product["id"], "qty": qty} | fields


def post_order(customer, owner, items=None, **overrides):
    """Return the response to a pickup order, by default for one unit of a new product."""
    if items is None:
        items = [create_line(create_product(owner))]
    fields = {"requestId": str(uuid4()), "fulfilment": "pickup", "items": items}
    return customer.post(f"/customer{owner.store_path}/orders", **fields | overrides)


def place_order(customer, owner, items=None, **overrides):
    return read_json(post_order(customer, owner, items, **overrides))


def get_order(member, order):
    return read_json(member.get(f"/orders/{order['id']}"))


def post_transition(member, order, stage, **overrides):
    """Return the response to one transition from `order["stage"]`."""
    fields = {"fromStatus": order["stage"], "toStatus": stage}
    if stage in ("rejected", "cancelled"):
        fields["reason"] = "Out of item"
    elif order["stage"] == "new":
        fields["prepMinutes"] = 20
    return member.post(f"/orders/{order['id']}/transition", **fields | overrides)


def post_cancellation(customer, order):
    return customer.post(f"/customer/orders/{order['id']}/cancel")


def post_prep_time(member, order, delta_minutes, **overrides):
    fields = {"deltaMinutes": delta_minutes, "expectedReadyBy": order["readyBy"]}
    return member.post(f"/orders/{order['id']}/prep-time", **fields | overrides)


def patch_item(member, order, qty, line_index=0, **fields):
    item_id = order["items"][line_index]["id"]
    return member.patch(f"/orders/{order['id']}/items/{item_id}", qty=qty, **fields)


def advance_order(owner, order, stage):
    """Apply every staff transition from the order's current stage to `stage`."""
    order = get_order(owner, order)
    stages = _STAGES_BY_FULFILMENT[order["fulfilment"]]
    if stage in stages:
        next_stages = stages[stages.index(order["stage"]) + 1 : stages.index(stage) + 1]
    elif (order["stage"], stage) == ("new", "cancelled"):
        next_stages = ["preparing", "cancelled"]
    else:
        next_stages = [stage]
    for next_stage in next_stages:
        order = read_json(post_transition(owner, order, next_stage))
    return order


def complete_order(owner, order):
    return advance_order(owner, order, _STAGES_BY_FULFILMENT[order["fulfilment"]][-1])


def get_stock(owner, product):
    """Return the product's current `stockQty` and `availableQty`."""
    current = get_product(owner, product)
    return current["stockQty"], current["availableQty"]
