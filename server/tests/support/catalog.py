"""Factories and readers for products and categories."""

from tests.support.client import read_json


def post_product(owner, **overrides):
    fields = {"name": "Chicken shawarma", "price": "50.00"}
    return owner.post(f"{owner.store_path}/products", **fields | overrides)


def create_product(owner, **overrides):
    return read_json(post_product(owner, **overrides))


def get_product(owner, product):
    return read_json(owner.get(f"/products/{product['id']}"))


def patch_product(owner, product, **changes):
    return owner.patch(f"/products/{product['id']}", **changes)


def list_product_names(owner, **query):
    page = read_json(owner.get(f"{owner.store_path}/products", **query))
    return [product["name"] for product in page["items"]]


def create_category(owner, name):
    return read_json(owner.post(f"{owner.store_path}/categories", name=name))


def reorder_categories(owner, categories):
    category_ids = [category["id"] for category in categories]
    return owner.put(f"{owner.store_path}/category-order", categoryIds=category_ids)


def adjust_stock(owner, product, delta, **fields):
    return owner.post(f"/products/{product['id']}/stock-adjustments", delta=delta, **fields)


def set_availability(owner, product, **fields):
    return read_json(owner.put(f"/products/{product['id']}/availability", **fields))
