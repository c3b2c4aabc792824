"""Push delivery through the operator's Gorush, which reports failures only with `core.sync` on."""

import asyncio
from collections.abc import Sequence

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from jaras.core.senders import PUSH_TIMEOUT_SECONDS, DevicePlatform, PushMessage, PushOutcome

_PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# Gorush forwards the reason from APNs, or the message from FCM, and no error code.
_INVALID_TOKEN_ERRORS = (
    "baddevicetoken",
    "expiredtoken",
    "unregistered",
    "notregistered",
    "requested entity was not found",
    "not a valid fcm registration token",
)

logger = structlog.get_logger()


class _PushLogEntry(BaseModel):
    # The index of the message in the request. The entry's token is masked, so it is no key.
    notif_id: int
    type: str
    error: str


class _PushResponse(BaseModel):
    logs: list[_PushLogEntry]


class GorushPushSender:
    """`client` has the gateway's address as its `base_url`. `ios_topic` is the bundle id."""

    def __init__(self, client: httpx.AsyncClient, ios_topic: str) -> None:
        self._client = client
        self._ios_topic = ios_topic

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        try:
            errors_by_index = await self._post_messages(messages)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            # The error's text is left out: it quotes the URL, which can hold credentials.
            status = (
                error.response.status_code if isinstance(error, httpx.HTTPStatusError) else None
            )
            logger.warning("push_gateway_failed", error=type(error).__name__, status=status)
            return [PushOutcome.FAILED] * len(messages)
        if errors_by_index:
            logger.warning("push_rejected", errors=sorted(set(errors_by_index.values())))
        return [_get_outcome(errors_by_index.get(index)) for index in range(len(messages))]

    async def _post_messages(self, messages: Sequence[PushMessage]) -> dict[int, str]:
        """Return the error of each message that failed, by its index in `messages`."""
        notifications = [
            {
                "notif_id": str(index),
                "tokens": [message.token],
                "platform": _PLATFORM_CODES[message.platform],
                "title": message.title,
                "message": message.body,
                **self._build_platform_fields(message),
            }
            for index, message in enumerate(messages)
        ]
        # httpx's own timeout applies to each read, not to the whole request.
        async with asyncio.timeout(PUSH_TIMEOUT_SECONDS):
            response = await self._client.post(
                "/api/push", json={"notifications": notifications}, timeout=None
            )
        logs = _PushResponse.model_validate_json(response.raise_for_status().content).logs
        return {entry.notif_id: entry.error for entry in logs if entry.type == "failed-push"}

    def _build_platform_fields(self, message: PushMessage) -> dict[str, object]:
        """Every message has high priority, because an idle phone defers normal priority."""
        sound = "new_order.wav" if message.is_urgent else "default"
        if message.platform is DevicePlatform.IOS:
            return {
                "topic": self._ios_topic,
                "priority": "high",
                "sound": sound,
                "interruption_level": "time-sensitive" if message.is_urgent else "active",
                # On iOS, expo-notifications reads custom data only from the `body` key.
                "data": {"body": message.data},
            }
        notification = {"channel_id": "orders" if message.is_urgent else "updates", "sound": sound}
        return {"android": {"priority": "high", "notification": notification}, "data": message.data}


def _get_outcome(error: str | None) -> PushOutcome:
    if error is None:
        return PushOutcome.SENT
    if any(substring in error.lower() for substring in _INVALID_TOKEN_ERRORS):
        return PushOutcome.INVALID_TOKEN
    return PushOutcome.FAILED
