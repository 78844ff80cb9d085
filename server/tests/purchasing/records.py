"""Builders of purchasing records."""

from uuid import uuid4

from ghalla.clock import get_current_time


def build_supplier(**overrides):
    supplier = {"id": str(uuid4()), "name": "Abu Fahd", "phone": None, "notes": None}
    return supplier | {"is_deleted": False} | overrides


def build_supplier_record(device, supplier, **overrides):
    updated_at = get_current_time().isoformat()
    return device.build_record("supplier", supplier | {"updated_at": updated_at} | overrides)


def build_line(product, quantity="10.000", price="2.00", carton_count=None):
    return {
        "id": str(uuid4()),
        "product_id": product["id"],
        "quantity": quantity,
        "carton_count": carton_count,
        "price": price,
        "previous_average_cost": None,
        "previous_selling_price": None,
    }


def build_details(**overrides):
    details = {"supplier_id": None, "invoice_number": "", "vat_mode": "none"}
    return details | {"original_received_at": None} | overrides


def build_edit_record(device, purchase_id, lines=(), removed_lines=(), details=None):
    payload = {
        "id": purchase_id,
        "edited_at": get_current_time().isoformat(),
        "details": details,
        "saved_lines": lines,
        "removed_line_ids": [line["id"] for line in removed_lines],
    }
    return device.build_record("purchase_edit", payload)


def build_deletion_record(device, purchase_id):
    payload = {"id": purchase_id, "edited_at": get_current_time().isoformat()}
    return device.build_record("purchase_deletion", payload)


def build_receipt_record(device, lines, occurred_at=None, **overrides):
    occurred_at = occurred_at or get_current_time()
    purchase = {"id": str(uuid4()), "received_at": occurred_at.isoformat(), "lines": lines}
    payload = purchase | build_details(**overrides)
    return device.build_record("purchase_receipt", payload, occurred_at)


def receive_lines(device, *lines, **options):
    """Push a receipt and return its payload."""
    record = build_receipt_record(device, lines, **options)
    device.apply_records(record)
    return record["payload"]


def push_for_statuses(device, *records):
    return [result["status"] for result in device.push_records(*records)]


def pull_rows(device, field):
    return device.pull_page()["changes"]["purchasing"][field]
