from datetime import timedelta
from uuid import uuid4

import pytest

from jaras.media import jobs
from jaras.media.models import MediaPurpose
from jaras.media.references import require_uploads
from tests.support.catalog import create_product, patch_product, post_product
from tests.support.client import read_error, read_json
from tests.support.media import upload_image
from tests.support.orders import place_order


@pytest.fixture
def run_cleanup_after(server, clock):
    def run_cleanup(hours):
        clock.shift(timedelta(hours=hours))
        server.run_job(jobs.delete_unused_uploads)

    return run_cleanup


@pytest.fixture
def url(owner):
    return upload_image(owner, "product")


def test_unused_upload_is_kept_for_a_day(owner, url, run_cleanup_after):
    run_cleanup_after(hours=23)

    assert owner.get(url).status_code == 200


def test_unused_upload_is_deleted_after_a_day(owner, url, run_cleanup_after):
    run_cleanup_after(hours=25)

    assert owner.get(url).status_code == owner.get(url, size="thumbnail").status_code == 404
    assert read_error(post_product(owner, imageUrls=[url])) == (422, "unknown_upload")


def test_product_image_is_kept_and_not_checked_again(server, owner, url, run_cleanup_after):
    create_product(owner, imageUrls=[url])
    run_cleanup_after(hours=25)

    with server.record_statements() as statements:
        run_cleanup_after(hours=25)

    assert owner.get(url).status_code == 200
    assert len(statements) == 1


def test_image_removed_from_a_product_is_deleted(owner, url, run_cleanup_after):
    product = create_product(owner, imageUrls=[url])
    run_cleanup_after(hours=25)

    patch_product(owner, product, imageUrls=[])
    run_cleanup_after(hours=25)

    assert owner.get(url).status_code == 404


def test_shared_image_is_deleted_with_its_last_product(owner, url, run_cleanup_after):
    status_codes = []
    for product in [create_product(owner, imageUrls=[url]) for _ in range(2)]:
        owner.delete(f"/products/{product['id']}")
        run_cleanup_after(hours=25)
        status_codes.append(owner.get(url).status_code)

    assert status_codes == [200, 404]


def test_logo_is_kept_until_it_is_cleared(owner, run_cleanup_after):
    url = upload_image(owner, "logo")
    status_codes = []
    for logo_url in [url, None]:
        read_json(owner.patch(owner.store_path, logoUrl=logo_url))
        run_cleanup_after(hours=25)
        status_codes.append(owner.get(url).status_code)

    assert status_codes == [200, 404]


def test_only_a_sent_chat_photo_is_kept(owner, customer, run_cleanup_after):
    order_id = place_order(customer, owner)["id"]
    sent_url, unsent_url = (upload_image(owner, "chat", orderId=order_id) for _ in range(2))
    read_json(owner.post(f"/orders/{order_id}/messages", clientId=str(uuid4()), imageUrl=sent_url))

    run_cleanup_after(hours=25)

    assert [owner.get(url).status_code for url in [sent_url, unsent_url]] == [200, 404]


def test_upload_required_by_an_open_transaction_is_kept(server, owner, clock, url):
    clock.shift(timedelta(hours=25))

    async def run_cleanup_during_save(session):
        await require_uploads(session, [url], MediaPurpose.PRODUCT, owner.store_id)
        await jobs.delete_unused_uploads(server.context)

    server.run_transaction(run_cleanup_during_save)

    assert owner.get(url).status_code == 200


def test_one_run_processes_every_batch(server, owner, run_cleanup_after, monkeypatch):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    for _ in range(5):
        upload_image(owner, "product")

    run_cleanup_after(hours=25)

    assert server.execute_sql("SELECT url FROM uploads") == []
