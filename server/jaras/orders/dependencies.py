"""Dependencies that load and authorize the order in the `order_id` path parameter."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.auth.dependencies import CurrentCustomer, CurrentUser
from jaras.auth.principals import Principal
from jaras.core.context import DatabaseSession
from jaras.core.errors import NotFoundError
from jaras.orders.access import authorize_order
from jaras.orders.models import Order

_LOCK_ORDER = select(Order).where(Order.id == bindparam("order_id")).with_for_update(key_share=True)


async def _lock_order(session: AsyncSession, principal: Principal, order_id: UUID) -> Order:
    order = await session.scalar(_LOCK_ORDER, {"order_id": order_id})
    if order is None:
        raise NotFoundError
    authorize_order(principal, order)
    return order


async def lock_staff_order(order_id: UUID, user: CurrentUser, session: DatabaseSession) -> Order:
    return await _lock_order(session, user, order_id)


async def lock_customer_order(
    order_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> Order:
    return await _lock_order(session, customer, order_id)


LockedStaffOrder = Annotated[Order, Depends(lock_staff_order)]
LockedCustomerOrder = Annotated[Order, Depends(lock_customer_order)]
