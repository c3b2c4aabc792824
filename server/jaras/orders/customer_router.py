from uuid import UUID

from fastapi import APIRouter

from jaras.auth.dependencies import CurrentCustomer
from jaras.core.context import DatabaseSession
from jaras.orders.access import authorize_order
from jaras.orders.dependencies import LockedCustomerOrder
from jaras.orders.placement import submit_order
from jaras.orders.reading import build_customer_order, load_customer_order, load_order_row
from jaras.orders.requests import OrderCreate
from jaras.orders.schemas import CustomerOrder
from jaras.orders.transitions import apply_customer_cancellation

router = APIRouter(tags=["customer"])


@router.post("/customer/stores/{store_id}/orders")
async def place_order(
    store_id: UUID, body: OrderCreate, customer: CurrentCustomer, session: DatabaseSession
) -> CustomerOrder:
    """Place an order at the server's prices. A repeated `requestId` returns the first order.

    For `product_unavailable` and `insufficient_stock`, `details.products` names every product.
    """
    order_id = await submit_order(session, customer.id, store_id, body)
    return await load_customer_order(session, order_id)


@router.get("/customer/orders/{order_id}")
async def get_customer_order(
    order_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> CustomerOrder:
    row = await load_order_row(session, order_id)
    authorize_order(customer, row)
    return build_customer_order(row)


@router.post("/customer/orders/{order_id}/cancel")
async def cancel_customer_order(
    order: LockedCustomerOrder, session: DatabaseSession
) -> CustomerOrder:
    """Cancel a new order. A repeat succeeds; an answered order is 409 `stale_status`."""
    await apply_customer_cancellation(session, order)
    return await load_customer_order(session, order.id)
