import asyncio
import json
from contextlib import AsyncExitStack
from dataclasses import replace
from functools import partial

import httpx
import pytest
from pydantic import HttpUrl
from structlog.testing import capture_logs

from jaras.core.senders import DevicePlatform, PushMessage, PushOutcome
from jaras.core.settings import Settings
from jaras.main import create_push_sender

DATA = {"type": "new_order"}
ANDROID_MESSAGE = PushMessage("token", DevicePlatform.ANDROID, "Title", "نص", DATA, is_urgent=True)
IOS_MESSAGE = replace(ANDROID_MESSAGE, platform=DevicePlatform.IOS)
COMMON_FIELDS = {"notif_id": "0", "tokens": ["token"], "title": "Title", "message": "نص"}


class MockGateway:
    def __init__(self):
        self.logs = []
        self.request = None

    def handle_request(self, request):
        self.request = request
        return httpx.Response(200, json={"success": "ok", "counts": 1, "logs": self.logs})

    def get_notifications(self):
        return json.loads(self.request.content)["notifications"]


@pytest.fixture
def gateway():
    return MockGateway()


@pytest.fixture
def send_messages(monkeypatch):
    """Return a function that sends through the production sender, on a mock transport."""
    settings = Settings.model_construct(push_gateway_url=HttpUrl("http://gateway.invalid/gorush"))

    async def run_sender(handler, messages):
        create_client = partial(httpx.AsyncClient, transport=httpx.MockTransport(handler))
        monkeypatch.setattr(httpx, "AsyncClient", create_client)
        async with AsyncExitStack() as exit_stack:
            return await create_push_sender(settings, exit_stack).send_messages(messages)

    return lambda handler, messages: asyncio.run(run_sender(handler, messages))


def test_request_keeps_the_path_of_the_gateway_url(gateway, send_messages):
    assert send_messages(gateway.handle_request, [IOS_MESSAGE]) == [PushOutcome.SENT]
    assert gateway.request.method == "POST"
    assert gateway.request.url == "http://gateway.invalid/gorush/api/push"


def test_urgent_android_message_uses_the_orders_channel(gateway, send_messages):
    send_messages(gateway.handle_request, [ANDROID_MESSAGE])

    [notification] = gateway.get_notifications()
    assert notification == COMMON_FIELDS | {
        "platform": 2,
        "android": {
            "priority": "high",
            "notification": {"channel_id": "orders", "sound": "new_order.wav"},
        },
        "data": DATA,
    }


def test_urgent_ios_message_is_time_sensitive(gateway, send_messages):
    send_messages(gateway.handle_request, [IOS_MESSAGE])

    [notification] = gateway.get_notifications()
    assert notification == COMMON_FIELDS | {
        "platform": 1,
        "topic": "app.jaras.merchant",
        "priority": "high",
        "sound": "new_order.wav",
        "interruption_level": "time-sensitive",
        "data": {"body": DATA},
    }


def test_other_messages_use_the_updates_channel_and_default_sound(gateway, send_messages):
    messages = [replace(message, is_urgent=False) for message in (ANDROID_MESSAGE, IOS_MESSAGE)]

    send_messages(gateway.handle_request, messages)

    android, ios = gateway.get_notifications()
    assert android["android"]["notification"] == {"channel_id": "updates", "sound": "default"}
    assert (ios["sound"], ios["interruption_level"]) == ("default", "active")


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        ("BadDeviceToken", PushOutcome.INVALID_TOKEN),
        ("Unregistered", PushOutcome.INVALID_TOKEN),
        ("Requested entity was not found.", PushOutcome.INVALID_TOKEN),
        ("ExpiredProviderToken", PushOutcome.FAILED),
        ("DeviceTokenNotForTopic", PushOutcome.FAILED),
        ("max capacity reached", PushOutcome.FAILED),
    ],
)
def test_logged_failure_applies_only_to_its_message(gateway, send_messages, error, expected):
    gateway.logs = [{"notif_id": "1", "type": "failed-push", "token": "*****", "error": error}]

    outcomes = send_messages(gateway.handle_request, [IOS_MESSAGE] * 3)

    assert outcomes == [PushOutcome.SENT, expected, PushOutcome.SENT]


@pytest.mark.parametrize("status", [200, 302, 400, 503])
def test_unexpected_response_fails_every_message(send_messages, status):
    outcomes = send_messages(lambda _: httpx.Response(status, text="<html>"), [IOS_MESSAGE] * 2)

    assert outcomes == [PushOutcome.FAILED] * 2


def test_connection_error_fails_the_message(send_messages):
    def refuse_connection(_request):
        raise httpx.ConnectError("connection refused")

    assert send_messages(refuse_connection, [IOS_MESSAGE]) == [PushOutcome.FAILED]


def test_timeout_fails_the_message(send_messages, monkeypatch):
    monkeypatch.setattr("jaras.notifications.gorush.PUSH_TIMEOUT_SECONDS", 0)

    assert send_messages(lambda _: asyncio.Event().wait(), [IOS_MESSAGE]) == [PushOutcome.FAILED]


def test_missing_gateway_url_disables_push_and_is_logged():
    with capture_logs() as logs:
        assert create_push_sender(Settings.model_construct(), AsyncExitStack()) is None

    assert [entry["missing_setting"] for entry in logs] == ["PUSH_GATEWAY_URL"]
