"""Reading reviews and their summary."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.errors import NotFoundError
from jaras.core.pagination import Paginator
from jaras.orders.models import Order
from jaras.reviews.models import RatingCounter, Review
from jaras.reviews.schemas import (
    MAX_RATING,
    RatingCount,
    ReviewPage,
    ReviewQuery,
    ReviewRead,
    ReviewSummary,
)

_SELECT_REVIEWS = select(
    Review.__table__, Order.number.label("order_number"), Order.customer_name
).join(Order, Order.id == Review.order_id)


async def load_order_review(session: AsyncSession, order_id: UUID) -> ReviewRead:
    row = (await session.execute(_SELECT_REVIEWS.where(Review.order_id == order_id))).first()
    if row is None:
        raise NotFoundError
    return ReviewRead.model_validate(row)


async def load_review_page(session: AsyncSession, store_id: UUID, query: ReviewQuery) -> ReviewPage:
    statement = _SELECT_REVIEWS.where(Review.store_id == store_id)
    if query.rating is not None:
        statement = statement.where(Review.rating == query.rating)
    if query.awaiting_reply:
        statement = statement.where(Review.reply.is_(None))
    sort_key = (Review.created_at, Review.id)
    rows, cursor = await Paginator(statement, sort_key, descending=True).fetch_page(session, query)
    return ReviewPage.model_validate({"items": rows, "next_cursor": cursor})


async def load_review_summary(session: AsyncSession, store_id: UUID) -> ReviewSummary:
    counters = (await session.scalars(select(RatingCounter).filter_by(store_id=store_id))).all()
    counts_by_rating = {counter.rating: counter.review_count for counter in counters}
    review_count = sum(counts_by_rating.values())
    rating_sum = sum(rating * count for rating, count in counts_by_rating.items())
    return ReviewSummary(
        average_rating=rating_sum / review_count if review_count else None,
        review_count=review_count,
        awaiting_reply_count=review_count - sum(counter.replied_count for counter in counters),
        distribution=[
            RatingCount(rating=rating, count=counts_by_rating.get(rating, 0))
            for rating in range(MAX_RATING, 0, -1)
        ],
    )
