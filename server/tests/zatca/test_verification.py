from decimal import Decimal

import pytest

from ghalla.errors import InvalidInputError
from ghalla.zatca.verification import verify_document
from tests.support.signing import Signer


@pytest.fixture
def xml(device):
    return device.signer.sign_document("A-1", "10.63")


def test_totals_are_read_from_a_valid_document(xml):
    document = verify_document(xml.encode())
    assert (document.total, document.vat) == (Decimal("10.63"), Decimal("1.39"))


def test_changed_content_is_rejected(xml):
    with pytest.raises(InvalidInputError, match="does not match the content"):
        verify_document(xml.replace("10.63", "10.62").encode())


def test_signature_by_another_key_is_rejected(device):
    xml = Signer(certificate=device.signer.certificate).sign_document("A-1", "10.63")
    with pytest.raises(InvalidInputError, match="SignatureValue"):
        verify_document(xml.encode())


def test_doctype_is_rejected(xml):
    with pytest.raises(InvalidInputError, match="DOCTYPE"):
        verify_document(f'<!DOCTYPE a [<!ENTITY b "c">]>{xml}'.encode())
