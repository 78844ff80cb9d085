from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from dev.fake_certificates import issue_certificate, parse_csr
from ghalla.clock import get_current_time
from ghalla.zatca.models import Csid
from ghalla.zatca.verification import verify_document
from ghalla.zatca.worker import ReportingWorker
from tests.support.api import read_json
from tests.support.device import build_sale_line

REJECTED_PRICE = "5.13"


class RecordingZatcaClient:
    """Records each report, calls before_report, which may raise or block, and then delegates."""

    def __init__(self, delegate):
        self.delegate = delegate
        self.sent_numbers = []
        self.before_report = lambda invoice_number: None

    def report_invoice(self, credentials, document):
        invoice_number = verify_document(document.xml).invoice_number
        self.sent_numbers.append(invoice_number)
        self.before_report(invoice_number)
        return self.delegate.report_invoice(credentials, document)

    def fail_reports(self, error, number_prefix=""):
        def raise_error(invoice_number):
            if invoice_number.startswith(number_prefix):
                raise error

        self.before_report = raise_error

    def stop_failing(self):
        self.before_report = lambda invoice_number: None


def create_isolated_worker(server, settings, zatca_client):
    """Return a worker that sees only later documents: the queues of earlier tests are suspended."""
    with server.session_factory.begin() as session:
        session.execute(update(Csid).values(next_report_at=None))
    return ReportingWorker(server.session_factory, settings, zatca_client)


def report_due_documents(worker):
    while worker.report_next_document():
        pass


def advance_clock(time_machine, **duration):
    """The clock then stands still until the next call."""
    time_machine.move_to(get_current_time() + timedelta(**duration), tick=False)


def make_sale(device, price="8.50", **options):
    """Return the payload of the pushed record."""
    return device.sell_product(device.add_product(price=price), "1.000", **options)["payload"]


def build_unpushed_sale(device):
    return device.build_sale_record([build_sale_line(device.add_product())])


def void_sale(device, sale):
    [line] = sale["lines"]
    invoice_number = f"{device.invoice_prefix}-{device.signer.icv + 1:06d}"
    xml = device.signer.sign_document(
        invoice_number, line["total"], "381", original_invoice_number=sale["invoice_number"]
    )
    note = sale | {
        "id": str(uuid4()),
        "invoice_number": invoice_number,
        "original_sale_id": sale["id"],
        "lines": [line | {"original_line_index": 0}],
        "is_void": True,
        "reason": "Mistake",
        "waste_reason": None,
        "xml": xml,
    }
    device.apply_records(device.build_record("credit_note", note))
    return note


def get_document_id(payload):
    return verify_document(payload["xml"].encode()).uuid


def replace_document(device, sale, street="Tahlia", total=None, **record_options):
    total = total or sale["payments"][0]["amount"]
    replacement = {
        "sale_id": sale["id"],
        "rejected_document_id": get_document_id(sale),
        "invoice_number": sale["invoice_number"],
        "xml": device.signer.sign_document(sale["invoice_number"], total, street=street),
    }
    device.apply_records(device.build_record("replacement", replacement, **record_options))
    return replacement


def fetch_document(device, sale):
    return read_json(device.client.get(f"/zatca/sales/{sale['id']}/document"))


def fetch_device_status(device):
    statuses = read_json(device.client.get("/zatca/status"))["devices"]
    return next(status for status in statuses if status["id"] == device.id)


def list_pulled_states(device):
    return device.pull_page()["changes"]["zatca"]["document_states"]


def certify_key(signer):
    return issue_certificate(parse_csr(signer.build_csr()))


def submit_compliance_documents(device, csr_response):
    documents = device.signer.sign_compliance_documents(read_json(csr_response)["certificate"])
    return device.client.post("/zatca/onboarding/compliance", {"documents": documents})
