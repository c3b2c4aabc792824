from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jaras.auth.dependencies import CurrentCustomer, ReviewsMember
from jaras.core.context import DatabaseSession
from jaras.orders.access import authorize_order
from jaras.orders.dependencies import LockedCustomerOrder
from jaras.orders.reading import load_order_row
from jaras.reviews.dependencies import StaffReview
from jaras.reviews.queries import load_order_review, load_review_page, load_review_summary
from jaras.reviews.schemas import (
    ReplyUpdate,
    ReviewCreate,
    ReviewPage,
    ReviewQuery,
    ReviewRead,
    ReviewSummary,
)
from jaras.reviews.submission import insert_review, save_reply

router = APIRouter()


@router.get("/stores/{store_id}/reviews", tags=["reviews"])
async def list_reviews(
    member: ReviewsMember, query: Annotated[ReviewQuery, Query()], session: DatabaseSession
) -> ReviewPage:
    """Newest first."""
    return await load_review_page(session, member.store_id, query)


@router.get("/stores/{store_id}/review-summary", tags=["reviews"])
async def get_review_summary(member: ReviewsMember, session: DatabaseSession) -> ReviewSummary:
    return await load_review_summary(session, member.store_id)


@router.get("/reviews/{review_id}", tags=["reviews"])
async def get_review(review: StaffReview, session: DatabaseSession) -> ReviewRead:
    return await load_order_review(session, review.order_id)


@router.put("/reviews/{review_id}/reply", tags=["reviews"])
async def set_review_reply(
    review: StaffReview, body: ReplyUpdate, session: DatabaseSession
) -> ReviewRead:
    """Write the reply, or edit it once. Sending the current reply again changes nothing."""
    await save_reply(session, review, body)
    return await load_order_review(session, review.order_id)


@router.post("/customer/orders/{order_id}/review", tags=["customer"])
async def create_customer_review(
    order: LockedCustomerOrder, body: ReviewCreate, session: DatabaseSession
) -> ReviewRead:
    """Review a completed order, once."""
    await insert_review(session, order, body)
    return await load_order_review(session, order.id)


@router.get("/customer/orders/{order_id}/review", tags=["customer"])
async def get_customer_review(
    order_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> ReviewRead:
    """Return the order's review with the store's reply, or 404 if the order has no review."""
    authorize_order(customer, await load_order_row(session, order_id))
    return await load_order_review(session, order_id)
