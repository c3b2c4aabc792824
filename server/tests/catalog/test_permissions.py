from tests.support.callers import create_owner, create_staff
from tests.support.catalog import create_category, create_product, list_product_names

ROUTES = [
    "GET /stores/{store_id}/products",
    "POST /stores/{store_id}/products",
    "GET /stores/{store_id}/product-counts",
    "GET /products/{product_id}",
    "PATCH /products/{product_id}",
    "DELETE /products/{product_id}",
    "PUT /products/{product_id}/availability",
    "POST /products/{product_id}/stock-adjustments",
    "GET /stores/{store_id}/categories",
    "POST /stores/{store_id}/categories",
    "PUT /stores/{store_id}/category-order",
    "PATCH /categories/{category_id}",
    "DELETE /categories/{category_id}",
]


def collect_status_codes(caller, owner):
    """Return the distinct status codes that `caller` gets on the catalog of `owner`."""
    ids = {
        "store_id": owner.store_id,
        "product_id": create_product(owner)["id"],
        "category_id": create_category(owner, "Wraps")["id"],
    }
    return {caller.request(*route.format(**ids).split(), json={}).status_code for route in ROUTES}


def test_routes_require_a_token(server, owner):
    assert collect_status_codes(server.anonymous, owner) == {401}


def test_routes_refuse_a_customer_token(owner, customer):
    assert collect_status_codes(customer, owner) == {401}


def test_routes_require_the_products_permission(server, owner):
    staff = create_staff(server, owner, ["orders", "settings", "finance", "reviews"])

    assert collect_status_codes(staff, owner) == {403}


def test_catalog_of_another_store_is_not_found(server, owner):
    assert collect_status_codes(create_owner(server), owner) == {404}


def test_products_permission_is_sufficient(server, owner):
    staff = create_staff(server, owner, ["products"])

    create_product(staff, name="Tea")

    assert list_product_names(staff) == ["Tea"]
