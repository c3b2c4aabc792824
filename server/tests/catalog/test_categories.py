from tests.support.catalog import (
    create_category,
    create_product,
    get_product,
    list_product_names,
    post_product,
    reorder_categories,
)
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently


def list_categories(owner, field="name"):
    return [item[field] for item in read_json(owner.get(f"{owner.store_path}/categories"))["items"]]


def test_new_category_is_last_even_after_a_deletion(owner):
    first, _ = (create_category(owner, name) for name in ["Grills", "Wraps"])
    owner.delete(f"/categories/{first['id']}")

    create_category(owner, "Drinks")

    assert list_categories(owner) == ["Wraps", "Drinks"]
    assert list_categories(owner, "sortOrder") == [1, 2]


def test_categories_count_their_products(owner):
    wraps, _ = (create_category(owner, name) for name in ["Wraps", "Drinks"])
    for category_id in [wraps["id"], wraps["id"], None]:
        create_product(owner, categoryId=category_id)

    assert list_categories(owner, "productCount") == [2, 0]


def test_rename_can_change_only_the_case(owner):
    category = create_category(owner, "wraps")

    renamed = read_json(owner.patch(f"/categories/{category['id']}", name=" Wraps "))

    assert renamed == category | {"name": "Wraps"}


def test_duplicate_name_is_refused(owner):
    _, drinks = (create_category(owner, name) for name in ["Wraps", "Drinks"])

    responses = [
        owner.post(f"{owner.store_path}/categories", name="WRAPS"),
        owner.patch(f"/categories/{drinks['id']}", name="wraps"),
    ]

    assert set(map(read_error, responses)) == {(409, "category_name_taken")}


def test_concurrent_creates_respect_the_category_limit(server, owner):
    server.execute_sql(
        "INSERT INTO categories (id, store_id, name, sort_order)"
        " SELECT gen_random_uuid(), id, number, number FROM stores, generate_series(1, 199) number"
    )
    path = f"{owner.store_path}/categories"

    responses = run_concurrently(
        lambda: owner.post(path, name="Wraps"), lambda: owner.post(path, name="Drinks")
    )

    assert sorted(map(read_error, responses)) == [(200, None), (422, "limit_exceeded")]


def test_reorder_moves_categories_and_their_products(owner):
    categories = [create_category(owner, name) for name in ["Drinks", "Grills", "Wraps"]]
    for category in categories:
        create_product(owner, name=category["name"], categoryId=category["id"])

    read_json(reorder_categories(owner, categories[::-1]))

    assert list_categories(owner) == list_product_names(owner) == ["Wraps", "Grills", "Drinks"]


def test_reorder_with_an_outdated_list_changes_nothing(owner):
    drinks, grills, _ = (create_category(owner, name) for name in ["Drinks", "Grills", "Wraps"])

    assert read_error(reorder_categories(owner, [grills, drinks])) == (409, "categories_changed")
    assert list_categories(owner) == ["Drinks", "Grills", "Wraps"]


def test_reorder_with_a_duplicate_id_is_refused(owner):
    category = create_category(owner, "Wraps")

    assert read_error(reorder_categories(owner, [category] * 2)) == (422, "invalid_input")


def test_product_created_during_a_reorder_is_listed_with_its_category(owner):
    drinks, wraps = (create_category(owner, name) for name in ["Drinks", "Wraps"])
    create_product(owner, name="Ayran", categoryId=drinks["id"])

    run_concurrently(
        lambda: reorder_categories(owner, [wraps, drinks]),
        lambda: post_product(owner, name="Falafel", categoryId=wraps["id"]),
    )

    assert list_product_names(owner) == ["Falafel", "Ayran"]


def test_delete_moves_products_to_uncategorised(owner):
    category = create_category(owner, "Drinks")
    product = create_product(owner, name="Tea", categoryId=category["id"])
    create_product(owner, name="Baklava")

    read_json(owner.delete(f"/categories/{category['id']}"))

    assert get_product(owner, product)["categoryId"] is None
    assert list_product_names(owner) == ["Baklava", "Tea"]
