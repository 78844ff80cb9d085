"""Draft edits from devices. They merge line by line, so no device overwrites another's lines."""

from uuid import uuid5

from ghalla.devices.records import RecordContext
from ghalla.purchasing import purchases
from ghalla.purchasing.models import Purchase, PurchaseStatus
from ghalla.purchasing.schemas import (
    PurchaseDeletionRecord,
    PurchaseDetails,
    PurchaseEditData,
    PurchaseEditRecord,
)


def edit_draft(context: RecordContext, record: PurchaseEditRecord) -> None:
    edit = record.payload
    purchase = purchases.ensure_purchase(context, edit.id)
    if purchase.received_at:
        purchases.supersede_record(context, purchase)
    elif edit.details and purchase.updated_at <= edit.edited_at:
        purchases.set_details(context, purchase, edit.details)
    edit_lines(context, purchase, edit)


def delete_draft(context: RecordContext, record: PurchaseDeletionRecord) -> None:
    purchase = purchases.ensure_purchase(context, record.payload.id)
    if purchase.received_at or purchase.last_edited_at > record.payload.edited_at:
        purchases.supersede_record(context, purchase)
    else:
        purchases.set_status(context, purchase, PurchaseStatus.DELETED)


def edit_lines(context: RecordContext, purchase: Purchase, edit: PurchaseEditData) -> None:
    if purchase.received_at:
        _edit_remainder(context, purchase, edit)
        return
    if purchase.status is PurchaseStatus.DELETED:
        # The member who deleted the draft had not seen this edit.
        purchases.set_status(context, purchase, PurchaseStatus.DRAFT)
    kept_lines = {line.id: line for line in purchase.lines if line.id not in edit.removed_line_ids}
    saved_lines = {line.id: purchases.build_line(context, line) for line in edit.saved_lines}
    newer_lines = {line.id: line for line in purchase.lines if line.updated_at > edit.edited_at}
    purchases.set_lines(context, purchase, list((kept_lines | saved_lines | newer_lines).values()))


def _edit_remainder(context: RecordContext, received: Purchase, edit: PurchaseEditData) -> None:
    """Keep the saved lines that the received purchase lacks in a draft with a derived id."""
    received_line_ids = {line.id for line in received.lines}
    missing_lines = [line for line in edit.saved_lines if line.id not in received_line_ids]
    edited_lines = [line for line in edit.saved_lines if line.id in received_line_ids]
    purchases.flag_conflicting_lines(context, received, edited_lines)
    remainder_id = uuid5(received.id, "remainder")
    remainder = purchases.find_purchase(context, remainder_id)
    if not missing_lines and (remainder is None or remainder.status is PurchaseStatus.DELETED):
        return
    if remainder is None:
        remainder = purchases.ensure_purchase(context, remainder_id)
        purchases.set_details(context, remainder, PurchaseDetails.model_validate(received))
    edit_lines(context, remainder, edit.model_copy(update={"saved_lines": missing_lines}))
