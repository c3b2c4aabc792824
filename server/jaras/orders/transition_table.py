"""The order state machine, as data and pure functions."""

from dataclasses import dataclass

from jaras.core.errors import InvalidInputError
from jaras.orders.errors import InvalidTransitionError, StaleStatusError
from jaras.orders.models import DeliveryStatus, Fulfilment, OrderActor, OrderStage, OrderStatus
from jaras.orders.requests import OrderTransition


@dataclass(frozen=True)
class TransitionRule:
    # None if the transition applies to both kinds of fulfilment.
    fulfilment: Fulfilment | None = None
    requires_prep_minutes: bool = False
    requires_reason: bool = False


_UNCONDITIONAL = TransitionRule()
_WITH_REASON = TransitionRule(requires_reason=True)
_DELIVERY_ONLY = TransitionRule(fulfilment=Fulfilment.DELIVERY)

_RULES_BY_ACTOR = {
    OrderActor.STAFF: {
        (OrderStage.NEW, OrderStage.PREPARING): TransitionRule(requires_prep_minutes=True),
        (OrderStage.NEW, OrderStage.REJECTED): _WITH_REASON,
        (OrderStage.PREPARING, OrderStage.READY): _UNCONDITIONAL,
        (OrderStage.PREPARING, OrderStage.CANCELLED): _WITH_REASON,
        (OrderStage.READY, OrderStage.PREPARING): _UNCONDITIONAL,
        (OrderStage.READY, OrderStage.OUT_FOR_DELIVERY): _DELIVERY_ONLY,
        (OrderStage.READY, OrderStage.PICKED_UP): TransitionRule(fulfilment=Fulfilment.PICKUP),
        (OrderStage.READY, OrderStage.CANCELLED): _WITH_REASON,
        (OrderStage.OUT_FOR_DELIVERY, OrderStage.DELIVERED): _DELIVERY_ONLY,
        (OrderStage.OUT_FOR_DELIVERY, OrderStage.CANCELLED): TransitionRule(
            fulfilment=Fulfilment.DELIVERY, requires_reason=True
        ),
    },
    OrderActor.CUSTOMER: {(OrderStage.NEW, OrderStage.CANCELLED): _UNCONDITIONAL},
    OrderActor.SYSTEM: {(OrderStage.NEW, OrderStage.REJECTED): _UNCONDITIONAL},
}

_STATUS_BY_DELIVERY_STAGE = {
    OrderStage.OUT_FOR_DELIVERY: OrderStatus.READY,
    OrderStage.DELIVERED: OrderStatus.COMPLETED,
    OrderStage.PICKED_UP: OrderStatus.COMPLETED,
}


def validate_transition(
    stage: OrderStage, fulfilment: Fulfilment, actor: OrderActor, request: OrderTransition
) -> TransitionRule:
    """Return the rule that lets `actor` apply `request` to an order in `stage`, or raise."""
    if request.from_status is not stage:
        raise StaleStatusError(stage)
    rule = _RULES_BY_ACTOR[actor].get((stage, request.to_status))
    if rule is None or rule.fulfilment not in (None, fulfilment):
        raise InvalidTransitionError(
            f"{actor} cannot move a {fulfilment} order from {stage} to {request.to_status}"
        )
    if rule.requires_prep_minutes and request.prep_minutes is None:
        raise InvalidInputError({"prepMinutes": "is required to accept an order"})
    if rule.requires_reason and request.reason is None:
        raise InvalidInputError({"reason": f"is required for toStatus {request.to_status}"})
    return rule


def get_statuses(
    stage: OrderStage, previous_delivery_status: DeliveryStatus
) -> tuple[OrderStatus, DeliveryStatus]:
    """Return the `status` and `delivery_status` of an order that enters `stage`."""
    if stage in _STATUS_BY_DELIVERY_STAGE:
        return _STATUS_BY_DELIVERY_STAGE[stage], DeliveryStatus(stage)
    return OrderStatus(stage), previous_delivery_status
