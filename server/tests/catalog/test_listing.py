import pytest

from tests.support.callers import create_owner
from tests.support.catalog import create_category, create_product, list_product_names, patch_product
from tests.support.client import read_error, read_json


@pytest.fixture
def mixed_catalog(owner):
    wraps_id, drinks_id = (create_category(owner, name)["id"] for name in ["Wraps", "Drinks"])
    create_product(owner, name="Baklava")
    create_product(owner, name="Tea", categoryId=drinks_id, trackStock=True, stockQty=0)
    create_product(owner, name="ayran", categoryId=drinks_id, trackStock=True, stockQty=5)
    create_product(owner, name="Shawarma", categoryId=wraps_id, trackStock=True, stockQty=6)
    create_product(
        owner, name="Falafel", categoryId=wraps_id, discountType="percent", discountValue="10"
    )


@pytest.mark.usefixtures("mixed_catalog")
def test_list_is_ordered_by_category_then_name_with_uncategorised_last(owner):
    assert list_product_names(owner) == ["Falafel", "Shawarma", "ayran", "Tea", "Baklava"]


@pytest.mark.usefixtures("mixed_catalog")
@pytest.mark.parametrize("limit", [1, 2, 4])
def test_cursor_continues_across_categories(owner, limit):
    cursor = read_json(owner.get(f"{owner.store_path}/products", limit=limit))["nextCursor"]

    assert list_product_names(owner, cursor=cursor) == list_product_names(owner)[limit:]


def test_cursor_separates_identical_names_with_the_longest_search_key(owner):
    names = [create_product(owner, name="ﷺ" * 120)["name"] for _ in range(2)]

    cursor = read_json(owner.get(f"{owner.store_path}/products", limit=1))["nextCursor"]

    assert list_product_names(owner, cursor=cursor) == names[1:]


def test_list_holds_only_the_products_of_the_store(server, owner):
    create_product(create_owner(server))
    product = create_product(owner)

    assert read_json(owner.get(f"{owner.store_path}/products"))["items"] == [product]


def test_category_change_moves_the_product(owner):
    create_product(owner, name="Baklava")
    product = create_product(owner, name="Tea")

    patch_product(owner, product, categoryId=create_category(owner, "Drinks")["id"])

    assert list_product_names(owner) == ["Tea", "Baklava"]


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Chicken Shawarma", " SHAW "),
        ("Chicken Shawarma", "shawarma chicken"),
        ("قَهْوَة", "قهوه"),
        ("أرز بخاري", "ارز بخارى"),
        ("Water 330 ml", "٣٣٠"),
        ("100% juice", "%"),
        ("Combo_2", "_"),
        ("Half\\half", "\\"),
    ],
)
def test_search_finds_only_the_matching_name(owner, name, search):
    create_product(owner, name=name)
    create_product(owner, name="Chicken soup")

    assert list_product_names(owner, search=search) == [name]


def test_search_uses_the_current_name(owner):
    patch_product(owner, create_product(owner, name="Tea"), name="Coffee")

    assert list_product_names(owner, search="coffee") == ["Coffee"]


@pytest.mark.usefixtures("mixed_catalog")
@pytest.mark.parametrize(
    ("product_filter", "expected"),
    [("low_stock", ["ayran"]), ("sold_out", ["Tea"]), ("on_offer", ["Falafel"])],
)
def test_filter_selects_matching_products(owner, product_filter, expected):
    assert list_product_names(owner, filter=product_filter) == expected


@pytest.mark.usefixtures("mixed_catalog")
def test_counts_match_the_filters(owner):
    create_product(owner, trackStock=True, stockQty=0)

    counts = read_json(owner.get(f"{owner.store_path}/product-counts"))

    assert counts == {"total": 6, "uncategorised": 2, "lowStock": 1, "soldOut": 2, "onOffer": 1}


@pytest.mark.usefixtures("mixed_catalog")
@pytest.mark.parametrize("resource", ["products", "product-counts", "categories"])
def test_read_runs_one_statement_after_authentication(server, owner, resource):
    with server.record_statements() as statements:
        read_json(owner.get(f"{owner.store_path}/{resource}"))

    assert len(statements) == 2


@pytest.mark.usefixtures("mixed_catalog")
def test_customer_catalog_has_categories_prices_and_stock_state(owner, customer):
    items = read_json(customer.get(f"/customer{owner.store_path}/products"))["items"]

    assert [(item["categoryName"], item["discountedPrice"], item["soldOut"]) for item in items] == [
        ("Wraps", "45.00", False),
        ("Wraps", "50.00", False),
        ("Drinks", "50.00", False),
        ("Drinks", "50.00", True),
        (None, "50.00", False),
    ]


def test_customer_catalog_omits_staff_fields(owner, customer):
    create_product(owner)

    [item] = read_json(customer.get(f"/customer{owner.store_path}/products"))["items"]

    assert item.keys().isdisjoint({"discountStart", "discountValue", "reservedQty", "stockQty"})


def test_catalog_of_an_archived_store_is_not_found(server, owner, customer):
    server.execute_sql("UPDATE stores SET archived_at = created_at")

    assert read_error(customer.get(f"/customer{owner.store_path}/products")) == (404, "not_found")
