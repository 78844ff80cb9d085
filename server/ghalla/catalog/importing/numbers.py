"""Parses prices and quantities as people and spreadsheets write them."""

import re
from collections.abc import Iterable
from decimal import Decimal

from ghalla.catalog.importing.schemas import RowError, SkipCode

MAX_DIGITS = 10
ASCII_FORMS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫٬،", "01234567890123456789.,,")
DECORATION_PATTERN = re.compile(
    r"SAR|SR|ر\.س\.?|ريال|/? ?(?:kg|كجم)$|[﷼\u20c1\u200e\u200f\u061c]", re.IGNORECASE
)
PATTERNS_BY_SEPARATOR = {
    ".": re.compile(r"([0-9]*|[1-9][0-9]{0,2}(?:[, ][0-9]{3})+)(?:\.([0-9]+))?"),
    ",": re.compile(r"([0-9]*|[1-9][0-9]{0,2}(?:[. ][0-9]{3})+)(?:,([0-9]+))?"),
}


def normalize_digits(text: str) -> str:
    return text.translate(ASCII_FORMS)


def find_decimal_separator(texts: Iterable[str]) -> str | None:
    """Return the decimal separator on which all the unambiguous numbers in texts agree."""
    separators = {
        separator
        for values in map(_parse_with_each_separator, texts)
        if len(values) == 1
        for separator in values
    }
    return separators.pop() if len(separators) == 1 else None


def parse_number(text: str, decimal_places: int, separator: str | None) -> Decimal:
    """separator decides a number such as 1,250, which is valid with either one."""
    values = _parse_with_each_separator(text)
    candidates = {values[separator]} if separator in values else set(values.values())
    if len(candidates) > 1:
        message = f"{text!r} can mean {min(candidates)} or {max(candidates)}; use two decimals"
        raise RowError(SkipCode.AMBIGUOUS_NUMBER, text, message)
    for value in candidates:
        if value < 10 ** (MAX_DIGITS - decimal_places) and value == round(value, decimal_places):
            return round(value, decimal_places)
    message = f"{text!r} is not a non-negative number with at most {decimal_places} decimals"
    raise RowError(SkipCode.INVALID_NUMBER, text, message)


def _parse_with_each_separator(text: str) -> dict[str, Decimal]:
    number_text = normalize_digits(DECORATION_PATTERN.sub("", text)).strip()
    return {
        separator: Decimal(f"0{re.sub('[., ]', '', match[1])}.{match[2] or 0}")
        for separator, pattern in PATTERNS_BY_SEPARATOR.items()
        if number_text and (match := pattern.fullmatch(number_text))
    }
