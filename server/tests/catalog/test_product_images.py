import pytest

from tests.support.callers import create_owner
from tests.support.catalog import create_product, get_product, patch_product, post_product
from tests.support.client import read_error
from tests.support.media import upload_image


def test_image_order_is_kept(owner):
    urls = [upload_image(owner, "product") for _ in range(5)]
    product = create_product(owner, imageUrls=urls)

    patch_product(owner, product, imageUrls=urls[::-1])

    assert get_product(owner, product)["imageUrls"] == urls[::-1]


def test_sixth_image_is_refused(owner):
    urls = [upload_image(owner, "product") for _ in range(6)]

    assert read_error(post_product(owner, imageUrls=urls)) == (422, "invalid_input")


def test_upload_of_another_store_is_refused(server, owner):
    url = upload_image(create_owner(server), "product")

    assert read_error(post_product(owner, imageUrls=[url])) == (422, "unknown_upload")


def test_upload_with_another_purpose_is_refused(owner):
    url = upload_image(owner, "logo")

    assert read_error(post_product(owner, imageUrls=[url])) == (422, "unknown_upload")


@pytest.mark.parametrize("url", ["https://example.com/photo.jpg", "/media/public/missing.jpg"])
def test_url_that_is_not_an_upload_is_refused(owner, url):
    response = patch_product(owner, create_product(owner), imageUrls=[url])

    assert read_error(response) == (422, "unknown_upload")
