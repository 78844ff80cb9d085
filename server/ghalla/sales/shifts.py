"""Shift records from devices."""

from uuid import UUID

from ghalla.devices.records import RecordContext
from ghalla.errors import ForbiddenError
from ghalla.sales.models import CashMovement, Shift
from ghalla.sales.schemas import CashMovementRecord, ShiftCloseRecord, ShiftOpenRecord
from ghalla.stores.business_day import compute_business_date
from ghalla.stores.permissions import Permission


def open_shift(context: RecordContext, record: ShiftOpenRecord) -> None:
    if context.find_row(Shift, record.payload.id):
        return
    device = context.device
    context.session.add(
        Shift(
            id=record.payload.id,
            store_id=device.store_id,
            branch_id=device.branch_id,
            device_id=device.id,
            cashier_id=record.actor_id,
            opened_at=record.occurred_at,
            business_date=compute_business_date(device.store, record.occurred_at),
            opening_cash=record.payload.opening_cash,
        )
    )


def add_cash_movement(context: RecordContext, record: CashMovementRecord) -> None:
    if context.find_row(CashMovement, record.payload.id):
        return
    shift = _get_usable_shift(context, record.payload.shift_id)
    context.session.add(
        CashMovement(
            store_id=shift.store_id,
            branch_id=shift.branch_id,
            member_id=record.actor_id,
            occurred_at=record.occurred_at,
            **record.payload.model_dump(),
        )
    )


def close_shift(context: RecordContext, record: ShiftCloseRecord) -> None:
    """Replaces a manager's online close, which was computed without the unsynced records."""
    shift = _get_usable_shift(context, record.payload.id)
    shift.closed_at = record.occurred_at
    shift.closed_by = record.actor_id
    shift.counted_cash = record.payload.counted_cash
    shift.expected_cash = record.payload.expected_cash


def _get_usable_shift(context: RecordContext, shift_id: UUID) -> Shift:
    shift = context.get_row(Shift, shift_id)
    if shift.device_id != context.device.id:
        raise ForbiddenError("forbidden", f"shift_id={shift_id} belongs to another device")
    if shift.cashier_id != context.record.actor_id and not context.is_permitted(Permission.APPROVE):
        raise ForbiddenError("forbidden", f"shift_id={shift_id} belongs to another cashier")
    return shift
