"""Dependencies that load and authorize the order in the `order_id` path parameter."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam, select

from jaras.auth.dependencies import CurrentCustomer, CurrentUser
from jaras.core.context import DatabaseSession
from jaras.orders.access import authorize_order
from jaras.orders.models import Order

_LOCK_ORDER = select(Order).where(Order.id == bindparam("order_id")).with_for_update(key_share=True)


async def lock_staff_order(order_id: UUID, user: CurrentUser, session: DatabaseSession) -> Order:
    return authorize_order(user, await session.scalar(_LOCK_ORDER, {"order_id": order_id}))


async def lock_customer_order(
    order_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> Order:
    return authorize_order(customer, await session.scalar(_LOCK_ORDER, {"order_id": order_id}))


LockedStaffOrder = Annotated[Order, Depends(lock_staff_order)]
LockedCustomerOrder = Annotated[Order, Depends(lock_customer_order)]
