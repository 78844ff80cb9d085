from datetime import timedelta

from dev import fake_certificates
from ghalla.zatca.client import ZatcaRefusedError
from tests.support.api import read_json
from tests.support.signing import Signer
from tests.zatca.fatoora_mock import build_csid_body
from tests.zatca.support import (
    build_unpushed_sale,
    certify_key,
    fetch_device_status,
    fetch_document,
    make_sale,
    replace_document,
    report_due_documents,
    submit_compliance_documents,
)


def begin_renewal(device):
    device.signer = Signer()
    body = {"otp": "123456", "csr": device.signer.build_csr()}
    return device.client.post("/zatca/onboarding/renewal", body)


def renew_certificate(device):
    response = submit_compliance_documents(device, begin_renewal(device))
    device.signer.certificate = read_json(response)["certificate"]


def test_sales_continue_on_a_new_chain_without_a_gap(worker, device):
    make_sale(device)
    report_due_documents(worker)
    renew_certificate(device)
    sale = make_sale(device)
    report_due_documents(worker)
    assert fetch_document(device, sale)["state"] == "reported"
    assert fetch_device_status(device)["gap_count"] == 0


def test_renewal_is_refused_while_a_document_is_pending(device):
    make_sale(device)
    assert begin_renewal(device).json()["code"] == "documents_pending"


def test_document_that_arrives_during_a_renewal_postpones_the_revocation(device):
    record = build_unpushed_sale(device)
    csr_response = begin_renewal(device)
    device.apply_records(record)
    assert submit_compliance_documents(device, csr_response).json()["code"] == "documents_pending"


def test_renewal_answered_with_200_needs_no_compliance_check(device, served_fatoora):
    signer = Signer()
    certificate = certify_key(signer)
    served_fatoora.add_response(200, build_csid_body(certificate))
    body = {"otp": "123456", "csr": signer.build_csr()}
    response = device.client.post("/zatca/onboarding/renewal", body)
    assert read_json(response) == {"type": "production", "certificate": certificate}


def test_revoked_certificate_is_replaced_by_a_new_onboarding(device, served_fatoora):
    served_fatoora.add_response(401)
    served_fatoora.add_response(200, build_csid_body(certify_key(Signer())))
    assert read_json(begin_renewal(device))["type"] == "compliance"
    assert served_fatoora.requests[1].path == "/simulation/compliance"


def test_pending_documents_do_not_block_replacing_an_expired_certificate(shop, monkeypatch):
    monkeypatch.setattr(fake_certificates, "CERTIFICATE_LIFETIME", timedelta(0))
    device = shop.add_device()
    make_sale(device)
    assert begin_renewal(device).is_success


def test_pending_documents_do_not_block_replacing_refused_credentials(worker, zatca, device):
    make_sale(device)
    zatca.fail_reports(ZatcaRefusedError("invalid_credentials", "401"))
    report_due_documents(worker)
    assert begin_renewal(device).is_success


def test_document_of_a_revoked_certificate_is_reported_through_a_replacement(worker, device):
    record = build_unpushed_sale(device)
    renew_certificate(device)
    device.apply_records(record)
    report_due_documents(worker)
    assert fetch_document(device, record["payload"])["state"] == "rejected"
    replace_document(device, record["payload"])
    report_due_documents(worker)
    assert fetch_document(device, record["payload"])["state"] == "reported"
