import pytest

from jaras.core.text import create_search_key


@pytest.mark.parametrize(
    ("variant", "expected"),
    [
        ("  Café  LATTE ", "cafe latte"),
        ("شَاوِرْمَا", "شاورما"),
        ("أحمد إبراهيم آدم", "احمد ابراهيم ادم"),
        ("قهوة", "قهوه"),
        ("ليلى", "ليلي"),
        ("عصـــير ٢", "عصير 2"),
    ],
)
def test_search_key_folds_spelling_variant(variant, expected):
    assert create_search_key(variant) == expected
