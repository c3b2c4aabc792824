from types import SimpleNamespace
from uuid import uuid4

import pytest

from jaras.core.clock import get_current_time
from jaras.core.language import Language
from jaras.notifications.kinds import AlertKind
from jaras.notifications.rendering import render_notification

PARAMETERS = {
    "number": 1042,
    "fulfilment": "delivery",
    "item_count": 3,
    "amount": "1039.24",
    "currency": "SAR",
    "elapsed_minutes": 10,
    "customer_name": "ليلى",
    "text": "",
    "rating": 2,
    "comment": "",
}


def render_alert(kind, language, **overrides):
    row = SimpleNamespace(
        id=uuid4(),
        store_id=uuid4(),
        user_id=uuid4(),
        ref_id=uuid4(),
        kind=kind,
        parameters=PARAMETERS | overrides,
        occurrence_count=1,
        read_at=None,
        created_at=get_current_time(),
    )
    return render_notification(row, language)


@pytest.mark.parametrize("kind", AlertKind)
def test_every_kind_is_translated(kind):
    english, arabic = render_alert(kind, Language.ENGLISH), render_alert(kind, Language.ARABIC)

    assert all([english.title, english.body, arabic.title, arabic.body])
    assert not any(char.isascii() and char.isalpha() for char in arabic.title + arabic.body)


@pytest.mark.parametrize(
    ("item_count", "expected"),
    [(1, "صنف واحد"), (2, "صنفان"), (3, "3 أصناف"), (11, "11 صنفًا"), (100, "100 صنف")],
)
def test_arabic_count_uses_its_plural_form(item_count, expected):
    alert = render_alert(AlertKind.NEW_ORDER, Language.ARABIC, item_count=item_count)

    assert alert.body.split("، ")[1] == expected


def test_amount_in_arabic_text_is_isolated_left_to_right():
    assert "\u20661,039.24\u2069\xa0ر.س" in render_alert(AlertKind.PAYOUT, Language.ARABIC).body


def test_arabic_name_in_english_text_is_isolated():
    alert = render_alert(AlertKind.REVIEW, Language.ENGLISH)

    assert alert.title == "2 stars from \u2068ليلى\u2069 · Order #1042"


def test_automatic_rejection_has_the_cancelled_type():
    alert = render_alert(AlertKind.ORDER_AUTO_REJECTED, Language.ENGLISH)

    assert (alert.type, alert.title) == ("order_cancelled", "You missed order #1042")
