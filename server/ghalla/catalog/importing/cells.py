"""Parses the non-numeric cells of a product row. Each function raises RowError."""

import re
import unicodedata
from typing import NamedTuple, TypeVar

from ghalla.catalog.importing.columns import normalize_label
from ghalla.catalog.importing.numbers import normalize_digits
from ghalla.catalog.importing.schemas import RowError, SkipCode
from ghalla.catalog.models import SellMode

OptionT = TypeVar("OptionT")

MAX_NAME_LENGTH = 127
MAX_ALIASES = 20
ARABIC_LETTER_PATTERN = re.compile("[ء-ي]")
# What Arabic becomes when it is saved in a Western encoding, and Excel's formula errors.
DAMAGED_TEXT_PATTERN = re.compile(r"\?\?|\ufffd|[ØÙ].[ØÙ]|^#(N/A|NAME\?|[A-Z/0]+!)$")
SCIENTIFIC_PATTERN = re.compile(r"[0-9]([.,][0-9]+E\+?|E\+)[0-9]+", re.IGNORECASE)

YES_WORDS = "y yes true 1 نعم"
NO_WORDS = "n no false 0 لا"
BOOLEAN_WORDS = {True: YES_WORDS, False: NO_WORDS}
SELL_MODE_WORDS = {
    SellMode.WEIGHT: f"{YES_WORDS} weight byweight kg kilo وزن بالوزن كجم كيلو بالكيلو",
    SellMode.UNIT: f"{NO_WORDS} unit byunit each piece pcs حبه بالحبه قطعه ربطه علبه كرتون",
}


class BilingualName(NamedTuple):
    """Either part can be empty."""

    arabic: str
    english: str


def parse_text(text: str) -> str:
    if DAMAGED_TEXT_PATTERN.search(text):
        message = f"{text!r} was damaged by a wrong encoding or a formula error"
        raise RowError(SkipCode.DAMAGED_TEXT, text, message)
    normalized = unicodedata.normalize("NFC", text)
    if len(normalized) > MAX_NAME_LENGTH:
        message = f"{len(normalized)} characters exceed limit={MAX_NAME_LENGTH}"
        raise RowError(SkipCode.TEXT_TOO_LONG, text, message)
    return normalized


def split_name(text: str) -> BilingualName:
    """Assign text to a language by its script, splitting "طماطم | Tomatoes" in two."""
    parts = [part.strip() for part in text.split("|") if part.strip()]
    arabic_parts = [part for part in parts if ARABIC_LETTER_PATTERN.search(part)]
    english_parts = [part for part in parts if not ARABIC_LETTER_PATTERN.search(part)]
    return BilingualName(
        parse_text(" | ".join(arabic_parts)), parse_text(" | ".join(english_parts))
    )


def parse_aliases(text: str) -> list[str]:
    aliases = [parse_text(alias.strip()) for alias in text.split("|") if alias.strip()]
    if len(aliases) > MAX_ALIASES:
        message = f"{len(aliases)} aliases exceed limit={MAX_ALIASES}"
        raise RowError(SkipCode.TEXT_TOO_LONG, text, message)
    return aliases


def parse_boolean(text: str) -> bool:
    return _parse_option(text, BOOLEAN_WORDS)


def parse_sell_mode(text: str) -> SellMode:
    return _parse_option(text, SELL_MODE_WORDS)


def parse_barcode(text: str) -> str:
    code = _extract_code(text)
    if SCIENTIFIC_PATTERN.fullmatch(code):
        message = f"barcode={text!r} lost its digits to Excel's scientific notation"
        raise RowError(SkipCode.SCIENTIFIC_NOTATION, text, message)
    if not re.fullmatch(r"[!-~]{1,48}", code) or DAMAGED_TEXT_PATTERN.search(code):
        message = f"barcode={text!r} is not 1 to 48 ASCII characters without spaces"
        raise RowError(SkipCode.INVALID_BARCODE, text, message)
    return code


def parse_plu(text: str) -> str:
    code = _extract_code(text)
    if not re.fullmatch(r"[0-9]{1,5}", code):
        raise RowError(SkipCode.INVALID_PLU, text, f"plu={text!r} is not 1 to 5 digits")
    return code.zfill(5)


def _parse_option(text: str, words_by_option: dict[OptionT, str]) -> OptionT:
    for option, words in words_by_option.items():
        if normalize_label(normalize_digits(text)) in words.split():
            return option
    expected = " or ".join(str(option).lower() for option in words_by_option)
    raise RowError(SkipCode.UNKNOWN_OPTION, text, f"expected {expected}, found {text!r}")


def _extract_code(text: str) -> str:
    """Undo the forms that a spreadsheet gives a code: '123, ="123" and 123.0."""
    code = normalize_digits(text).strip("'=\"\u200e\u200f")
    return re.sub(r"^([0-9]+)[.,]0{1,2}$", r"\1", code)
