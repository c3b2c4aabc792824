"""Reviews of past orders, some with a reply."""

from dataclasses import dataclass
from datetime import timedelta

import time_machine
from sqlalchemy import select

from jaras.orders.models import Order
from jaras.reviews.models import Review
from jaras.reviews.schemas import ReplyUpdate, ReviewCreate
from jaras.reviews.submission import insert_review, save_reply
from jaras_dev.seed.context import SeedContext

_ORDERS_PER_REVIEW = 23
_REVIEW_DELAY = timedelta(minutes=40)
_REPLY_DELAY = timedelta(hours=3)


@dataclass(frozen=True)
class ScriptedReview:
    rating: int
    comment: str = ""
    reply: str | None = None


# Newest first.
RESTAURANT_REVIEWS = [
    ScriptedReview(5, "أفضل شاورما في العليا، والثوم ولا غلطة"),
    ScriptedReview(2, "The food was cold and the sauce was missing."),
    ScriptedReview(5, "Ready exactly when promised, and still hot.", "Thank you! See you soon."),
    ScriptedReview(4, "الأكل لذيذ لكن الكمية أقل من المعتاد", "شكراً لملاحظتك، راجعناها مع المطبخ."),
    ScriptedReview(5),
    ScriptedReview(5, "They took my sesame allergy seriously and even sent a photo."),
    ScriptedReview(
        3,
        "Tasty, but it took longer than the app said.",
        "Sorry for the wait. We have added a cook for the evening rush.",
    ),
    ScriptedReview(5, "تغليف مرتب وتعامل راقٍ", "نورتنا، وبالعافية."),
    ScriptedReview(4, "Generous portions for the price."),
    ScriptedReview(1, "وصلني طلب شخص آخر", "نعتذر منك. أصبحنا نطابق رقم الطلب قبل كل تسليم."),
    ScriptedReview(5, "Our office orders every week. Never a mistake.", "Our best to the team!"),
    ScriptedReview(5, "كل شيء طازج"),
    ScriptedReview(4),
    ScriptedReview(5, "The only place I trust after a night shift."),
    ScriptedReview(5, "سرعة ونظافة وطعم ثابت", "شهادة نعتز بها، شكراً لك."),
    ScriptedReview(4, "Please add a wholemeal option.", "Good idea. We are trying one out."),
    ScriptedReview(5),
    ScriptedReview(3, "الملح زائد قليلاً هذه المرة"),
    ScriptedReview(5, "Tastes like home."),
    ScriptedReview(5, "الأطفال يحبونه، صار طلبنا كل خميس"),
    ScriptedReview(4, "Well packed, nothing spilled."),
    ScriptedReview(5),
]
CAFE_REVIEWS = [
    ScriptedReview(5, "القهوة موزونة والهيل واضح"),
    ScriptedReview(4, "Lovely, if a little sweet.", "Thank you! Ask for the syrup on the side."),
    ScriptedReview(5, "وصل الطلب ساخناً", "بالعافية، حيّاك دائماً."),
    ScriptedReview(3, "تأخر الطلب قليلاً"),
]


async def insert_reviews(
    seed: SeedContext, completed_orders: list[Order], scripts: list[ScriptedReview]
) -> None:
    """Spread `scripts` over the latest of `completed_orders`, which are oldest first."""
    for order, script in zip(completed_orders[::-_ORDERS_PER_REVIEW], scripts, strict=False):
        with time_machine.travel(min(order.updated_at + _REVIEW_DELAY, seed.now)):
            content = ReviewCreate(rating=script.rating, comment=script.comment)
            await insert_review(seed.session, order, content)
        if script.reply:
            reviews = await seed.session.scalars(select(Review).filter_by(order_id=order.id))
            with time_machine.travel(min(order.updated_at + _REPLY_DELAY, seed.now)):
                await save_reply(seed.session, reviews.one(), ReplyUpdate(reply=script.reply))
