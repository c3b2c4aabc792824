"""The interfaces through which the server sends e-mail and push notifications."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from typing import Protocol

# Gorush's default `core.max_notification`.
MAX_PUSH_BATCH_SIZE = 100
PUSH_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    token: str
    platform: DevicePlatform
    title: str
    body: str
    data: dict[str, str]
    # An urgent message plays the order sound and is delivered as time-sensitive.
    is_urgent: bool


class PushOutcome(Enum):
    SENT = auto()
    FAILED = auto()
    INVALID_TOKEN = auto()


class PushSender(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        """Return one outcome for each of `messages`, in order, within `PUSH_TIMEOUT_SECONDS`.

        `messages` has 1 to `MAX_PUSH_BATCH_SIZE` items.
        """
        ...
