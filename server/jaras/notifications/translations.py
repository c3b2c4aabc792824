"""The text of alerts in each language. Templates take `str.format` fields."""

from dataclasses import dataclass
from typing import NamedTuple

from babel import Locale

from jaras.core.language import Language
from jaras.notifications.kinds import AlertKind

# Templates by CLDR plural category. A category that is left out uses `other`.
PluralForms = dict[str, str]


class AlertText(NamedTuple):
    title: str
    body: str


@dataclass(frozen=True)
class Translation:
    locale: Locale
    templates: dict[AlertKind, AlertText]
    test_alert: AlertText
    amount: str
    fulfilments: dict[str, str]
    photo_message: str
    empty_comment: str
    items: PluralForms
    minutes: PluralForms
    messages: PluralForms
    stars: PluralForms


_ENGLISH = Translation(
    locale=Locale("en"),
    templates={
        AlertKind.NEW_ORDER: AlertText("New order #{number}", "{fulfilment} · {items} · {amount}"),
        AlertKind.ORDER_REMINDER: AlertText(
            "Order #{number} is still waiting", "Placed {minutes} ago. Accept or reject it now."
        ),
        AlertKind.ORDER_CANCELLED: AlertText(
            "Order #{number} was cancelled", "The customer cancelled it. No need to prepare it."
        ),
        AlertKind.ORDER_AUTO_REJECTED: AlertText(
            "You missed order #{number}",
            "Nobody answered in time, so it was rejected automatically.",
        ),
        AlertKind.MESSAGE: AlertText("{messages} from {customer} · Order #{number}", "{text}"),
        AlertKind.REVIEW: AlertText("{stars} from {customer} · Order #{number}", "{comment}"),
        AlertKind.PAYOUT: AlertText("Payout sent", "{amount} was paid out to you."),
    },
    test_alert=AlertText(
        "Test alert", "Alerts work on this phone. New orders will sound like this."
    ),
    amount="{symbol}\N{NO-BREAK SPACE}{value}",
    fulfilments={"delivery": "Delivery", "pickup": "Pickup"},
    photo_message="Photo",
    empty_comment="A rating with no comment",
    items={"one": "1 item", "other": "{count} items"},
    minutes={"one": "1 minute", "other": "{count} minutes"},
    messages={"one": "Message", "other": "{count} messages"},
    stars={"one": "1 star", "other": "{count} stars"},
)

_ARABIC = Translation(
    locale=Locale("ar"),
    templates={
        AlertKind.NEW_ORDER: AlertText("طلب جديد رقم {number}", "{fulfilment}، {items}، {amount}"),
        AlertKind.ORDER_REMINDER: AlertText(
            "الطلب رقم {number} ينتظر ردّك", "وصل قبل {minutes}. اقبله أو ارفضه الآن."
        ),
        AlertKind.ORDER_CANCELLED: AlertText(
            "تم إلغاء الطلب رقم {number}", "ألغى العميل الطلب، فلا داعي لتحضيره."
        ),
        AlertKind.ORDER_AUTO_REJECTED: AlertText(
            "فاتك الطلب رقم {number}", "انتهت مهلة الرد، فتم رفضه تلقائيًا."
        ),
        AlertKind.MESSAGE: AlertText("{messages} من {customer}، الطلب رقم {number}", "{text}"),
        AlertKind.REVIEW: AlertText("{stars} من {customer}، الطلب رقم {number}", "{comment}"),
        AlertKind.PAYOUT: AlertText("تم تحويل مستحقاتك", "تم تحويل {amount} إلى حسابك."),
    },
    test_alert=AlertText("تنبيه تجريبي", "التنبيهات تعمل على هذا الهاتف، وهذا صوت الطلب الجديد."),
    amount="\N{LEFT-TO-RIGHT ISOLATE}{value}\N{POP DIRECTIONAL ISOLATE}\N{NO-BREAK SPACE}{symbol}",
    fulfilments={"delivery": "توصيل", "pickup": "استلام من المتجر"},
    photo_message="صورة",
    empty_comment="تقييم بدون تعليق",
    items={
        "one": "صنف واحد",
        "two": "صنفان",
        "few": "{count} أصناف",
        "many": "{count} صنفًا",
        "other": "{count} صنف",
    },
    # The dual is genitive, because it follows a preposition.
    minutes={"one": "دقيقة", "two": "دقيقتين", "few": "{count} دقائق", "other": "{count} دقيقة"},
    messages={"one": "رسالة", "two": "رسالتان", "few": "{count} رسائل", "other": "{count} رسالة"},
    stars={"one": "نجمة واحدة", "two": "نجمتان", "other": "{count} نجوم"},
)

TRANSLATIONS = {Language.ENGLISH: _ENGLISH, Language.ARABIC: _ARABIC}
