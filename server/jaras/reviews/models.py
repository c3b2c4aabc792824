from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.models import CreationTime, Model, PrimaryKey


class Review(Model):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("rating BETWEEN 1 AND 5", "rating_range"),
        Index(None, "store_id", "created_at", "id"),
        Index(None, "store_id", "rating", "created_at", "id"),
        Index(
            "ix_reviews_awaiting_reply",
            "store_id",
            "created_at",
            "id",
            postgresql_where=text("reply IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    rating: Mapped[int]
    comment: Mapped[str]
    reply: Mapped[str | None]
    reply_edited_count: Mapped[int] = mapped_column(default=0)
    replied_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class RatingCounter(Model):
    """The number of a store's reviews with one rating, so that a summary reads at most 5 rows."""

    __tablename__ = "rating_counters"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    rating: Mapped[int] = mapped_column(primary_key=True)
    review_count: Mapped[int]
    replied_count: Mapped[int] = mapped_column(default=0)
