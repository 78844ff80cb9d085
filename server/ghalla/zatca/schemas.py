from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from ghalla.schemas import Schema, SixDigitCode
from ghalla.zatca.client import ZatcaEnvironment, ZatcaMessage
from ghalla.zatca.models import ZatcaState

DocumentXml = Annotated[str, StringConstraints(max_length=1_000_000)]


class OnboardingParameters(Schema):
    environment: ZatcaEnvironment
    """Selects the certificate template that the CSR must name."""


class CsrRequest(Schema):
    otp: SixDigitCode
    csr: str = Field(max_length=4000)
    """A PEM PKCS#10 request for a secp256k1 key."""


class ComplianceRequest(Schema):
    documents: list[DocumentXml] = Field(min_length=3, max_length=3)
    """An invoice, a credit note and a debit note, signed with the compliance certificate."""


class CertificateResponse(Schema):
    certificate: str
    """Base64 of the DER certificate."""


class DocumentState(Schema):
    document_id: UUID
    state: ZatcaState
    messages: list[ZatcaMessage]
