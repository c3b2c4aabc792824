import pytest

from tests.support.callers import create_owner
from tests.support.catalog import (
    create_category,
    create_product,
    get_product,
    patch_product,
    post_product,
)
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently


def test_new_product_is_available_and_untracked(owner):
    product = create_product(owner)

    expected = {
        "available": True,
        "availableQty": None,
        "soldOut": False,
        "stockLevel": "untracked",
        "discountedPrice": "50.00",
        "discountState": "none",
        "categoryId": None,
        "imageUrls": [],
    }
    assert expected.items() <= product.items()


def test_every_field_is_stored(owner):
    fields = {
        "name": "شاورما <b>دجاج</b>",
        "description": "Garlic sauce\nPickles",
        "categoryId": create_category(owner, "Wraps")["id"],
        "price": "18.50",
        "discountType": "fixed",
        "discountValue": "2.00",
        "discountStart": "2027-01-01",
        "discountEnd": "2027-01-31",
        "trackStock": True,
        "stockQty": 12,
        "available": False,
    }

    assert fields.items() <= get_product(owner, create_product(owner, **fields)).items()


@pytest.mark.parametrize("price", ["١٢٫٥٠", "12,50", " 12.5 "])
def test_typed_numbers_are_normalized(owner, price):
    product = create_product(owner, price=price, stockQty="۲۰")

    assert (product["price"], product["stockQty"]) == ("12.50", 20)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "x" * 121),
        ("name", "a\x00b"),
        ("name", None),
        ("description", "x" * 2001),
        ("price", "0"),
        ("price", "1.005"),
        ("price", "1,250"),
        ("price", None),
        ("discountValue", "-1"),
        ("discountType", "bogo"),
        ("stockQty", -1),
        ("stockQty", 2**31),
        ("available", None),
        ("imageUrls", None),
    ],
)
def test_invalid_field_is_named_in_the_error(owner, field, value):
    responses = [
        post_product(owner, **{field: value}),
        patch_product(owner, create_product(owner), **{field: value}),
    ]

    for response in responses:
        assert read_error(response) == (422, "invalid_input")
        assert list(response.json()["details"]["fields"]) == [field]


def test_category_of_another_store_is_refused(server, owner):
    category = create_category(create_owner(server), "Wraps")

    assert read_error(post_product(owner, categoryId=category["id"])) == (422, "unknown_category")


def test_concurrent_creates_respect_the_product_limit(server, owner):
    create_product(owner)
    columns = (
        "store_id, name, search_key, description, price, discount_type, discount_value,"
        " track_stock, stock_qty, reserved_qty, available, image_urls, updated_at"
    )
    server.execute_sql(
        f"INSERT INTO products (id, {columns})"
        f" SELECT gen_random_uuid(), {columns} FROM products, generate_series(1, 19998)"
    )

    responses = run_concurrently(*[lambda: post_product(owner)] * 2)

    assert sorted(map(read_error, responses)) == [(200, None), (422, "limit_exceeded")]


def test_update_changes_only_the_fields_sent(owner):
    category_id = create_category(owner, "Wraps")["id"]
    product = create_product(owner, categoryId=category_id, discountEnd="2027-02-01", stockQty=3)

    updated = read_json(patch_product(owner, product, description="Spicy"))

    assert updated == product | {"description": "Spicy", "updatedAt": updated["updatedAt"]}
    assert updated["updatedAt"] > product["updatedAt"]


def test_null_clears_an_optional_field(owner):
    category_id = create_category(owner, "Wraps")["id"]
    product = create_product(owner, categoryId=category_id, discountEnd="2027-02-01")

    updated = read_json(patch_product(owner, product, categoryId=None, discountEnd=None))

    assert (updated["categoryId"], updated["discountEnd"]) == (None, None)


def test_deleted_product_is_not_found(owner):
    path = f"/products/{create_product(owner)['id']}"

    responses = run_concurrently(*[lambda: owner.delete(path)] * 2)

    assert sorted(response.status_code for response in responses) == [204, 404]
    assert read_error(owner.get(path)) == (404, "not_found")
