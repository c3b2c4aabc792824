"""Writing reviews and replies. Every write goes through here, which keeps `RatingCounter` exact."""

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.core.events import Audience, publish_frame
from jaras.core.permissions import Permission
from jaras.notifications.alerts import notify_review
from jaras.orders.models import Order, OrderStatus
from jaras.reviews.errors import (
    AlreadyReviewedError,
    OrderNotCompletedError,
    ReplyAlreadyEditedError,
    ReplyChangedError,
)
from jaras.reviews.models import RatingCounter, Review
from jaras.reviews.schemas import ReplyUpdate, ReviewChange, ReviewCreate, ReviewUpdatedFrame

MAX_REPLY_EDITS = 1


async def insert_review(session: AsyncSession, order: Order, content: ReviewCreate) -> None:
    if order.status is not OrderStatus.COMPLETED:
        raise OrderNotCompletedError(f"An order with status {order.status} cannot be reviewed")
    review = await session.scalar(
        insert(Review)
        .values(
            store_id=order.store_id,
            order_id=order.id,
            rating=content.rating,
            comment=content.comment or "",
        )
        .on_conflict_do_nothing(index_elements=[Review.order_id])
        .returning(Review)
    )
    if review is None:
        raise AlreadyReviewedError("The order already has a review")
    await session.execute(
        insert(RatingCounter)
        .values(store_id=review.store_id, rating=review.rating, review_count=1)
        .on_conflict_do_update(
            index_elements=[RatingCounter.store_id, RatingCounter.rating],
            set_={"review_count": RatingCounter.review_count + 1},
        )
    )
    _publish_review_change(session, review, order)
    await notify_review(session, order, review)


async def save_reply(session: AsyncSession, review: Review, change: ReplyUpdate) -> None:
    await session.refresh(review, with_for_update=True)
    if change.reply == review.reply:
        return
    if review.reply_edited_count >= MAX_REPLY_EDITS:
        raise ReplyAlreadyEditedError(f"replyEditedCount is at its limit of {MAX_REPLY_EDITS}")
    if "expected_reply" in change.model_fields_set and change.expected_reply != review.reply:
        raise ReplyChangedError("expectedReply differs from the current reply")
    if review.reply is None:
        await session.execute(
            update(RatingCounter)
            .filter_by(store_id=review.store_id, rating=review.rating)
            .values(replied_count=RatingCounter.replied_count + 1)
        )
    else:
        review.reply_edited_count += 1
    review.reply = change.reply
    review.replied_at = get_current_time()
    _publish_review_change(session, review, await session.get_one(Order, review.order_id))


def _publish_review_change(session: AsyncSession, review: Review, order: Order) -> None:
    audience = Audience(
        store_id=order.store_id, permission=Permission.REVIEWS, customer_id=order.customer_id
    )
    publish_frame(session, ReviewUpdatedFrame(data=ReviewChange.model_validate(review)), audience)
