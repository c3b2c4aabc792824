from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from jaras.catalog.availability import StockLevel
from jaras.catalog.models import DiscountType
from jaras.catalog.pricing import DiscountState
from jaras.core.idempotency import CreateRequest
from jaras.core.money import ZERO, Money, MoneyInput
from jaras.core.pagination import Page, PageQuery
from jaras.core.schemas import OMITTED, TYPED_INPUT, CalendarDate, Schema, Text
from jaras.media.schemas import MediaUrl

MAX_CATEGORIES = 200
MAX_STOCK_QTY = 1_000_000

CategoryName = Annotated[Text, Field(min_length=1, max_length=60)]
ProductName = Annotated[Text, Field(min_length=1, max_length=120)]
Description = Annotated[Text, Field(max_length=2000)]
Price = Annotated[MoneyInput, Field(gt=0)]
DiscountValue = Annotated[MoneyInput, Field(ge=0)]
StockQty = Annotated[int, Field(ge=0, le=MAX_STOCK_QTY), TYPED_INPUT]
ImageUrls = Annotated[list[MediaUrl], Field(max_length=5, description="The first is the cover.")]


class ProductCreate(CreateRequest):
    name: ProductName
    description: Description = ""
    category_id: UUID | None = None
    price: Price
    discount_type: DiscountType = DiscountType.NONE
    discount_value: DiscountValue = ZERO
    discount_start: CalendarDate | None = None
    discount_end: CalendarDate | None = None
    track_stock: bool = False
    stock_qty: StockQty = 0
    available: bool = True
    image_urls: ImageUrls = Field(default_factory=list)


class ProductUpdate(Schema):
    name: ProductName = OMITTED
    description: Description = OMITTED
    category_id: UUID | None = None
    price: Price = OMITTED
    discount_type: DiscountType = OMITTED
    discount_value: DiscountValue = OMITTED
    discount_start: CalendarDate | None = None
    discount_end: CalendarDate | None = None
    track_stock: bool = OMITTED
    stock_qty: StockQty = OMITTED
    available: bool = Field(default=OMITTED, exclude=True)
    image_urls: ImageUrls = OMITTED


class ProductAvailabilityUpdate(Schema):
    available: bool
    rest_of_today: bool = False


class StockAdjustmentCreate(Schema):
    delta: Annotated[int, Field(ge=-MAX_STOCK_QTY, le=MAX_STOCK_QTY), TYPED_INPUT]
    request_id: UUID | None = None


class PublicProductFields(Schema):
    id: UUID
    store_id: UUID
    category_id: UUID | None
    name: str
    description: str
    image_urls: list[str]
    price: Money
    discounted_price: Money
    available: bool
    available_qty: int | None
    sold_out: bool


class CustomerProductRead(PublicProductFields):
    category_name: str | None


class ProductRead(PublicProductFields):
    discount_type: DiscountType
    discount_value: Money
    discount_start: date | None
    discount_end: date | None
    discount_state: DiscountState
    track_stock: bool
    stock_qty: int
    reserved_qty: int
    stock_level: StockLevel
    unavailable_until: datetime | None
    updated_at: datetime


class ProductPage(Page[ProductRead]):
    pass


class CustomerProductPage(Page[CustomerProductRead]):
    pass


class ProductFilter(StrEnum):
    LOW_STOCK = "low_stock"
    SOLD_OUT = "sold_out"
    ON_OFFER = "on_offer"


class ProductSearchQuery(PageQuery):
    search: Annotated[Text, Field(max_length=120)] = ""


class ProductListQuery(ProductSearchQuery):
    filter: ProductFilter | None = None


class ProductCounts(Schema):
    total: int
    uncategorised: int
    low_stock: int
    sold_out: int
    on_offer: int


class CategoryWrite(Schema):
    name: CategoryName


class CategoryOrderUpdate(Schema):
    category_ids: list[UUID] = Field(max_length=MAX_CATEGORIES)


class CategoryRead(Schema):
    id: UUID
    store_id: UUID
    name: str
    sort_order: int
    product_count: int


class CategoryPage(Page[CategoryRead]):
    pass
