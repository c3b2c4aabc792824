"""The output of a real uvicorn process, whose loggers differ from those of the test process."""

import re

import pytest
from websockets.exceptions import InvalidStatus

from tests.support.callers import PASSWORD
from tests.support.chat import post_message, send_message, send_message_frame
from tests.support.client import ApiClient, read_error, read_json
from tests.support.concurrency import wait_until
from tests.support.database import create_scratch_database, query_database
from tests.support.orders import place_order
from tests.support.process import MARKETPLACE_API_KEY, run_server_process
from tests.support.smtp import run_smtp_server
from tests.support.team import create_invite, redeem_anonymously

MESSAGE_TEXT = "Ring the second bell"
# Storing this text violates a constraint, and PostgreSQL's error then quotes the whole row.
FAILING_TEXT = "Leave it with the neighbour"


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as recording_server:
        yield recording_server


@pytest.fixture(scope="module")
def server(tmp_path_factory, smtp_server):
    directory, smtp_url = tmp_path_factory.mktemp("logs"), f"smtp://{smtp_server.address}"
    with create_scratch_database() as database_url:
        query_database(database_url, f"ALTER TABLE messages ADD CHECK (text <> '{FAILING_TEXT}')")
        with run_server_process(database_url, directory, SMTP_URL=smtp_url) as server_process:
            yield server_process


@pytest.fixture
def order(owner, customer):
    return place_order(customer, owner)


def find_logged_values(server, *values):
    log = server.log_path.read_text()
    # A preceding dot marks the microseconds of a timestamp, which can equal a code.
    return [value for value in values if re.search(rf"(?<![\w.]){re.escape(value)}(?!\w)", log)]


def list_request_entries(server, response):
    request_id = response.headers["X-Request-Id"]
    return [entry for entry in server.read_log_entries() if entry.get("request_id") == request_id]


def test_every_line_is_a_json_entry(server, owner, order):
    with owner.open_socket():
        post_message(owner, order, text=FAILING_TEXT)

    entries = server.read_log_entries()

    assert set.intersection(*map(set, entries)) == {"event", "level", "timestamp"}


def test_request_is_logged_under_the_id_in_its_response(server, owner):
    [entry] = list_request_entries(server, owner.get(owner.store_path))

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/stores/{store_id}", 200)


def test_unexpected_error_is_logged_under_the_id_in_its_response(server, owner, order):
    response = post_message(owner, order, text=FAILING_TEXT)

    assert read_error(response) == (500, "internal_error")
    assert "CheckViolationError" in list_request_entries(server, response)[0]["exception"]


def test_tokens_are_not_logged(server, owner, customer):
    refused_client = ApiClient(server.http, "refused-token")

    with owner.open_socket(), customer.open_socket():
        pass
    with pytest.raises(InvalidStatus), refused_client.open_socket():
        pass

    tokens = owner.token, customer.token, refused_client.token, MARKETPLACE_API_KEY
    assert "/ws?token=[redacted]" in server.log_path.read_text()
    assert find_logged_values(server, *tokens) == []


def test_passwords_are_not_logged(server, owner):
    passwords = PASSWORD, "incorrect-password", "overlong" * 20

    for password in passwords:
        server.anonymous.post("/auth/login", email=owner.email, password=password)

    assert find_logged_values(server, *passwords) == []


def test_invite_code_is_not_logged(server, owner):
    code = create_invite(owner)["code"]

    read_json(redeem_anonymously(server, code))

    assert find_logged_values(server, code) == []


def test_reset_code_and_recipient_are_not_logged(server, smtp_server, owner):
    server.anonymous.post("/auth/forgot-password", email=owner.email)
    code = re.search(r"[0-9]{6}", wait_until(lambda: smtp_server.message).get_content()).group()

    fields = {"email": owner.email, "code": code, "newPassword": "new-password"}
    read_json(server.anonymous.post("/auth/reset-password", **fields))

    assert find_logged_values(server, *fields.values()) == []


def test_message_text_is_not_logged(server, owner, customer, order):
    with owner.open_socket() as socket:
        send_message_frame(socket, order, text=MESSAGE_TEXT)
        socket.receive_frame("message.new")
        send_message(customer, order, text=MESSAGE_TEXT)

    assert find_logged_values(server, MESSAGE_TEXT) == []


def test_parameters_of_failed_statement_are_not_logged(server, owner, order):
    with owner.open_socket() as socket:
        send_message_frame(socket, order, text=FAILING_TEXT)
        assert socket.receive_frame("error")["code"] == "internal_error"
        assert post_message(owner, order, text=FAILING_TEXT).status_code == 500

    assert find_logged_values(server, FAILING_TEXT) == []
