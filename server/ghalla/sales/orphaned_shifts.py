"""Shifts that were still open when their device was retired."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.devices.models import Device
from ghalla.errors import ConflictError
from ghalla.money import ZERO
from ghalla.sales.models import (
    CashDirection,
    CashMovement,
    Payment,
    PaymentMethod,
    Sale,
    SaleType,
    Shift,
)
from ghalla.sales.schemas import OrphanedShiftResponse
from ghalla.stores.access import Caller
from ghalla.stores.models import Member
from ghalla.stores.versioning import lock_store


def list_orphaned_shifts(caller: Caller) -> list[OrphanedShiftResponse]:
    statement = (
        caller.select_rows(Shift)
        .join(Device, Device.id == Shift.device_id)
        .join(Member, Member.id == Shift.cashier_id)
        .where(Shift.closed_at.is_(None), Device.retired_at.is_not(None))
        .order_by(Shift.opened_at)
        .with_only_columns(
            Shift.id,
            Shift.opened_at,
            Device.label.label("device_label"),
            Member.name.label("cashier_name"),
        )
    )
    return [OrphanedShiftResponse.model_validate(row) for row in caller.session.execute(statement)]


def close_orphaned_shift(caller: Caller, shift_id: UUID, counted_cash: Decimal) -> Shift:
    """A closed shift is returned unchanged, so the request can be repeated."""
    lock_store(caller.session, caller.store_id)
    shift = caller.get_row(Shift, shift_id)
    if caller.session.get_one(Device, shift.device_id).retired_at is None:
        raise ConflictError("device_not_retired", f"device_id={shift.device_id} is not retired")
    if shift.closed_at is None:
        shift.expected_cash = _compute_expected_cash(caller.session, shift)
        shift.counted_cash = counted_cash
        shift.closed_at = get_current_time()
        shift.closed_by = caller.member.id
    return shift


def _compute_expected_cash(session: Session, shift: Shift) -> Decimal:
    signed_payment = case((Sale.type == SaleType.INVOICE, Payment.amount), else_=-Payment.amount)
    net_sales = session.scalar(
        select(func.sum(signed_payment))
        .join_from(Sale, Payment)
        .where(
            Sale.shift_id == shift.id,
            Sale.device_id == shift.device_id,
            Payment.method == PaymentMethod.CASH,
        )
    )
    signed_movement = case(
        (CashMovement.direction == CashDirection.PAID_IN, CashMovement.amount),
        else_=-CashMovement.amount,
    )
    net_movements = session.scalar(
        select(func.sum(signed_movement)).where(CashMovement.shift_id == shift.id)
    )
    return shift.opening_cash + (net_sales or ZERO) + (net_movements or ZERO)
