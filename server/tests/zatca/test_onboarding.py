import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from ghalla.zatca.credentials import decrypt_credentials
from ghalla.zatca.models import Csid, CsidType
from ghalla.zatca.verification import load_public_key
from tests.support.api import read_json
from tests.support.device import DeviceClient
from tests.support.shop import build_store_setup
from tests.support.signing import Signer
from tests.zatca.fatoora_mock import build_csid_body
from tests.zatca.support import certify_key, submit_compliance_documents


def test_production_certificate_holds_the_device_key(device):
    assert load_public_key(device.signer.certificate) == device.signer.key.public_key()


def test_completed_onboarding_is_visible_in_the_pull(device):
    assert device.pull_page()["device"]["egs_status"] == "onboarded"


def test_invalid_otp_marks_the_device_failed(shop):
    device = shop.register_device()
    assert device.submit_csr(otp="000000").json()["code"] == "invalid_otp"
    assert device.pull_page()["device"]["egs_status"] == "failed"


def test_nist_curve_is_refused(shop):
    device = shop.register_device()
    device.signer = Signer(ec.generate_private_key(ec.SECP256R1()))
    assert device.submit_csr().json()["code"] == "invalid_csr"


def test_all_three_document_types_are_required(shop):
    device = shop.register_device()
    certificate = read_json(device.submit_csr())["certificate"]
    invoice = device.signer.sign_compliance_documents(certificate)[0]
    response = device.client.post("/zatca/onboarding/compliance", {"documents": [invoice] * 3})
    assert response.json()["code"] == "compliance_failed"


def test_onboarding_requires_a_cr_number(server):
    setup = build_store_setup()
    setup["store"]["cr_number"] = None
    owner = server.sign_in()
    [branch] = read_json(owner.post("/stores", setup))["membership"]["branches"]
    device = DeviceClient.register(owner, branch["id"])
    assert device.submit_csr().json()["code"] == "cr_number_required"


def test_api_secret_is_encrypted_at_rest(shop, device, settings):
    [csid] = shop.list_rows(Csid, type=CsidType.PRODUCTION)
    assert decrypt_credentials(settings, csid).secret.encode() not in csid.encrypted_secret


def test_malformed_csr_is_refused_before_the_otp_is_spent(shop, served_fatoora):
    body = {"otp": "123456", "csr": "not a CSR"}
    response = shop.register_device().client.post("/zatca/onboarding/csr", body)
    assert (response.json()["code"], served_fatoora.requests) == ("invalid_csr", [])


def test_repeated_csr_returns_the_same_certificate_without_a_valid_otp(shop):
    device = shop.register_device()
    assert read_json(device.submit_csr()) == read_json(device.submit_csr(otp="000000"))


def test_csr_of_a_completed_onboarding_returns_the_production_certificate(device):
    expected = {"type": "production", "certificate": device.signer.certificate}
    assert read_json(device.submit_csr(otp="000000")) == expected


@pytest.mark.parametrize("passed_count", range(4))
def test_onboarding_resumes_after_an_outage_at_any_step(shop, served_fatoora, passed_count):
    device = shop.register_device()
    compliance, production = (certify_key(device.signer) for _ in range(2))
    served_fatoora.add_response(200, build_csid_body(compliance))
    for status in [200] * passed_count + [503]:
        served_fatoora.add_response(status)
    assert submit_compliance_documents(device, device.submit_csr()).status_code == 503

    for status in [406] * passed_count + [200] * (3 - passed_count):
        served_fatoora.add_response(status, {"errors": [{"code": "Submitted before"}]})
    served_fatoora.add_response(200, build_csid_body(production))
    device.complete_onboarding()
    assert device.signer.certificate == production


def test_certificate_for_another_key_is_not_installed(shop, served_fatoora):
    device = shop.register_device()
    served_fatoora.add_response(200, build_csid_body(certify_key(device.signer)))
    for _ in range(3):
        served_fatoora.add_response(200)
    served_fatoora.add_response(200, build_csid_body(certify_key(Signer())))
    response = submit_compliance_documents(device, device.submit_csr())
    assert response.json()["code"] == "certificate_mismatch"
