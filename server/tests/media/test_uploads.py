import pytest

from jaras.media import uploads
from jaras.media.images import normalize_image
from tests.support.callers import create_owner, create_staff
from tests.support.client import read_error
from tests.support.media import JPEG_CONTENT, post_image, upload_image


@pytest.mark.parametrize(
    ("purpose", "permission", "expected_status"),
    [
        ("product", "products", 200),
        ("product", "settings", 403),
        ("logo", "settings", 200),
        ("logo", "products", 403),
    ],
)
def test_purpose_requires_its_permission(server, owner, purpose, permission, expected_status):
    staff = create_staff(server, owner, [permission])

    assert post_image(staff, purpose).status_code == expected_status


def test_upload_requires_store_membership(server, owner, customer):
    callers = [server.anonymous, customer, create_owner(server)]

    responses = [post_image(caller, "product", storeId=owner.store_id) for caller in callers]

    assert [response.status_code for response in responses] == [401, 403, 404]


@pytest.mark.parametrize(
    ("purpose", "sent_field", "missing_field"),
    [("product", "orderId", "storeId"), ("chat", "storeId", "orderId")],
)
def test_missing_id_is_named_in_the_error(owner, purpose, sent_field, missing_field):
    response = post_image(owner, purpose, **{sent_field: owner.store_id})

    assert read_error(response) == (422, "invalid_input")
    assert list(response.json()["details"]["fields"]) == [missing_field]


def test_request_without_a_file_is_refused(owner):
    form = {"purpose": "product", "storeId": owner.store_id, "file": "photo.jpg"}

    assert read_error(owner.request("POST", "/media", data=form)) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("excess_bytes", "expected"), [(0, (200, None)), (1, (413, "payload_too_large"))]
)
def test_product_image_limit_is_5_megabytes(owner, excess_bytes, expected):
    content = JPEG_CONTENT.ljust(5 * 1024 * 1024 + excess_bytes, b"\0")

    assert read_error(post_image(owner, "product", content)) == expected


def test_image_processing_holds_no_database_connection(server, owner, monkeypatch):
    connection_counts = []

    def record_connection_count(file):
        connection_counts.append(server.context.database.engine.pool.checkedout())
        return normalize_image(file)

    monkeypatch.setattr(uploads, "normalize_image", record_connection_count)
    upload_image(owner, "product")

    assert connection_counts == [0]


@pytest.mark.parametrize("purpose", ["product", "logo"])
def test_public_image_is_cacheable_without_a_token(server, owner, purpose):
    response = server.anonymous.get(upload_image(owner, purpose))

    assert response.status_code == 200
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_matching_etag_returns_not_modified(owner):
    url = upload_image(owner, "product")

    response = owner.request("GET", url, headers={"If-None-Match": owner.get(url).headers["ETag"]})

    assert response.status_code == 304


@pytest.mark.parametrize("file_name", [f"{'0' * 32}.jpg", "photo.jpg", "%2e%2e", "%00.jpg"])
def test_unknown_file_name_is_not_found(server, file_name):
    assert read_error(server.anonymous.get(f"/media/public/{file_name}")) == (404, "not_found")


def test_openapi_types_the_file_as_binary(server):
    document = server.app.openapi()

    assert list(document["paths"]["/media"]["post"]["requestBody"]["content"]) == [
        "multipart/form-data"
    ]
    assert (
        document["components"]["schemas"]["UploadCreate"]["properties"]["file"]["format"]
        == "binary"
    )
