"""Normalization of text as people type it in Arabic and English."""

import re
import unicodedata

_ASCII_DIGITS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "01234567890123456789")
# Direction marks and zero-width characters, which keyboards and clipboards insert.
_FORMAT_CHARACTERS = re.compile("[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
# NFKD decomposition already separates hamza and madda from their base letters.
_ARABIC_BASE_LETTERS = str.maketrans("ٱىیةک", "اييهك", "ـ")


def normalize_typed_text(text: str) -> str:
    """Return `text` with ASCII digits, and without direction marks or surrounding spaces."""
    return _FORMAT_CHARACTERS.sub("", text).translate(_ASCII_DIGITS).strip()


def create_search_key(text: str) -> str:
    """Fold case, diacritics, digits, spacing and the variants of alef, yeh and teh marbuta."""
    decomposed = unicodedata.normalize("NFKD", normalize_typed_text(text)).casefold()
    letters = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(letters.translate(_ARABIC_BASE_LETTERS).split())
