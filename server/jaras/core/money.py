"""Amounts: two decimals, rounded half up, written as strings in JSON."""

import re
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import BeforeValidator, WithJsonSchema

from jaras.core.text import normalize_typed_text

ZERO = Decimal("0.00")
MAX_AMOUNT = Decimal("999999999.99")

_CENT = Decimal("0.01")
_DECIMAL_NUMBER = re.compile(r"[-+]?([0-9]{1,20}[.,]?[0-9]{0,20}|[.,][0-9]{1,20})")
_GROUPED_NUMBER = re.compile(r"[-+]?[0-9]{1,3}([,٬][0-9]{3}){1,6}(\.[0-9]+)?")
_AMBIGUOUS_NUMBER = re.compile(r"[-+]?[0-9]{1,3},[0-9]{3}")
_ASCII_SYMBOLS = str.maketrans("٫،−", ".,-")


def round_money(amount: Decimal) -> Decimal:
    return amount.quantize(_CENT, ROUND_HALF_UP)


def format_money(amount: Decimal) -> str:
    return f"{amount:z.2f}"


def parse_amount(value: object) -> Decimal:
    """Parse a typed amount. Raise ValueError if it is ambiguous or has more than 2 decimals."""
    text = normalize_typed_text(str(value)).translate(_ASCII_SYMBOLS)
    if _AMBIGUOUS_NUMBER.fullmatch(text):
        raise ValueError(f"{text} is ambiguous; write it without a thousands separator")
    if _GROUPED_NUMBER.fullmatch(text):
        text = re.sub("[,٬]", "", text)
    if not _DECIMAL_NUMBER.fullmatch(text):
        raise ValueError("must be a decimal amount such as 12.50")
    text = text.replace(",", ".")
    if len(text.partition(".")[2]) > 2:
        raise ValueError("must have at most 2 decimals")
    amount = Decimal(text)
    if abs(amount) > MAX_AMOUNT:
        raise ValueError(f"must be at most {MAX_AMOUNT}")
    return round_money(amount)


_STRING_SCHEMA = WithJsonSchema({"type": "string", "examples": ["40.00"]})

# An amount in a response. Its value has two decimals, as NUMERIC columns and `round_money` give.
Money = Annotated[Decimal, _STRING_SCHEMA]
# A signed amount in a request. Add `Field(gt=0)` or `Field(ge=0)` to restrict the sign.
MoneyInput = Annotated[Decimal, BeforeValidator(parse_amount), _STRING_SCHEMA]
