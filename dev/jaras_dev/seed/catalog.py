"""Categories and products."""

from datetime import timedelta
from decimal import Decimal

from jaras.catalog.categories import insert_category
from jaras.catalog.models import Product
from jaras.catalog.products import insert_product
from jaras.catalog.schemas import CategoryRead, ProductCreate
from jaras.media.models import MediaPurpose
from jaras.stores.models import Store
from jaras_dev.seed.context import SeedContext
from jaras_dev.seed.menu import Menu, MenuItem
from jaras_dev.seed.uploads import upload_picture


async def insert_catalog(seed: SeedContext, store: Store, menu: Menu) -> dict[str, Product]:
    """Insert `menu` and return its products by slug."""
    products = {}
    for name, items in menu.items():
        category = await insert_category(seed.session, store.id, name)
        for item in items:
            fields = _create_product_fields(seed, category, item)
            products[item.slug] = await insert_product(seed.session, store.id, fields)
    return products


def _create_product_fields(
    seed: SeedContext, category: CategoryRead, item: MenuItem
) -> ProductCreate:
    fields = ProductCreate(
        name=item.name,
        description=item.description,
        category_id=category.id,
        price=Decimal(item.price),
        track_stock=item.stock_qty is not None,
        stock_qty=item.stock_qty or 0,
        available=item.available,
        image_urls=[upload_picture(seed, item.slug, MediaPurpose.PRODUCT, category.store_id)],
    )
    if discount := item.discount:
        fields.discount_type = discount.type
        fields.discount_value = Decimal(discount.value)
        fields.discount_start = seed.today + timedelta(days=discount.start_offset_days)
        fields.discount_end = seed.today + timedelta(days=discount.end_offset_days)
    return fields
