"""Draft edits from devices. They merge line by line, so no device overwrites another's lines."""

from collections.abc import Collection
from uuid import UUID, uuid5

from ghalla.devices.records import RecordContext
from ghalla.purchasing import purchases
from ghalla.purchasing.models import Purchase, PurchaseStatus
from ghalla.purchasing.schemas import (
    PurchaseDeletionRecord,
    PurchaseDetails,
    PurchaseEditRecord,
    PurchaseLineData,
)


def edit_draft(context: RecordContext, record: PurchaseEditRecord) -> None:
    edit = record.payload
    purchase = purchases.ensure_purchase(context, edit.id)
    if purchase.received_at:
        purchases.supersede_record(context, purchase)
    elif edit.details and purchase.updated_at <= record.occurred_at:
        purchases.set_details(context, purchase, edit.details)
    _edit_lines(context, purchase, edit.saved_lines, edit.removed_line_ids)


def delete_draft(context: RecordContext, record: PurchaseDeletionRecord) -> None:
    purchase = purchases.ensure_purchase(context, record.payload.id)
    last_edited_at = max([purchase.updated_at, *(line.updated_at for line in purchase.lines)])
    if purchase.received_at or last_edited_at > record.occurred_at:
        purchases.supersede_record(context, purchase)
    else:
        purchases.set_status(context, purchase, PurchaseStatus.DELETED)


def edit_remainder(
    context: RecordContext,
    received: Purchase,
    saved_lines: list[PurchaseLineData],
    removed_line_ids: Collection[UUID] = (),
) -> None:
    """Keep the saved_lines that the received purchase lacks in a draft with a derived id."""
    received_line_ids = {line.id for line in received.lines}
    missing_lines = [line for line in saved_lines if line.id not in received_line_ids]
    remainder_id = uuid5(received.id, "remainder")
    remainder = purchases.find_purchase(context, remainder_id)
    if not missing_lines and (remainder is None or remainder.status is PurchaseStatus.DELETED):
        return
    if remainder is None:
        remainder = purchases.ensure_purchase(context, remainder_id)
        purchases.set_details(context, remainder, PurchaseDetails.model_validate(received))
    _edit_lines(context, remainder, missing_lines, removed_line_ids)


def _edit_lines(
    context: RecordContext,
    purchase: Purchase,
    saved_lines: list[PurchaseLineData],
    removed_line_ids: Collection[UUID],
) -> None:
    if purchase.received_at:
        edit_remainder(context, purchase, saved_lines, removed_line_ids)
        return
    if purchase.status is PurchaseStatus.DELETED:
        # The member who deleted the draft had not seen this edit.
        purchases.set_status(context, purchase, PurchaseStatus.DRAFT)
    edited_at = context.record.occurred_at
    kept_lines = {line.id: line for line in purchase.lines if line.id not in removed_line_ids}
    edited_lines = {line.id: purchases.build_line(context, line) for line in saved_lines}
    newer_lines = {line.id: line for line in purchase.lines if line.updated_at > edited_at}
    purchases.set_lines(context, purchase, list((kept_lines | edited_lines | newer_lines).values()))
