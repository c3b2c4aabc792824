"""Placement and look-up of the demo customers' orders."""

import random
from contextlib import suppress
from decimal import Decimal
from uuid import UUID, uuid4

from jaras_dev.customers import CUSTOMERS, Address
from jaras_dev.simulator.client import ApiClient, JsonObject, RefusalError, SimulatorError

# The highest minimum order among the demo store's zones.
_MIN_BASKET_VALUE = Decimal(35)
_QUANTITIES = [1, 1, 1, 2, 2, 3]


def choose_random_items(customer: ApiClient, store_id: UUID) -> list[JsonObject]:
    """Return order lines worth `_MIN_BASKET_VALUE`, or all that the store can sell."""
    products = [
        product
        for product in customer.list_items(f"/customer/stores/{store_id}/products")
        if product["available"] and product["availableQty"] != 0
    ]
    if not products:
        raise SimulatorError(f"Store {store_id} has no available product")
    random.shuffle(products)
    items, basket_value = [], Decimal(0)
    while products and basket_value < _MIN_BASKET_VALUE:
        product = products.pop()
        qty = min(random.choice(_QUANTITIES), product["availableQty"] or max(_QUANTITIES))
        items.append({"productId": product["id"], "qty": qty})
        basket_value += Decimal(product["discountedPrice"]) * qty
    return items


def find_product_id(customer: ApiClient, store_id: UUID, name: str) -> str:
    """Return the id of the product called `name`, or of the only one whose name contains it."""
    path = f"/customer/stores/{store_id}/products"
    matches = customer.send_request("GET", path, params={"search": name})["items"]
    exact_matches = [match for match in matches if match["name"].lower() == name.strip().lower()]
    if not matches:
        raise SimulatorError(f'No product matches "{name}"')
    if not exact_matches and len(matches) > 1:
        names = ", ".join(match["name"] for match in matches)
        raise SimulatorError(f'Several products match "{name}": {names}')
    return str((exact_matches or matches)[0]["id"])


def submit_order(
    customer: ApiClient,
    store_id: UUID,
    items: list[JsonObject],
    address: Address | None,
    notes: str,
) -> JsonObject:
    """Place an order for delivery to `address`, or for pickup if that is None."""
    body: JsonObject = {"fulfilment": "pickup", "items": items, "notes": notes}
    if address is not None:
        body.update(
            fulfilment="delivery", addressText=address.text, lat=address.lat, lng=address.lng
        )
    return customer.post(f"/customer/stores/{store_id}/orders", requestId=uuid4(), **body)


def sign_in_order_customer(client: ApiClient, order_id: UUID) -> ApiClient:
    """Sign in as the demo customer who placed `order_id`. The API shows it to no other."""
    for demo_customer in CUSTOMERS:
        customer = client.sign_in_customer(demo_customer)
        with suppress(RefusalError):
            customer.get(f"/customer/orders/{order_id}")
            return customer
    raise SimulatorError(f"No demo customer has an order with id {order_id}")
