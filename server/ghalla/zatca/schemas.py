from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from ghalla.devices.models import EgsStatus
from ghalla.devices.records import DeviceRecord
from ghalla.schemas import (
    MAX_INSTANT,
    MIN_INSTANT,
    MoneySum,
    Schema,
    ShortText,
    SixDigitCode,
)
from ghalla.zatca.client import MAX_MESSAGE_COUNT, ZatcaEnvironment, ZatcaMessage
from ghalla.zatca.models import CsidType, ReportingFault, ZatcaState

MAX_PRIOR_DECISIONS = 200

DocumentXml = Annotated[str, StringConstraints(max_length=1_000_000)]


class OnboardingParameters(Schema):
    environment: ZatcaEnvironment
    """Selects the certificate template that the CSR must name."""
    server_time: datetime
    """The issue time of the test documents, so that a wrong device clock cannot fail them."""


class CsrRequest(Schema):
    otp: SixDigitCode
    csr: str = Field(max_length=4000)
    """A PEM PKCS#10 request for a secp256k1 key."""


class ComplianceRequest(Schema):
    documents: list[DocumentXml] = Field(min_length=3, max_length=3)
    """An invoice, a credit note and a debit note, signed with the compliance certificate."""


class CertificateResponse(Schema):
    type: CsidType
    certificate: str
    """Base64 of the DER certificate."""


class DocumentState(Schema):
    document_id: UUID
    state: ZatcaState
    messages: list[ZatcaMessage]
    fault: ReportingFault | None
    awaited_invoice_number: str | None
    """Set on a credit note until its invoice is reported."""
    effective_at: datetime
    """The issue time, corrected if it was impossible. A replacement is issued at this time."""
    is_resubmission_requested: bool


class TaxDocument(DocumentState):
    sale_id: UUID
    invoice_number: str
    is_credit_note: bool
    issued_at: datetime
    total: MoneySum
    branch_id: UUID
    device_label: str
    is_device_retired: bool


class TaxDocumentPage(Schema):
    documents: list[TaxDocument]
    next_cursor: int | None


class DocumentCategory(StrEnum):
    PENDING = "pending"
    REJECTED = "rejected"
    WARNINGS = "warnings"
    REPORTED = "reported"


class DocumentCounts(Schema):
    pending: int
    rejected: int
    """Rejected and not yet replaced."""
    reported: int
    """Reported, among the documents of the last seven days."""
    warnings: int
    """The part of `reported` that has warnings."""


class DeviceTaxStatus(Schema):
    id: UUID
    branch_id: UUID
    label: str
    egs_status: EgsStatus
    certificate_expires_at: datetime | None
    retired_at: datetime | None
    pending_count: int = 0
    oldest_pending_at: datetime | None = None
    faults: list[ReportingFault] = Field(default=[])
    gap_count: int = 0
    last_gap_invoice_number: str | None = None


class TaxStatus(Schema):
    counts: DocumentCounts
    devices: list[DeviceTaxStatus]


class ResubmissionCount(Schema):
    requested_count: int


class ArchivePeriod(Schema):
    start_date: date
    end_date: date
    """Inclusive. Both are Saudi calendar dates."""

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if not MIN_INSTANT.date() <= self.start_date <= self.end_date < MAX_INSTANT.date():
            raise ValueError("expected start_date <= end_date, in the years 1970 to 8999")
        return self


class ArchivePart(ArchivePeriod):
    part_number: int = Field(default=1, ge=1, le=100_000)


class ArchiveSummary(Schema):
    document_count: int
    part_count: int


class PriorDecisionData(Schema):
    document_id: UUID
    is_accepted: bool
    messages: list[ZatcaMessage] = Field(max_length=MAX_MESSAGE_COUNT)


class PriorDecisionsRequest(Schema):
    decisions: list[PriorDecisionData] = Field(min_length=1, max_length=MAX_PRIOR_DECISIONS)


class ReplacementData(Schema):
    sale_id: UUID
    rejected_document_id: UUID
    invoice_number: ShortText
    xml: DocumentXml


class ReplacementRecord(DeviceRecord):
    type: Literal["replacement"]
    payload: ReplacementData


class ClockWarningData(Schema):
    reason: Literal["server_offset", "before_last_document"]
    device_time: ShortText
    """Saudi time as text, because a wrong clock can show any year."""
    reference_time: ShortText
    """The server's time or that of the last document, in the same format."""
    is_confirmed: bool
    """False when the warning is raised, true when a member confirms the device's time."""


class ClockWarningRecord(DeviceRecord):
    type: Literal["clock_warning"]
    payload: ClockWarningData
