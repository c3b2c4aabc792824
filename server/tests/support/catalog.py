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
