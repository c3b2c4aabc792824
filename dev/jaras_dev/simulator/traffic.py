"""A stream of orders that pauses while the store has several unanswered ones."""

import time
from contextlib import suppress
from dataclasses import dataclass, field
from random import Random
from uuid import UUID

from jaras_dev.customers import CUSTOMERS, choose_address, choose_notes
from jaras_dev.simulator.client import (
    ApiClient,
    RefusalError,
    ServerUnavailableError,
    SimulatorError,
)
from jaras_dev.simulator.formatting import format_order_summary
from jaras_dev.simulator.orders import choose_random_items, submit_order

MAX_NEW_ORDER_COUNT = 3


@dataclass
class TrafficGenerator:
    client: ApiClient
    store_id: UUID
    # The credentials of a member with `orders`, since customers cannot count a store's orders.
    email: str
    password: str
    _member: ApiClient | None = field(default=None, init=False)
    _random: Random = field(default_factory=Random, init=False)

    def run_until_refused(self, mean_interval_seconds: float) -> None:
        """Place orders until the member loses access. A repeated outcome is printed once."""
        previous_outcome = None
        while True:
            time.sleep(mean_interval_seconds * self._random.uniform(0.5, 1.5))
            try:
                outcome = self.place_next_order()
            except ServerUnavailableError:
                outcome = "Waiting for the server"
            except RefusalError as error:
                # Retrying a refused sign-in would trigger the account's rate limit.
                print(f"Traffic stopped, because {self.email} cannot count orders. {error}")
                return
            if outcome != previous_outcome:
                print(outcome, flush=True)
            previous_outcome = outcome

    def place_next_order(self) -> str:
        """Place an order unless `MAX_NEW_ORDER_COUNT` are waiting, and describe the outcome."""
        if self._count_new_orders() >= MAX_NEW_ORDER_COUNT:
            return f"Paused until fewer than {MAX_NEW_ORDER_COUNT} orders are waiting"
        address, notes = choose_address(self._random), choose_notes(self._random)
        try:
            customer = self.client.sign_in_customer(self._random.choice(CUSTOMERS))
            items = choose_random_items(customer, self.store_id)
            order = submit_order(customer, self.store_id, items, address, notes)
        except SimulatorError as error:
            return str(error)
        return format_order_summary(order)

    def _count_new_orders(self) -> int:
        path = f"/stores/{self.store_id}/order-counts"
        if self._member is not None:
            # A revoked session gets one new sign-in.
            with suppress(RefusalError):
                return int(self._member.get(path)["new"])
        self._member = self.client.sign_in_member(self.email, self.password)
        return int(self._member.get(path)["new"])
