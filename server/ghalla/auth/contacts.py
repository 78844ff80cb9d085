"""One canonical spelling for each e-mail address and phone number."""

import unicodedata

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from ghalla.errors import InvalidInputError

DEFAULT_REGION = "SA"


def is_email_address(contact: str) -> bool:
    return "@" in contact


def normalize_contact(contact: str) -> str:
    """Return contact as a lowercase e-mail address or an E.164 phone number."""
    # Text copied from a right-to-left contact list carries invisible direction marks.
    visible_text = "".join(c for c in contact if unicodedata.category(c) != "Cf").strip()
    try:
        if is_email_address(visible_text):
            return validate_email(visible_text, check_deliverability=False).normalized.lower()
        number = phonenumbers.parse(visible_text, DEFAULT_REGION)
    except (EmailNotValidError, phonenumbers.NumberParseException) as error:
        raise InvalidInputError("invalid_contact", f"contact={contact!r}: {error}") from error
    if not phonenumbers.is_valid_number(number):
        raise InvalidInputError("invalid_contact", f"contact={contact!r} is not a phone number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
