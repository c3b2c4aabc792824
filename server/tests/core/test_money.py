from decimal import Decimal

import pytest

from jaras.core.money import format_money, parse_amount, round_money


@pytest.mark.parametrize(
    "typed", ["12.50", "١٢٫٥٠", "۱۲٫۵", "12,50", " 12.5 ", "\u200f12.50", 12.5]
)
def test_typed_amount_equals_clean_amount(typed):
    assert str(parse_amount(typed)) == "12.50"


@pytest.mark.parametrize("typed", ["1,250.00", "١٬٢٥٠"])
def test_unambiguous_thousands_separator_is_accepted(typed):
    assert parse_amount(typed) == 1250


def test_ambiguous_amount_is_refused():
    with pytest.raises(ValueError, match="ambiguous"):
        parse_amount("1,250")


@pytest.mark.parametrize("typed", ["12.505", "1.250"])
def test_third_decimal_is_refused(typed):
    with pytest.raises(ValueError, match="at most 2 decimals"):
        parse_amount(typed)


@pytest.mark.parametrize("typed", ["", "abc", "NaN", "1e9", "1.2.3", "١٢٬٥٠", None, True])
def test_non_number_is_refused(typed):
    with pytest.raises(ValueError, match="decimal amount"):
        parse_amount(typed)


def test_amount_above_maximum_is_refused():
    with pytest.raises(ValueError, match="at most 999999999"):
        parse_amount("1000000000")


def test_half_cent_rounds_up():
    assert round_money(Decimal("0.125")) == Decimal("0.13")


def test_negative_zero_is_formatted_without_sign():
    assert format_money(Decimal("-0.00")) == "0.00"
