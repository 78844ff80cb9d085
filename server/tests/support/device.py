from dataclasses import dataclass, field
from decimal import Decimal
from uuid import uuid4

from ghalla.clock import get_current_time
from ghalla.money import round_money
from tests.support.api import SignedInClient, read_json
from tests.support.signing import Signer


def build_product(**overrides):
    return {
        "id": str(uuid4()),
        "category_id": None,
        "supplier_id": None,
        "name_ar": "طماطم",
        "name_en": "Tomatoes",
        "aliases": [],
        "sell_mode": "weight",
        "price": "8.50",
        "barcode": None,
        "plu": None,
        "image_key": None,
        "is_quick_key": True,
        "sort_order": 0,
        "reorder_level": "0.000",
        "is_archived": False,
    } | overrides


def build_sale_line(product, quantity="1.250"):
    return {
        "product_id": product["id"],
        "name_ar": product["name_ar"],
        "name_en": product["name_en"],
        "sell_mode": product["sell_mode"],
        "quantity": quantity,
        "unit_price": product["price"],
        "discount": "0.00",
        "total": str(round_money(Decimal(quantity) * Decimal(product["price"]))),
    }


@dataclass
class DeviceClient:
    """Plays the app's part in the sync protocol."""

    client: SignedInClient
    member_id: str
    id: str
    invoice_prefix: str
    secret: str
    signer: Signer = field(default_factory=Signer)
    shift_id: str = field(default_factory=lambda: str(uuid4()))
    sequence_number: int = 0
    cursor: str | None = None

    @classmethod
    def register(cls, client, branch_id):
        body = read_json(client.post("/devices", {"branch_id": str(branch_id), "label": "Till"}))
        device = body["device"]
        member_id = client.get_member_id()
        return cls(client, member_id, device["id"], device["invoice_prefix"], body["secret"])

    def bind_client(self, client):
        return client.post("/devices/bind", {"device_id": self.id, "secret": self.secret})

    def submit_csr(self, otp="123456"):
        body = {"otp": otp, "csr": self.signer.build_csr()}
        return self.client.post("/zatca/onboarding/csr", body)

    def complete_onboarding(self):
        compliance_certificate = read_json(self.submit_csr())["certificate"]
        documents = self.signer.sign_compliance_documents(compliance_certificate)
        response = self.client.post("/zatca/onboarding/compliance", {"documents": documents})
        self.signer.certificate = read_json(response)["certificate"]

    def build_record(self, record_type, payload, occurred_at=None, **overrides):
        self.sequence_number += 1
        return {
            "id": str(uuid4()),
            "sequence_number": self.sequence_number,
            "type": record_type,
            "actor_id": self.member_id,
            "approved_by": None,
            "occurred_at": (occurred_at or get_current_time()).isoformat(),
            "payload": payload,
        } | overrides

    def build_sale_record(self, lines, discount="0.00", method="cash", **record_options):
        total = str(sum(Decimal(line["total"]) for line in lines) - Decimal(discount))
        invoice_number = f"{self.invoice_prefix}-{self.signer.icv + 1:06d}"
        issued_at = record_options.get("occurred_at")
        payment = {"method": method, "amount": total, "tendered": None, "card_reference": None}
        payload = {
            "id": str(uuid4()),
            "shift_id": self.shift_id,
            "invoice_number": invoice_number,
            "discount": discount,
            "lines": lines,
            "payments": [payment],
            "xml": self.signer.sign_document(invoice_number, total, issued_at=issued_at),
        }
        return self.build_record("sale", payload, **record_options)

    def push_records(self, *records):
        """Return the result of each record."""
        body = {"epoch": None, "records": records}
        return read_json(self.client.post("/sync/push", body))["results"]

    def apply_records(self, *records):
        """Push records that the test expects to be applied."""
        results = self.push_records(*records)
        assert all(result["status"] == 200 for result in results), results

    def pull_page(self):
        params = {"since": self.cursor} if self.cursor else {}
        page = read_json(self.client.get("/sync/pull", **params))
        self.cursor = page["cursor"]
        return page

    def pull_all_pages(self):
        while self.pull_page()["has_more"]:
            pass

    def add_product(self, **overrides):
        product = build_product(**overrides)
        self.apply_records(self.build_record("product", product))
        return product

    def open_shift(self, opening_cash="100.00", **record_options):
        self.shift_id = str(uuid4())
        payload = {"id": self.shift_id, "opening_cash": opening_cash}
        self.apply_records(self.build_record("shift_open", payload, **record_options))

    def sell_product(self, product, quantity="1.250", **options):
        record = self.build_sale_record([build_sale_line(product, quantity)], **options)
        self.apply_records(record)
        return record
