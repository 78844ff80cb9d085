from cryptography.hazmat.primitives.asymmetric import ec

from ghalla.zatca.credentials import decrypt_credentials
from ghalla.zatca.models import Csid, CsidType
from ghalla.zatca.verification import load_public_key
from tests.support.api import read_json
from tests.support.device import DeviceClient
from tests.support.shop import build_store_setup
from tests.support.signing import Signer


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
