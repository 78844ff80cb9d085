from decimal import Decimal
from uuid import UUID, uuid4

from ghalla.clock import get_current_time
from ghalla.devices.models import Device, FlagCode, RecordFlag
from ghalla.money import round_money
from ghalla.zatca.verification import CREDIT_NOTE_TYPE_CODE
from tests.support.api import read_json


def build_credit_note(device, sale, quantity, record_options=None, **overrides):
    """Build the record that returns quantity of the first line of the sale payload, in cash."""
    line = sale["lines"][0]
    total = str(round_money(Decimal(quantity) * Decimal(line["unit_price"])))
    invoice_number = f"{device.invoice_prefix}-{device.signer.icv + 1:06d}"
    payload = {
        "id": str(uuid4()),
        "shift_id": device.shift_id,
        "invoice_number": invoice_number,
        "discount": "0.00",
        "lines": [line | {"quantity": quantity, "total": total, "original_line_index": 0}],
        "payments": [{"method": "cash", "amount": total, "tendered": None, "card_reference": None}],
        "xml": device.signer.sign_document(
            invoice_number,
            total,
            CREDIT_NOTE_TYPE_CODE,
            original_invoice_number=sale["invoice_number"],
        ),
        "original_sale_id": sale["id"],
        "is_void": False,
        "reason": "Poor quality",
        "waste_reason": None,
    }
    return device.build_record("credit_note", payload | overrides, **(record_options or {}))


def build_cash_movement(device, direction, amount, **record_options):
    payload = {
        "id": str(uuid4()),
        "shift_id": device.shift_id,
        "direction": direction,
        "amount": amount,
        "reason": "Bags",
    }
    return device.build_record("cash_movement", payload, **record_options)


def build_shift_close(device, counted_cash="135.00", expected_cash="140.00", **record_options):
    payload = {"id": device.shift_id, "counted_cash": counted_cash, "expected_cash": expected_cash}
    return device.build_record("shift_close", payload, **record_options)


def enroll_member(shop, device, role):
    client = shop.add_member(role)
    read_json(device.bind_client(client))
    return client


def retire_device(shop, device):
    with shop.server.session_factory.begin() as session:
        session.get_one(Device, UUID(device.id)).retired_at = get_current_time()


def list_flag_codes(shop):
    """Most tests sell from a stock of zero, so that flag is left out."""
    return {flag.code for flag in shop.list_rows(RecordFlag)} - {FlagCode.NEGATIVE_STOCK}
