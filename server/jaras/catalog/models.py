from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jaras.core.clock import get_current_time
from jaras.core.models import CreationTime, Model, PrimaryKey
from jaras.core.money import ZERO

UNCATEGORISED_SORT_ORDER = 2**31 - 1


class DiscountType(StrEnum):
    NONE = "none"
    PERCENT = "percent"
    FIXED = "fixed"


class Category(Model):
    __tablename__ = "categories"

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    name: Mapped[str]
    sort_order: Mapped[int]


class Product(Model):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("price > 0", "positive_price"),
        CheckConstraint("stock_qty >= 0 AND reserved_qty >= 0", "non_negative_stock"),
        Index(None, "store_id", "category_sort_order", "search_key", "id"),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"), index=True)
    # A copy of `Category.sort_order`, so that one index holds the order of the product list.
    category_sort_order: Mapped[int] = mapped_column(server_default=str(UNCATEGORISED_SORT_ORDER))
    name: Mapped[str]
    # `create_search_key(name)`. It sorts by code point, as in the app, in any database locale.
    search_key: Mapped[str] = mapped_column(Text(collation="C"))
    description: Mapped[str] = mapped_column(default="")
    price: Mapped[Decimal]
    discount_type: Mapped[DiscountType] = mapped_column(default=DiscountType.NONE)
    discount_value: Mapped[Decimal] = mapped_column(default=ZERO)
    discount_start: Mapped[date | None]
    discount_end: Mapped[date | None]
    track_stock: Mapped[bool] = mapped_column(default=False)
    stock_qty: Mapped[int] = mapped_column(default=0)
    # The sum of `OrderItem.reserved_qty` over this product's order items.
    reserved_qty: Mapped[int] = mapped_column(default=0)
    # A product that is switched off becomes available again at `unavailable_until`, if set.
    available: Mapped[bool] = mapped_column(default=True)
    unavailable_until: Mapped[datetime | None]
    image_urls: Mapped[list[str]] = mapped_column(default=list)
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_current_time)


class StockAdjustment(Model):
    """An applied stock delta, so that a retry changes nothing."""

    __tablename__ = "stock_adjustments"
    __table_args__ = (UniqueConstraint("product_id", "user_id", "request_id"),)

    id: Mapped[PrimaryKey]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    request_id: Mapped[UUID]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
