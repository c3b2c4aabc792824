"""Conversion of a stored alert to its text in the reader's language."""

from decimal import Decimal
from typing import Any

from babel.numbers import get_currency_symbol

from jaras.core.language import Language
from jaras.core.rows import ColumnRow
from jaras.notifications.kinds import TYPES_BY_KIND, AlertKind
from jaras.notifications.schemas import NotificationRead
from jaras.notifications.translations import TRANSLATIONS, PluralForms, Translation


def render_notification(row: ColumnRow, language: Language) -> NotificationRead:
    """Render `row`, which must have every column of `Notification`, in `language`."""
    translation = TRANSLATIONS[language]
    template = translation.templates[row.kind]
    fields = row.parameters | _format_fields(row, translation)
    return NotificationRead(
        id=row.id,
        store_id=row.store_id,
        user_id=row.user_id,
        type=TYPES_BY_KIND[row.kind],
        ref_id=row.ref_id,
        title=template.title.format_map(fields),
        body=template.body.format_map(fields),
        is_reminder=row.kind is AlertKind.ORDER_REMINDER,
        statement_month=row.parameters.get("statement_month"),
        read_at=row.read_at,
        created_at=row.created_at,
    )


def _isolate_direction(text: str) -> str:
    """Wrap `text` in a bidirectional isolate, so that it cannot reorder the text around it."""
    return f"\N{FIRST STRONG ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


def _format_fields(row: ColumnRow, translation: Translation) -> dict[str, str]:
    parameters = row.parameters
    match row.kind:
        case AlertKind.NEW_ORDER:
            return {
                "fulfilment": translation.fulfilments[parameters["fulfilment"]],
                "items": _format_count(parameters["item_count"], translation.items, translation),
                "amount": _format_amount(parameters, translation),
            }
        case AlertKind.ORDER_REMINDER:
            minutes = parameters["elapsed_minutes"]
            return {"minutes": _format_count(minutes, translation.minutes, translation)}
        case AlertKind.MESSAGE:
            return {
                "messages": _format_count(row.occurrence_count, translation.messages, translation),
                "customer": _isolate_direction(parameters["customer_name"]),
                "text": parameters["text"] or translation.photo_message,
            }
        case AlertKind.REVIEW:
            return {
                "stars": _format_count(parameters["rating"], translation.stars, translation),
                "customer": _isolate_direction(parameters["customer_name"]),
                "comment": parameters["comment"] or translation.empty_comment,
            }
        case AlertKind.PAYOUT:
            return {"amount": _format_amount(parameters, translation)}
        case _:
            return {}


def _format_count(count: int, forms: PluralForms, translation: Translation) -> str:
    return forms.get(translation.locale.plural_form(count), forms["other"]).format(count=count)


def _format_amount(parameters: dict[str, Any], translation: Translation) -> str:
    symbol = get_currency_symbol(parameters["currency"], translation.locale)
    return translation.amount.format(value=f"{Decimal(parameters['amount']):,.2f}", symbol=symbol)
