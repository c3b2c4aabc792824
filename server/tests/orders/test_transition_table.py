from contextlib import suppress
from itertools import product

import pytest

from jaras.orders.errors import InvalidTransitionError
from jaras.orders.models import DeliveryStatus, Fulfilment, OrderActor, OrderStage, get_stage
from jaras.orders.requests import OrderTransition
from jaras.orders.transition_table import get_statuses, validate_transition

COMMON_TRANSITIONS = {
    ("new", "preparing"),
    ("new", "rejected"),
    ("preparing", "ready"),
    ("preparing", "cancelled"),
    ("ready", "preparing"),
    ("ready", "cancelled"),
}
DELIVERY_TRANSITIONS = {
    ("ready", "out_for_delivery"),
    ("out_for_delivery", "delivered"),
    ("out_for_delivery", "cancelled"),
}


@pytest.mark.parametrize(
    ("actor", "fulfilment", "expected_transitions"),
    [
        (OrderActor.STAFF, Fulfilment.PICKUP, COMMON_TRANSITIONS | {("ready", "picked_up")}),
        (OrderActor.STAFF, Fulfilment.DELIVERY, COMMON_TRANSITIONS | DELIVERY_TRANSITIONS),
        (OrderActor.CUSTOMER, Fulfilment.DELIVERY, {("new", "cancelled")}),
        (OrderActor.SYSTEM, Fulfilment.PICKUP, {("new", "rejected")}),
    ],
)
def test_only_the_specified_transitions_are_allowed(actor, fulfilment, expected_transitions):
    allowed_transitions = set()
    for source, target in product(OrderStage, repeat=2):
        request = OrderTransition(
            from_status=source, to_status=target, prep_minutes=5, reason="Closed"
        )
        with suppress(InvalidTransitionError):
            validate_transition(source, fulfilment, actor, request)
            allowed_transitions.add((source, target))

    assert allowed_transitions == expected_transitions


@pytest.mark.parametrize("stage", OrderStage)
def test_stage_round_trips_through_the_statuses(stage):
    assert get_stage(*get_statuses(stage, DeliveryStatus.NONE)) is stage
