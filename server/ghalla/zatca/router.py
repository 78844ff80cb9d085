from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from ghalla.clock import get_current_time
from ghalla.database import DatabaseSession
from ghalla.devices.dependencies import BoundDevice
from ghalla.stores.access import InvoiceManager, StoreOwner
from ghalla.zatca import export, prior_decisions, resubmission, status
from ghalla.zatca.onboarding import DeviceOnboarding
from ghalla.zatca.schemas import (
    ArchivePart,
    ArchivePeriod,
    ArchiveSummary,
    CertificateResponse,
    ComplianceRequest,
    CsrRequest,
    DocumentCategory,
    OnboardingParameters,
    PriorDecisionsRequest,
    ResubmissionCount,
    TaxDocument,
    TaxDocumentPage,
    TaxStatus,
)

router = APIRouter(prefix="/zatca", tags=["zatca"])

Onboarding = Annotated[DeviceOnboarding, Depends()]
Cursor = Annotated[int | None, Query(ge=0, le=2**53 - 1)]


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.get("/onboarding")
def get_onboarding_parameters(onboarding: Onboarding) -> OnboardingParameters:
    environment = onboarding.zatca_client.environment
    return OnboardingParameters(environment=environment, server_time=get_current_time())


@router.post("/onboarding/csr")
def submit_csr(body: CsrRequest, onboarding: Onboarding) -> CertificateResponse:
    """Exchange the portal OTP and a CSR for a certificate, or get the one issued for its key."""
    return CertificateResponse.model_validate(onboarding.begin_onboarding(body.otp, body.csr))


@router.post("/onboarding/renewal")
def submit_renewal_csr(body: CsrRequest, onboarding: Onboarding) -> CertificateResponse:
    """Like /onboarding/csr, for a device that replaces its certificate."""
    return CertificateResponse.model_validate(onboarding.begin_renewal(body.otp, body.csr))


@router.post("/onboarding/compliance")
def submit_compliance_documents(
    body: ComplianceRequest, onboarding: Onboarding
) -> CertificateResponse:
    """Exchange the three signed test documents for the production certificate."""
    csid = onboarding.request_production_certificate(body.documents)
    return CertificateResponse.model_validate(csid)


@router.get("/status")
def get_tax_status(caller: InvoiceManager) -> TaxStatus:
    return status.get_tax_status(caller)


@router.get("/documents")
def list_tax_documents(
    caller: InvoiceManager, category: DocumentCategory, cursor: Cursor = None
) -> TaxDocumentPage:
    """Newest first."""
    return status.list_documents(caller, category, cursor)


@router.get("/sales/{sale_id}/document")
def get_latest_tax_document(sale_id: UUID, caller: InvoiceManager) -> TaxDocument:
    return status.get_latest_document(caller, sale_id)


@router.post("/documents/{document_id}/resubmission", status_code=HTTPStatus.NO_CONTENT)
def request_resubmission(document_id: UUID, caller: InvoiceManager) -> None:
    """Ask the issuing device to sign a replacement at its next sync."""
    resubmission.request_resubmission(caller, document_id)


@router.post("/resubmissions")
def request_all_resubmissions(caller: InvoiceManager) -> ResubmissionCount:
    """Request replacements of up to 1,000 rejected documents of the caller's branches."""
    return ResubmissionCount(requested_count=resubmission.request_all_resubmissions(caller))


@router.post("/prior-decisions", status_code=HTTPStatus.NO_CONTENT)
def save_prior_decisions(
    body: PriorDecisionsRequest, session: DatabaseSession, device: BoundDevice
) -> None:
    """After a restore, a device sends these before it replays their documents."""
    prior_decisions.save_prior_decisions(session, device, body.decisions)


@router.get("/archive/summary")
def summarize_archive(
    period: Annotated[ArchivePeriod, Query()], caller: StoreOwner
) -> ArchiveSummary:
    return export.summarize_archive(caller, period)


@router.get("/archive", response_class=ZipResponse)
def export_archive(part: Annotated[ArchivePart, Query()], caller: StoreOwner) -> ZipResponse:
    return ZipResponse(export.export_archive(caller, part))
