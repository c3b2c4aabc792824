"""No input gives a server error. Only one field changes at a time, so the others stay valid."""

import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.api.mutations import (
    GENERATED_VALUES,
    list_extreme_values,
    list_fields,
    list_request_fields,
    replace_field,
)
from tests.api.valid_requests import build_valid_request
from tests.support.chat import create_message_fields
from tests.support.client import read_error
from tests.support.openapi import OPERATIONS, SCHEMAS

MALFORMED_DOCUMENTS = {
    "empty": b"",
    "null": b"null",
    "array": b"[]",
    "invalid_utf8": b'{"\xff": 1}',
    "surrogate_key": b'{"\\ud800": 1}',
    "deep_nesting": b"[" * 5000 + b"]" * 5000,
    "long_integer": b"9" * 10_000,
}
for_each_document = pytest.mark.parametrize(
    "document", MALFORMED_DOCUMENTS.values(), ids=MALFORMED_DOCUMENTS
)


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_extreme_value_gives_no_server_error(scenario, send_isolated, operation_id):
    request = build_valid_request(scenario, operation_id)
    failures = []

    for path, schema in list_request_fields(OPERATIONS[operation_id], request):
        for value in list_extreme_values(request, path, schema):
            response = send_isolated(operation_id, replace_field(request, path, value))
            if response.is_server_error or (response.is_error and "code" not in response.json()):
                failures.append((path, ascii(value)[:60], response.status_code))

    assert failures == []


def test_generated_value_gives_no_server_error(scenario, send_isolated):
    requests = {name: build_valid_request(scenario, name) for name in OPERATIONS}
    fields = [
        (operation_id, path)
        for operation_id, request in requests.items()
        for path, _schema in list_request_fields(OPERATIONS[operation_id], request)
    ]

    @settings(max_examples=400)
    @given(st.sampled_from(fields), GENERATED_VALUES)
    def check_mutation(field, value):
        operation_id, path = field
        response = send_isolated(operation_id, replace_field(requests[operation_id], path, value))
        assert not response.is_server_error

    check_mutation()


@for_each_document
@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/stores", "application/json"),
        ("/stores", "text/plain"),
        ("/media", "multipart/form-data"),
        ("/media", "multipart/form-data; boundary=x"),
        ("/media", "application/x-www-form-urlencoded"),
    ],
)
def test_malformed_body_is_invalid_input(scenario, path, content_type, document):
    headers = {"Content-Type": content_type}

    response = scenario.owner.request("POST", path, headers, content=document)

    assert read_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("path", ["/stores", "/marketplace/customer-sessions"])
@pytest.mark.parametrize("header", [b"Bearer", b"Bearer \xff", b"Bearer e30.e30.", b"Basic YTpi"])
def test_malformed_authorization_is_unauthenticated(server, path, header):
    response = server.anonymous.request("POST", path, {"Authorization": header}, json={})

    assert read_error(response) == (401, "unauthenticated")


@pytest.fixture(params=["owner", "customer"])
def socket(request, clients):
    with clients[request.param].open_socket() as frame_socket:
        yield frame_socket


def build_message_frame(scenario):
    data = create_message_fields(orderId=scenario.new_order["id"])
    return {"type": "message.send", "data": data}


def collect_error_codes(socket, payload):
    """Send `payload` and return the codes of its error frames. A pong proves the socket is open."""
    socket.connection.send(payload)
    socket.send_frame("ping")
    frames = socket.receive_frames_until("pong")
    return [frame["data"]["code"] for frame in frames if frame["type"] == "error"]


def test_extreme_frame_value_gives_no_internal_error(scenario, socket):
    frame = build_message_frame(scenario)

    for path, schema in list_fields(SCHEMAS["MessageSendFrame"], frame):
        for value in list_extreme_values(frame, path, schema):
            payload = json.dumps(replace_field(build_message_frame(scenario), path, value))
            assert "internal_error" not in collect_error_codes(socket, payload)


@settings(max_examples=50)
@given(data=st.data(), value=GENERATED_VALUES)
def test_generated_frame_value_gives_no_internal_error(scenario, socket, data, value):
    frame = build_message_frame(scenario)
    paths = [path for path, _schema in list_fields(SCHEMAS["MessageSendFrame"], frame)]

    payload = json.dumps(replace_field(frame, data.draw(st.sampled_from(paths)), value))

    assert "internal_error" not in collect_error_codes(socket, payload)


@for_each_document
def test_malformed_frame_is_invalid_input(socket, document):
    assert collect_error_codes(socket, document) == ["invalid_input"]


def test_frame_for_another_stores_order_is_refused(other_scenario, socket):
    payload = json.dumps(build_message_frame(other_scenario))

    assert collect_error_codes(socket, payload) == ["not_found"]
