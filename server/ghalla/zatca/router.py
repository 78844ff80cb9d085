from typing import Annotated

from fastapi import APIRouter, Depends

from ghalla.zatca.onboarding import DeviceOnboarding
from ghalla.zatca.schemas import (
    CertificateResponse,
    ComplianceRequest,
    CsrRequest,
    OnboardingParameters,
)

router = APIRouter(prefix="/zatca", tags=["zatca"])

Onboarding = Annotated[DeviceOnboarding, Depends()]


@router.get("/onboarding")
def get_onboarding_parameters(onboarding: Onboarding) -> OnboardingParameters:
    return OnboardingParameters(environment=onboarding.zatca_client.environment)


@router.post("/onboarding/csr")
def submit_csr(body: CsrRequest, onboarding: Onboarding) -> CertificateResponse:
    """Exchange the portal OTP and a CSR for a compliance certificate."""
    certificate = onboarding.request_compliance_certificate(body.otp, body.csr)
    return CertificateResponse(certificate=certificate)


@router.post("/onboarding/compliance")
def submit_compliance_documents(
    body: ComplianceRequest, onboarding: Onboarding
) -> CertificateResponse:
    """Exchange the three signed test documents for the production certificate."""
    certificate = onboarding.request_production_certificate(body.documents)
    return CertificateResponse(certificate=certificate)
