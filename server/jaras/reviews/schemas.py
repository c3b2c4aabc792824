from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from jaras.core.events import Frame
from jaras.core.pagination import Page, PageQuery
from jaras.core.schemas import TYPED_INPUT, Schema, Text

MAX_RATING = 5

Rating = Annotated[int, Field(ge=1, le=MAX_RATING), TYPED_INPUT]
ReviewText = Annotated[Text, Field(max_length=1000)]


class ReviewCreate(Schema):
    rating: Rating
    comment: ReviewText | None = None


class ReplyUpdate(Schema):
    reply: Annotated[ReviewText, Field(min_length=1)]
    expected_reply: ReviewText | None = Field(
        default=None,
        description="The reply that the caller saw, or null if it saw none. When this is sent, a "
        "reply written meanwhile is kept and the request is refused with `reply_changed`.",
    )


class ReviewRead(Schema):
    id: UUID
    store_id: UUID
    order_id: UUID
    order_number: int
    customer_name: str
    rating: int
    comment: str
    reply: str | None
    reply_edited_count: int
    replied_at: datetime | None
    created_at: datetime


class ReviewQuery(PageQuery):
    rating: Rating | None = None
    awaiting_reply: bool = Field(default=False, description="If true, only reviews with no reply")


class ReviewPage(Page[ReviewRead]):
    pass


class RatingCount(Schema):
    rating: int
    count: int


class ReviewSummary(Schema):
    average_rating: float | None = Field(description="Null while there is no review")
    review_count: int
    awaiting_reply_count: int
    distribution: list[RatingCount] = Field(description="Every rating, from 5 down to 1")


class ReviewChange(Schema):
    id: UUID
    store_id: UUID
    order_id: UUID


class ReviewUpdatedFrame(Frame):
    """A review was written or its reply changed; the client refetches it."""

    type: Literal["review.updated"] = "review.updated"
    data: ReviewChange
