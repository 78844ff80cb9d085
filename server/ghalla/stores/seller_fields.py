"""Seller data that ZATCA validates. The app applies the same rules in its forms."""

import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from ghalla.schemas import Name

# The QR code gives the seller name one length byte, which readers interpret alike up to 127.
MAX_LEGAL_NAME_BYTES = 127
# BR-KSA-F-13: eight consecutive or eight identical digits.
PLACEHOLDER_PATTERN = re.compile(
    r"01234567|12345678|23456789|76543210|87654321|98765432|([0-9])\1{7}"
)


def check_legal_name_size(name: str) -> str:
    byte_count = len(name.encode())
    if byte_count > MAX_LEGAL_NAME_BYTES:
        raise ValueError(f"expected at most {MAX_LEGAL_NAME_BYTES} UTF-8 bytes, found {byte_count}")
    return name


def reject_placeholder(cr_number: str) -> str:
    if PLACEHOLDER_PATTERN.search(cr_number):
        raise ValueError(f"cr_number={cr_number} is a placeholder under BR-KSA-F-13")
    return cr_number


LegalName = Annotated[Name, AfterValidator(check_legal_name_size)]
VatNumber = Annotated[str, StringConstraints(pattern=r"^3[0-9]{13}3$")]
CrNumber = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{10}$"), AfterValidator(reject_placeholder)
]
BuildingNumber = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")]
PostalCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{5}$")]
