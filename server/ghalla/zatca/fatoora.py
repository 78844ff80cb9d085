"""The ZatcaClient that calls ZATCA's Fatoora API."""

import base64
from http import HTTPStatus

import httpx

from ghalla.zatca.client import (
    Credentials,
    Renewal,
    SignedDocument,
    ValidationResult,
    ZatcaEnvironment,
    ZatcaUnavailableError,
)
from ghalla.zatca.fatoora_responses import build_error, read_credentials, read_messages

GATEWAY_URL = "https://gw-fatoora.zatca.gov.sa/e-invoicing"
BASE_PATHS = {
    ZatcaEnvironment.SANDBOX: "/developer-portal",
    ZatcaEnvironment.SIMULATION: "/simulation",
    ZatcaEnvironment.PRODUCTION: "/core",
}
# The last onboarding step makes up to five requests, and the app waits 90 seconds for it.
REQUEST_TIMEOUT_SECONDS = 15.0

ACCEPTED_STATUSES = {HTTPStatus.OK, HTTPStatus.ACCEPTED}
DUPLICATE_STATUSES = {HTTPStatus.CONFLICT, HTTPStatus.ALREADY_REPORTED}
ALREADY_PASSED_CODE = "Submitted before"


class FatooraClient:
    """One instance can be shared between threads."""

    def __init__(
        self,
        environment: ZatcaEnvironment,
        gateway_url: str = GATEWAY_URL,
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
    ) -> None:
        self.environment = environment
        self._http_client = httpx.Client(
            base_url=gateway_url + BASE_PATHS[environment],
            headers={"Accept": "application/json", "Accept-Version": "V2", "Accept-Language": "ar"},
            timeout=timeout_seconds,
        )

    def onboard_device(self, otp: str, csr: str) -> Credentials:
        response = self._send_request("POST", "/compliance", _encode_csr(csr), {"OTP": otp})
        if response.status_code != HTTPStatus.OK:
            raise build_error(response)
        return read_credentials(response)

    def renew_credentials(self, credentials: Credentials, otp: str, csr: str) -> Renewal:
        headers = _build_authorization(credentials) | {"OTP": otp}
        response = self._send_request("PATCH", "/production/csids", _encode_csr(csr), headers)
        needs_compliance_check = response.status_code == HTTPStatus.PRECONDITION_REQUIRED
        if response.status_code != HTTPStatus.OK and not needs_compliance_check:
            raise build_error(response)
        return Renewal(read_credentials(response), needs_compliance_check)

    def check_compliance(
        self, credentials: Credentials, document: SignedDocument
    ) -> ValidationResult:
        body, headers = _encode_document(document), _build_authorization(credentials)
        response = self._send_request("POST", "/compliance/invoices", body, headers)
        if response.status_code == HTTPStatus.NOT_ACCEPTABLE and any(
            message.code == ALREADY_PASSED_CODE for message in read_messages(response)
        ):
            return ValidationResult(is_accepted=True)
        return _read_validation_result(response)

    def request_production_credentials(
        self, credentials: Credentials, previous_credentials: Credentials | None = None
    ) -> Credentials:
        path, body = "/production/csids", {"compliance_request_id": credentials.request_id}
        response = self._send_request("POST", path, body, _build_authorization(credentials))
        # Published clients disagree on which credentials authenticate this step of a renewal.
        if response.status_code == HTTPStatus.UNAUTHORIZED and previous_credentials:
            headers = _build_authorization(previous_credentials)
            response = self._send_request("POST", path, body, headers)
        if response.status_code != HTTPStatus.OK:
            raise build_error(response)
        return read_credentials(response)

    def report_invoice(
        self, credentials: Credentials, document: SignedDocument
    ) -> ValidationResult:
        body = _encode_document(document)
        headers = _build_authorization(credentials) | {"Clearance-Status": "0"}
        response = self._send_request("POST", "/invoices/reporting/single", body, headers)
        return _read_validation_result(response)

    def _send_request(
        self, method: str, path: str, body: dict[str, str], headers: dict[str, str]
    ) -> httpx.Response:
        try:
            return self._http_client.request(method, path, json=body, headers=headers)
        except httpx.RequestError as error:
            # The cause holds the request, whose headers contain the OTP or the API secret.
            raise ZatcaUnavailableError(f"{method} {path}: {type(error).__name__}") from None


def _read_validation_result(response: httpx.Response) -> ValidationResult:
    """Decide on the HTTP status: the body of a duplicate says ERROR and NOT_REPORTED."""
    if response.status_code == HTTPStatus.BAD_REQUEST:
        return ValidationResult(is_accepted=False, messages=read_messages(response))
    if response.status_code not in ACCEPTED_STATUSES | DUPLICATE_STATUSES:
        raise build_error(response)
    # A duplicate described in plain text. Retrying it for 24 hours would report it a second time.
    if response.status_code in DUPLICATE_STATUSES and response.text.lstrip()[:1].isalpha():
        return ValidationResult(is_accepted=True)
    warnings = [message for message in read_messages(response) if message.severity == "warning"]
    return ValidationResult(is_accepted=True, messages=warnings)


def _build_authorization(credentials: Credentials) -> dict[str, str]:
    token = _encode_base64(credentials.certificate.encode())
    return {"Authorization": f"Basic {_encode_base64(f'{token}:{credentials.secret}'.encode())}"}


def _encode_csr(csr: str) -> dict[str, str]:
    return {"csr": _encode_base64(csr.encode())}


def _encode_document(document: SignedDocument) -> dict[str, str]:
    return {
        "invoiceHash": document.invoice_hash,
        "uuid": document.uuid,
        "invoice": _encode_base64(document.xml),
    }


def _encode_base64(data: bytes) -> str:
    return base64.b64encode(data).decode()
