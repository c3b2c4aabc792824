"""Random timelines that take a past order from new to closed."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random

from jaras.auth.models import User
from jaras.orders.deadlines import calculate_ready_by
from jaras.orders.models import Fulfilment, Order, OrderEvent, OrderEventType, OrderStage
from jaras.orders.schemas import TransitionDetails
from jaras.orders.transition_table import get_statuses
from jaras.preparation.models import OrderSize
from jaras.preparation.suggestions import calculate_suggestion, get_order_size

_BASE_MINUTES = {OrderSize.SMALL: 9, OrderSize.MEDIUM: 15, OrderSize.LARGE: 23}
_REJECTION_PROBABILITY = 0.025
_CANCELLATION_PROBABILITY = 0.015
_REJECTION_REASONS = ["Out of item", "The kitchen is too busy", "الصنف غير متوفر حالياً"]


@dataclass
class TimelineBuilder:
    order: Order
    users: list[User]
    random: Random
    _events: list[OrderEvent] = field(default_factory=list, init=False)

    def close_order(self, load_minutes: int) -> list[OrderEvent]:
        """Move the new order to a final stage and return its events."""
        if self.random.random() < _REJECTION_PROBABILITY:
            reason = self.random.choice(_REJECTION_REASONS)
            self._add_transition(OrderStage.REJECTED, (0.5, 4), reason=reason)
        elif self.random.random() < _CANCELLATION_PROBABILITY:
            self._add_transition(OrderStage.CANCELLED, (0.5, 2))
        else:
            self._prepare_order(load_minutes)
            self._fulfil_order()
        self.order.closed_at = self.order.updated_at
        return self._events

    def _prepare_order(self, load_minutes: int) -> None:
        order = self.order
        base_minutes = _BASE_MINUTES[get_order_size(order.item_count)]
        order.load_minutes = load_minutes
        order.prep_minutes = calculate_suggestion(
            default_minutes=base_minutes,
            busy_minutes=0,
            preparing_count=load_minutes,
            sample_count=0,
            median_minutes=None,
        ).minutes
        order.accepted_at = self._add_transition(
            OrderStage.PREPARING, (0.2, 2), prep_minutes=order.prep_minutes
        )
        order.ready_by = calculate_ready_by(order.accepted_at, order.prep_minutes)
        order.promised_ready_by = order.ready_by
        mean_minutes = base_minutes + load_minutes
        order.ready_at = self._add_transition(
            OrderStage.READY, (0.65 * mean_minutes, 1.25 * mean_minutes)
        )

    def _fulfil_order(self) -> None:
        if self.order.fulfilment is Fulfilment.PICKUP:
            self._add_transition(OrderStage.PICKED_UP, (1, 12))
        else:
            self._add_transition(OrderStage.OUT_FOR_DELIVERY, (1, 6))
            self._add_transition(OrderStage.DELIVERED, (8, 24))

    def _add_transition(
        self,
        stage: OrderStage,
        delay_range_minutes: tuple[float, float],
        *,
        prep_minutes: int | None = None,
        reason: str | None = None,
    ) -> datetime:
        """Move the order to `stage` after a random delay, and return the time of the event."""
        order, previous_stage = self.order, self.order.stage
        delay_seconds = round(60 * self.random.triangular(*delay_range_minutes))
        order.updated_at += timedelta(seconds=delay_seconds)
        order.version += 1
        order.status, order.delivery_status = get_statuses(stage, order.delivery_status)
        order.reject_reason = reason
        is_by_customer = stage is OrderStage.CANCELLED
        self._events.append(
            OrderEvent(
                order_id=order.id,
                order_version=order.version,
                type=OrderEventType.TRANSITION,
                by_user_id=None if is_by_customer else self.random.choice(self.users).id,
                from_status=previous_stage,
                to_status=stage,
                details=TransitionDetails(prep_minutes=prep_minutes, reason=reason).model_dump(),
                at=order.updated_at,
            )
        )
        return order.updated_at
