import pytest

from ghalla.auth.contacts import normalize_contact
from ghalla.errors import InvalidInputError


@pytest.mark.parametrize(
    "contact",
    [
        "0512345678",
        "+966 51 234 5678",
        "٠٥١٢٣٤٥٦٧٨",
        "۰۵۱۲۳۴۵۶۷۸",
        "00966512345678",
        "\u202a051-234-5678\u202c",
    ],
)
def test_phone_number_spellings_are_one_contact(contact):
    assert normalize_contact(contact) == "+966512345678"


def test_email_address_is_case_insensitive():
    assert normalize_contact(" Owner@Example.COM ") == "owner@example.com"


@pytest.mark.parametrize("contact", ["", "owner", "owner@", "05123", "a@example.com\nBcc: b@b.com"])
def test_invalid_contact_is_rejected(contact):
    with pytest.raises(InvalidInputError):
        normalize_contact(contact)
