"""Parsing of Fatoora responses, in which any field can be null, absent or differently nested."""

import base64
from http import HTTPStatus
from typing import Any, Literal

import httpx

from ghalla.errors import GhallaError
from ghalla.schemas import clean_text
from ghalla.zatca.client import (
    MAX_MESSAGE_COUNT,
    Credentials,
    ZatcaMessage,
    ZatcaRefusedError,
    ZatcaUnavailableError,
)
from ghalla.zatca.verification import load_certificate

MAX_MESSAGE_LENGTH = 1000
TRANSIENT_STATUSES = {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}
ERROR_CODES_BY_STATUS: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: "invalid_credentials",
    HTTPStatus.NOT_ACCEPTABLE: "zatca_refused",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "document_too_large",
}
ERROR_CODES_BY_ZATCA_CODE = {
    "Missing-OTP": "invalid_otp",
    "Invalid-OTP": "invalid_otp",
    "Missing-CSR": "invalid_csr",
    "Invalid-CSR": "invalid_csr",
    "Missing-ComplianceSteps": "compliance_failed",
    "Invalid-ComplianceRequestId": "compliance_failed",
}


def read_credentials(response: httpx.Response) -> Credentials:
    body = _read_body(response)
    try:
        fields = body.get("value") or body
        certificate = base64.b64decode(fields["binarySecurityToken"]).decode()
        load_certificate(certificate)
        if not fields["secret"]:
            raise ValueError("secret is empty")
        return Credentials(certificate, str(fields["secret"]), str(fields.get("requestID") or ""))
    except (KeyError, TypeError, ValueError):
        message = f"the response with status={response.status_code} has no certificate and secret"
        raise ZatcaUnavailableError(message) from None


def read_messages(response: httpx.Response) -> list[ZatcaMessage]:
    """Return the errors, then the warnings."""
    body = _read_body(response)
    results = body.get("validationResults")
    if not isinstance(results, dict):
        results = body
    errors = results.get("errorMessages") or body.get("errors")
    if not errors and body.get("message"):
        errors = body
    warnings = results.get("warningMessages")
    messages = _parse_messages("error", errors) + _parse_messages("warning", warnings)
    return messages[:MAX_MESSAGE_COUNT]


def build_error(response: httpx.Response) -> GhallaError:
    """Describe a response that carries neither credentials nor a decision on a document."""
    status = response.status_code
    description = f"HTTP status {status}"
    if response.is_server_error or status in TRANSIENT_STATUSES:
        return ZatcaUnavailableError(description)
    if status in ERROR_CODES_BY_STATUS:
        return ZatcaRefusedError(ERROR_CODES_BY_STATUS[status], description)
    try:
        messages = read_messages(response)
    except ZatcaUnavailableError as error:
        return error
    known_codes = filter(None, (ERROR_CODES_BY_ZATCA_CODE.get(entry.code) for entry in messages))
    text = " ".join(entry.text for entry in messages)
    return ZatcaRefusedError(next(known_codes, "zatca_refused"), text or description)


def _read_body(response: httpx.Response) -> dict[str, Any]:
    """A body that is not JSON comes from a gateway, so its status is no decision by ZATCA."""
    if not response.content.strip():
        return {}
    try:
        body = response.json()
    except ValueError:
        message = f"the response with status={response.status_code} is not JSON"
        raise ZatcaUnavailableError(message) from None
    return body if isinstance(body, dict) else {"errors": body}


def _parse_messages(severity: Literal["error", "warning"], value: object) -> list[ZatcaMessage]:
    messages = []
    for entry in filter(None, value if isinstance(value, list) else [value]):
        fields = entry if isinstance(entry, dict) else {"message": entry}
        code, text = _read_text(fields.get("code")), _read_text(fields.get("message"))
        messages.append(ZatcaMessage(severity=severity, code=code, text=text or code))
    return messages


def _read_text(value: object) -> str:
    return str(clean_text(str(value or "")))[:MAX_MESSAGE_LENGTH]
