"""Input past a limit is refused with a message that names the limit."""

import pytest
from PIL import Image
from websockets.exceptions import ConnectionClosed

from jaras.metadata import METADATA
from tests.api.mutations import list_request_fields, replace_field
from tests.api.valid_requests import build_valid_request
from tests.support.media import JPEG_CONTENT, encode_image, post_image
from tests.support.openapi import OPERATIONS
from tests.support.orders import create_line, post_order

MEGABYTE = 1024 * 1024
OVERSIZED_VALUES = {"string": "9" * 10_000, "integer": 10**12, "number": 1e12}


def assert_refusal(response, status_code, limit_text):
    assert response.status_code == status_code
    assert limit_text in response.json()["message"]


def test_streamed_json_without_content_length_is_limited(scenario):
    chunks = iter([b" " * 1024] * 257)

    response = scenario.owner.request("POST", "/stores", content=chunks)

    assert_refusal(response, 413, "262144 bytes")


def test_frame_size_is_limited(scenario):
    with scenario.owner.open_socket() as socket:
        socket.connection.send("x" * (16 * 1024 + 1))

        with pytest.raises(ConnectionClosed, match=r"1009.*16384 bytes"):
            socket.receive_frame("error")


@pytest.mark.parametrize("purpose", ["product", "logo"])
def test_store_image_size_is_limited(scenario, purpose):
    response = post_image(scenario.owner, purpose, JPEG_CONTENT.ljust(5 * MEGABYTE + 1))

    assert_refusal(response, 413, f"{5 * MEGABYTE} bytes")


@pytest.mark.parametrize("excess_bytes", [1, MEGABYTE])
def test_chat_photo_size_is_limited(scenario, excess_bytes):
    content = JPEG_CONTENT.ljust(10 * MEGABYTE + excess_bytes)

    response = post_image(scenario.customer, "chat", content, orderId=scenario.new_order["id"])

    assert_refusal(response, 413, f"{10 * MEGABYTE} bytes")


def test_image_resolution_is_limited(scenario):
    content = encode_image(Image.new("1", (8000, 8001)), "PNG")

    assert_refusal(post_image(scenario.owner, "product", content), 422, "64")


@pytest.mark.parametrize(("line_count", "qty", "limit_text"), [(101, 1, "100"), (1, 1000, "999")])
def test_order_size_is_limited(scenario, line_count, qty, limit_text):
    items = [create_line(scenario.product, qty)] * line_count

    assert_refusal(post_order(scenario.customer, scenario.owner, items), 422, limit_text)


@pytest.mark.parametrize(
    ("operation_id", "table_name", "limit"),
    [
        ("create_product", "products", 20_000),
        ("create_category", "categories", 200),
        ("create_zone", "delivery_zones", 100),
    ],
)
def test_row_count_is_limited(server, scenario, send_isolated, operation_id, table_name, limit):
    columns = ", ".join(set(METADATA.tables[table_name].columns.keys()) - {"id", "name"})
    server.execute_sql(
        f"INSERT INTO {table_name} (id, name, {columns})"
        f" SELECT gen_random_uuid(), number, {columns}"
        f" FROM {table_name}, generate_series(2, {limit}) number WHERE store_id = :store_id",
        store_id=scenario.owner.store_id,
    )

    response = send_isolated(operation_id, build_valid_request(scenario, operation_id))

    assert_refusal(response, 422, f"The limit is {limit} ")


def test_every_text_and_number_field_has_a_maximum(scenario, send_isolated):
    unlimited_fields = []

    for operation_id, operation in OPERATIONS.items():
        request = build_valid_request(scenario, operation_id)
        for path, schema in list_request_fields(operation, request):
            if path[0] != "path" and (value := OVERSIZED_VALUES.get(schema.get("type"))):
                response = send_isolated(operation_id, replace_field(request, path, value))
                if response.status_code != 422:
                    unlimited_fields.append((operation_id, path, response.status_code))

    assert unlimited_fields == []
