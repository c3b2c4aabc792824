"""Random sequences of actions against the HTTP API, with invariants checked after each."""

from collections import Counter
from decimal import Decimal

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from jaras.orders.models import OrderStage
from tests.support.callers import STORE_DETAILS
from tests.support.catalog import create_product, patch_product
from tests.support.client import read_json
from tests.support.orders import (
    DELIVERY_FIELDS,
    create_line,
    get_stock,
    patch_item,
    post_cancellation,
    post_order,
    post_prep_time,
    post_transition,
)
from tests.support.zones import create_zone

INITIAL_STOCK_QTY = 12
INDEXES = st.integers(0, 3)
PRODUCT_INDEXES = st.integers(0, 1)
LINES = st.lists(st.tuples(PRODUCT_INDEXES, st.integers(1, 4)), min_size=1, max_size=3)
NEXT_STAGES = {"new": "preparing", "preparing": "ready", "out_for_delivery": "delivered"}


def sum_item_amounts(order, field):
    return sum(Decimal(item[field]) * item["qty"] for item in order["items"])


class OrderMachine(RuleBasedStateMachine):
    def __init__(self, customer, owner):
        super().__init__()
        self.customer, self.owner = customer, owner
        owner.store_id = read_json(owner.post("/stores", **STORE_DETAILS))["id"]
        create_zone(owner)
        self.products = [
            create_product(
                owner, price="10.05", trackStock=True, stockQty=INITIAL_STOCK_QTY, **fields
            )
            for fields in ({}, {"discountType": "percent", "discountValue": "33"})
        ]
        self.tracked_ids = {product["id"] for product in self.products}
        self.deducted_item_ids = set()
        self.closed_orders = {}
        self.orders = []

    def get_order(self, index):
        return self.orders[index % len(self.orders)]

    def reload_orders(self, response):
        """Reload after `response`, and assert that a refusal changed nothing."""
        assert response.status_code in (200, 409), response.text
        orders = read_json(self.owner.get(f"{self.owner.store_path}/orders"))["items"]
        assert response.is_success or orders == self.orders
        self.orders = orders

    @initialize(lines=LINES, is_delivery=st.booleans())
    def place_first_order(self, lines, is_delivery):
        self.place_order(lines, is_delivery)

    @rule(lines=LINES, is_delivery=st.booleans())
    def place_order(self, lines, is_delivery):
        items = [create_line(self.products[index], qty) for index, qty in lines]
        fields = DELIVERY_FIELDS if is_delivery else {}
        self.reload_orders(post_order(self.customer, self.owner, items, **fields))

    @rule(index=INDEXES, stage=st.sampled_from(OrderStage) | st.just(OrderStage.CANCELLED))
    def request_transition(self, index, stage):
        order = self.get_order(index)
        response = post_transition(self.owner, order, stage)
        if response.is_success and (order["stage"], stage) == ("new", "preparing"):
            self.deducted_item_ids.update(
                item["id"] for item in order["items"] if item["productId"] in self.tracked_ids
            )
        self.reload_orders(response)

    @rule(index=INDEXES, step_count=st.integers(1, 3))
    def advance_order(self, index, step_count):
        for _ in range(step_count):
            order = self.get_order(index)
            after_ready = "picked_up" if order["fulfilment"] == "pickup" else "out_for_delivery"
            self.request_transition(index, NEXT_STAGES.get(order["stage"], after_ready))

    @rule(index=INDEXES)
    def cancel_order(self, index):
        self.reload_orders(post_cancellation(self.customer, self.get_order(index)))

    @rule(index=INDEXES, line_index=INDEXES, qty=st.integers(0, 3))
    def edit_item(self, index, line_index, qty):
        order = self.get_order(index)
        self.reload_orders(patch_item(self.owner, order, qty, line_index % len(order["items"])))

    @rule(index=INDEXES, delta_minutes=st.sampled_from([-30, 5]))
    def change_prep_time(self, index, delta_minutes):
        if (order := self.get_order(index))["readyBy"]:
            self.reload_orders(post_prep_time(self.owner, order, delta_minutes))

    @rule(index=PRODUCT_INDEXES)
    def toggle_tracking(self, index):
        product = self.products[index]
        self.tracked_ids ^= {product["id"]}
        read_json(patch_product(self.owner, product, trackStock=product["id"] in self.tracked_ids))

    @invariant()
    def assert_stock_is_conserved(self):
        reserved, deducted = Counter(), Counter()
        for order in self.orders:
            for item in order["items"]:
                if order["stage"] == "new":
                    reserved[item["productId"]] += item["qty"]
                elif order["stage"] != "cancelled" and item["id"] in self.deducted_item_ids:
                    deducted[item["productId"]] += item["qty"]
        for product in self.products:
            stock_qty = INITIAL_STOCK_QTY - deducted[product["id"]]
            is_tracked = product["id"] in self.tracked_ids
            available_qty = max(stock_qty - reserved[product["id"]], 0) if is_tracked else None
            assert get_stock(self.owner, product) == (stock_qty, available_qty)

    @invariant()
    def assert_totals_add_up(self):
        for order in self.orders:
            subtotal = sum_item_amounts(order, "unitPrice")
            discount = sum_item_amounts(order, "unitDiscount")
            assert (Decimal(order["subtotal"]), Decimal(order["discount"])) == (subtotal, discount)
            assert Decimal(order["total"]) == subtotal - discount + Decimal(order["deliveryFee"])
            assert order["itemCount"] == sum(item["qty"] for item in order["items"]) > 0

    @invariant()
    def assert_closed_orders_are_unchanged(self):
        for order in self.orders:
            if order["closedAt"] or order["id"] in self.closed_orders:
                assert self.closed_orders.setdefault(order["id"], order) == order


def test_random_action_sequences_preserve_invariants(customer, owner):
    run_state_machine_as_test(
        lambda: OrderMachine(customer, owner),
        settings=settings(max_examples=15, stateful_step_count=30),
    )
