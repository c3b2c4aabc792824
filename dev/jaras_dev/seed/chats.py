"""Conversations on the recent orders."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from jaras.chat.messages import advance_read_marker, deliver_message
from jaras.chat.models import SenderType
from jaras.chat.participants import Participant
from jaras.chat.schemas import MessageCreate
from jaras.media.models import MediaPurpose
from jaras.orders.models import Order
from jaras_dev.seed.context import SeedContext
from jaras_dev.seed.uploads import upload_picture


@dataclass(frozen=True)
class ScriptedMessage:
    age_minutes: float
    side: SenderType
    text: str
    picture_slug: str | None = None


ALLERGY_CHAT = [
    ScriptedMessage(7, SenderType.CUSTOMER, "Please make sure there is no sesame"),
    ScriptedMessage(6, SenderType.STORE, "Of course. We will leave out the tahini too."),
    ScriptedMessage(4, SenderType.STORE, "We used this plain bread", picture_slug="chicken-wrap"),
    ScriptedMessage(2, SenderType.CUSTOMER, "ممتاز، شكراً لكم"),
]
DIRECTIONS_CHAT = [
    ScriptedMessage(13, SenderType.CUSTOMER, "الفيلا بعد المسجد مباشرة، الباب البني"),
    ScriptedMessage(10, SenderType.STORE, "أبشر، المندوب في الطريق إليك"),
]


async def insert_chat(
    seed: SeedContext, order: Order, user_id: UUID, chat: list[ScriptedMessage]
) -> None:
    """Send `chat`. Each sender has read the earlier messages, so only the last one is unread."""
    for script in chat:
        sender_id = user_id if script.side is SenderType.STORE else order.customer_id
        sender = Participant(sender_id, script.side, order)
        content = MessageCreate(client_id=uuid4(), text=script.text)
        if script.picture_slug:
            content.image_url = upload_picture(
                seed, script.picture_slug, MediaPurpose.CHAT, order.store_id, order.id
            )
        with seed.backdate_clock(script.age_minutes):
            result = await deliver_message(seed.session, sender, content)
            await advance_read_marker(seed.session, sender, result.message.id)
