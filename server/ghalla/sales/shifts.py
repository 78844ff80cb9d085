"""Shift records from devices."""

from ghalla.devices.records import RecordContext
from ghalla.sales.models import Shift
from ghalla.sales.schemas import ShiftOpenRecord
from ghalla.stores.business_day import compute_business_date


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
