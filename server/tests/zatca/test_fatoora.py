import pytest

from dev.fake_certificates import issue_certificate, parse_csr
from ghalla.zatca.client import (
    Credentials,
    Renewal,
    SignedDocument,
    ZatcaEnvironment,
    ZatcaRefusedError,
    ZatcaUnavailableError,
)
from tests.support.signing import Signer
from tests.zatca.fatoora_mock import DISCONNECT, STALL, build_csid_body, encode_base64

CSR = Signer().build_csr()
CREDENTIALS = Credentials(issue_certificate(parse_csr(CSR)), "api-secret", "1234567890123")
CSID_BODY = build_csid_body(CREDENTIALS.certificate)
AUTHORIZATION = "Basic " + encode_base64(f"{CSID_BODY['binarySecurityToken']}:api-secret")
DOCUMENT = SignedDocument("document-uuid", "invoice-hash", "<Invoice>خس</Invoice>".encode())
ERROR = {"type": "ERROR", "code": "BR-KSA-09", "category": "KSA", "message": "Bad address"}
WARNING = {"type": "WARNING", "code": "BR-KSA-98", "message": "Late"}
HTML_PAGE = "<html><body>Request Rejected</body></html>"


def report_invoice(fatoora, status, body=""):
    fatoora.add_response(status, body)
    return fatoora.create_client().report_invoice(CREDENTIALS, DOCUMENT)


def list_messages(result):
    return [(message.severity, message.code, message.text) for message in result.messages]


@pytest.mark.parametrize(
    ("environment", "expected_path"),
    [
        (ZatcaEnvironment.SANDBOX, "/developer-portal/compliance"),
        (ZatcaEnvironment.SIMULATION, "/simulation/compliance"),
        (ZatcaEnvironment.PRODUCTION, "/core/compliance"),
    ],
)
def test_environment_selects_the_base_path(fatoora, environment, expected_path):
    fatoora.add_response(200, CSID_BODY)
    fatoora.create_client(environment).onboard_device("123456", CSR)
    assert fatoora.requests[0].path == expected_path


def test_onboarding_exchanges_the_otp_and_csr_for_credentials(fatoora):
    fatoora.add_response(200, CSID_BODY)
    assert fatoora.create_client().onboard_device("123456", CSR) == CREDENTIALS
    [request] = fatoora.requests
    assert (request.headers["OTP"], request.headers["Authorization"]) == ("123456", None)
    assert request.body == {"csr": encode_base64(CSR)}


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"errors": [{"code": "Invalid-OTP", "message": "Refused"}]}, "invalid_otp"),
        ({"code": "Missing-OTP", "message": "Refused"}, "invalid_otp"),
        ({"code": "Invalid-CSR", "message": "Refused"}, "invalid_csr"),
        ({"code": "Missing-ComplianceSteps", "message": "Refused"}, "compliance_failed"),
        ({"errors": ["Refused"]}, "zatca_refused"),
    ],
)
def test_onboarding_refusal_keeps_the_authority_text(fatoora, body, expected_code):
    fatoora.add_response(400, body)
    with pytest.raises(ZatcaRefusedError) as refusal:
        fatoora.create_client().onboard_device("123456", CSR)
    assert (refusal.value.code, refusal.value.message) == (expected_code, "Refused")


@pytest.mark.parametrize(
    "changes",
    [
        {"secret": None},
        {"binarySecurityToken": None},
        {"binarySecurityToken": "YWJj"},
        {"value": 1},
    ],
)
def test_incomplete_credentials_are_a_retry_that_reveals_no_secret(fatoora, changes):
    fatoora.add_response(200, CSID_BODY | changes)
    with pytest.raises(ZatcaUnavailableError) as failure:
        fatoora.create_client().onboard_device("123456", CSR)
    assert "api-secret" not in failure.value.message


@pytest.mark.parametrize(
    ("status", "body", "expected"),
    [
        (200, {}, True),
        (202, {"validationResults": {"warningMessages": [WARNING]}}, True),
        (406, {"validationResults": {"errorMessages": [{"code": "Submitted before"}]}}, True),
        (400, {"validationResults": {"errorMessages": [ERROR]}}, False),
    ],
)
def test_compliance_check_passes_unless_rejected(fatoora, status, body, expected):
    fatoora.add_response(status, body)
    assert fatoora.create_client().check_compliance(CREDENTIALS, DOCUMENT).is_accepted is expected
    assert fatoora.requests[0].path == "/simulation/compliance/invoices"


def test_production_request_sends_the_request_id_as_a_string(fatoora):
    fatoora.add_response(200, CSID_BODY)
    fatoora.create_client().request_production_credentials(CREDENTIALS)
    [request] = fatoora.requests
    assert (request.method, request.path) == ("POST", "/simulation/production/csids")
    assert request.body == {"compliance_request_id": "1234567890123"}


