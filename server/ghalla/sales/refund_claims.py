"""Refunds of a retired device's sales.

At any time one device may refund a sale: its issuer, or else the device that claimed it. That
device knows its own unsynced credit notes, so no quantity is refunded twice.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from ghalla.devices.models import Device
from ghalla.errors import ForbiddenError, InvalidInputError
from ghalla.sales.models import RefundClaim, Sale, SaleType
from ghalla.sales.refunds import list_credit_notes, sum_returned_quantities
from ghalla.sales.schemas import (
    NumberLookup,
    PaymentData,
    QrLookup,
    RefundableLineResponse,
    RefundableSaleResponse,
    SaleLineData,
)
from ghalla.stores.access import Caller
from ghalla.stores.versioning import lock_store
from ghalla.zatca.models import Document


def look_up_sale(
    caller: Caller, device: Device, lookup: NumberLookup | QrLookup
) -> RefundableSaleResponse:
    statement = caller.select_rows(Sale)
    if isinstance(lookup, NumberLookup):
        statement = statement.filter_by(invoice_number=lookup.invoice_number)
    else:
        statement = statement.join(Document, Document.sale_id == Sale.id).where(
            Document.store_id == caller.store_id,
            Document.issued_at == lookup.issued_at,
            Document.invoice_hash == lookup.invoice_hash,
        )
    sale = caller.session.scalar(statement)
    if sale is None:
        raise InvalidInputError("sale_not_found", f"no sale in the caller's scope has {lookup}")
    return _describe_sale(caller.session, device, sale)


def claim_refund(caller: Caller, device: Device, sale_id: UUID) -> RefundableSaleResponse:
    lock_store(caller.session, caller.store_id)
    if device.retired_at is not None:
        raise ForbiddenError("device_retired", f"device_id={device.id} is retired")
    response = _describe_sale(caller.session, device, caller.get_row(Sale, sale_id))
    if response.refunding_device_label is None:
        caller.session.merge(
            RefundClaim(store_id=caller.store_id, sale_id=sale_id, device_id=device.id)
        )
    return response


def _describe_sale(session: Session, device: Device, sale: Sale) -> RefundableSaleResponse:
    if sale.type is not SaleType.INVOICE:
        raise InvalidInputError("not_an_invoice", f"sale_id={sale.id} is a credit note")
    claim = session.get(RefundClaim, sale.id)
    holder = session.get_one(Device, (claim or sale).device_id)
    is_claimable = holder.id == device.id or holder.retired_at is not None
    returned_quantities = sum_returned_quantities(
        note for note in list_credit_notes(session, sale) if note.device_id != device.id
    )
    return RefundableSaleResponse(
        id=sale.id,
        invoice_number=sale.invoice_number,
        discount=sale.discount,
        lines=[
            RefundableLineResponse(
                returned_quantity=returned_quantities[line.line_index],
                **SaleLineData.model_validate(line).model_dump(),
            )
            for line in sale.lines
        ],
        payments=[PaymentData.model_validate(payment) for payment in sale.payments],
        refunding_device_label=None if is_claimable else holder.label,
    )
