"""Order history with exact timestamps, which the API cannot produce."""

from datetime import timedelta
from itertools import count
from uuid import uuid4

from sqlalchemy import insert

from jaras.core.clock import get_current_time
from jaras.orders.models import Order

PREPARING = {"status": "preparing", "delivery_status": "none", "ready_at": None, "closed_at": None}

# Far above the numbers of the orders that a test places through the API.
_ORDER_NUMBERS = count(1_000_000)


def insert_prepared_orders(
    server, owner, customer, actual_minutes, promised_minutes=15, accepted_at=None, **overrides
):
    """Insert one completed order for each duration in `actual_minutes`."""
    accepted_at = accepted_at or get_current_time() - timedelta(hours=3)
    rows = [
        {
            "store_id": owner.store_id,
            "number": next(_ORDER_NUMBERS),
            "request_id": uuid4(),
            "customer_id": customer.id,
            "customer_name": "Layla",
            "customer_search_key": "layla",
            "customer_phone_masked": "4821",
            "fulfilment": "pickup",
            "notes": "",
            "item_count": 1,
            "subtotal": 20,
            "delivery_fee": 0,
            "discount": 0,
            "total": 20,
            "status": "completed",
            "delivery_status": "picked_up",
            "accepted_at": accepted_at,
            "promised_ready_by": accepted_at + timedelta(minutes=promised_minutes),
            "ready_at": accepted_at + timedelta(minutes=minutes),
            "closed_at": accepted_at + timedelta(minutes=minutes),
        }
        | overrides
        for minutes in actual_minutes
    ]
    server.run_transaction(lambda session: session.execute(insert(Order), rows))