def test_production_request_falls_back_to_the_previous_credentials(fatoora):
    fatoora.add_response(401)
    fatoora.add_response(200, CSID_BODY)
    compliance_credentials = Credentials(CREDENTIALS.certificate, "compliance-secret", "7")
    fatoora.create_client().request_production_credentials(compliance_credentials, CREDENTIALS)
    assert fatoora.requests[1].headers["Authorization"] == AUTHORIZATION


@pytest.mark.parametrize(
    ("status", "is_nested", "needs_check"),
    [(428, False, True), (428, True, True), (200, False, False)],
)
def test_renewal_reads_either_kind_of_credentials(fatoora, status, is_nested, needs_check):
    fatoora.add_response(status, {"value": CSID_BODY} if is_nested else CSID_BODY)
    renewal = fatoora.create_client().renew_credentials(CREDENTIALS, "654321", CSR)
    assert renewal == Renewal(CREDENTIALS, needs_check)
    [request] = fatoora.requests
    assert (request.method, request.path) == ("PATCH", "/simulation/production/csids")
    assert (request.headers["OTP"], request.headers["Authorization"]) == ("654321", AUTHORIZATION)


def test_report_has_the_documented_path_headers_and_body(fatoora):
    report_invoice(fatoora, 200)
    [request] = fatoora.requests
    expected_headers = {
        "Content-Type": "application/json",
        "Accept": "application/json",
        "Accept-Version": "V2",
        "Clearance-Status": "0",
        "Authorization": AUTHORIZATION,
    }
    assert request.path == "/simulation/invoices/reporting/single"
    assert {name: request.headers[name] for name in expected_headers} == expected_headers
    assert request.body == {
        "invoiceHash": "invoice-hash",
        "uuid": "document-uuid",
        "invoice": encode_base64("<Invoice>خس</Invoice>"),
    }


@pytest.mark.parametrize("status", [200, 202, 208, 409])
def test_status_decides_that_a_document_is_reported_whatever_the_body(fatoora, status):
    results = {"status": "ERROR", "errorMessages": [ERROR], "warningMessages": [WARNING]}
    body = {"validationResults": results, "reportingStatus": "NOT_REPORTED"}
    result = report_invoice(fatoora, status, body)
    assert (result.is_accepted, list_messages(result)) == (True, [("warning", "BR-KSA-98", "Late")])


@pytest.mark.parametrize(
    "body",
    [
        {"validationResults": {"errorMessages": [ERROR], "warningMessages": None}},
        {"validationResults": {"errorMessages": ERROR, "infoMessages": {"code": "XSD_VALID"}}},
        {"validationResults": None, "errorMessages": [None, ERROR]},
        {"errors": [ERROR | {"message": "Bad\x00 address"}]},
        ERROR,
    ],
)
def test_rejection_messages_are_read_from_each_body_shape(fatoora, body):
    result = report_invoice(fatoora, 400, body)
    assert not result.is_accepted
    assert list_messages(result) == [("error", "BR-KSA-09", "Bad address")]


def test_duplicate_with_a_plain_text_body_is_reported(fatoora):
    assert report_invoice(fatoora, 409, "Invoice was already reported").is_accepted


@pytest.mark.parametrize("status", [200, 400, 403, 409, 502])
def test_html_page_is_a_retry_whatever_its_status(fatoora, status):
    with pytest.raises(ZatcaUnavailableError):
        report_invoice(fatoora, status, HTML_PAGE)


@pytest.mark.parametrize("status", [408, 429, 500, 503, 504, DISCONNECT])
def test_transient_failure_is_a_retry(fatoora, status):
    with pytest.raises(ZatcaUnavailableError):
        report_invoice(fatoora, status, {"message": "Busy"})


def test_timeout_is_a_retry(fatoora):
    fatoora.add_response(STALL)
    with pytest.raises(ZatcaUnavailableError, match="Timeout"):
        fatoora.create_client(timeout_seconds=0.05).report_invoice(CREDENTIALS, DOCUMENT)


@pytest.mark.parametrize(
    ("status", "body", "expected_code"),
    [
        (401, "Unauthorized", "invalid_credentials"),
        (413, HTML_PAGE, "document_too_large"),
        (303, "", "zatca_refused"),
        (406, "This Version is not supported", "zatca_refused"),
        (404, {"message": "No such endpoint"}, "zatca_refused"),
    ],
)
def test_other_statuses_are_faults_and_not_rejections(fatoora, status, body, expected_code):
    with pytest.raises(ZatcaRefusedError) as refusal:
        report_invoice(fatoora, status, body)
    assert refusal.value.code == expected_code
