from uuid import uuid4

from jaras.catalog.events import publish_products_changed
from tests.support.callers import create_staff
from tests.support.catalog import (
    adjust_stock,
    create_category,
    create_product,
    patch_product,
    reorder_categories,
    set_availability,
)


def test_each_product_change_is_published(server, owner):
    with owner.open_socket() as socket:
        product = create_product(owner)
        patch_product(owner, product, trackStock=True)
        adjust_stock(owner, product, 1)
        set_availability(owner, product, available=False)
        owner.delete(f"/products/{product['id']}")
        frames = server.drain_frames(socket, owner)

    data = {"storeId": owner.store_id, "productIds": [product["id"]]}
    assert frames == [{"type": "products.updated", "data": data}] * 5


def test_each_category_change_is_published(server, owner):
    with owner.open_socket() as socket:
        category = create_category(owner, "Wraps")
        owner.patch(f"/categories/{category['id']}", name="Grills")
        reorder_categories(owner, [category])
        owner.delete(f"/categories/{category['id']}")
        frames = server.drain_frames(socket, owner)

    assert frames == [{"type": "categories.updated", "data": {"storeId": owner.store_id}}] * 4


def test_member_without_products_receives_no_frames(server, owner):
    staff = create_staff(server, owner, ["orders"])
    with staff.open_socket() as socket:
        create_product(owner, categoryId=create_category(owner, "Wraps")["id"])

        assert server.drain_frames(socket, staff) == []


def test_large_change_is_split_across_frames(server, owner):
    product_ids = [uuid4() for _ in range(250)]

    async def publish_change(session):
        publish_products_changed(session, owner.store_id, product_ids)

    with owner.open_socket() as socket:
        server.run_transaction(publish_change)
        frames = server.drain_frames(socket, owner)

    assert [len(frame["data"]["productIds"]) for frame in frames] == [100, 100, 50]
