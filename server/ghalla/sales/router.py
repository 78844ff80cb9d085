from uuid import UUID

from fastapi import APIRouter

from ghalla.devices.dependencies import BoundDevice
from ghalla.sales import issuers, orphaned_shifts, refund_claims
from ghalla.sales.schemas import (
    CashCountResponse,
    IssuerResponse,
    NumberLookup,
    OrphanedShiftResponse,
    QrLookup,
    RefundableSaleResponse,
    ShiftCloseRequest,
)
from ghalla.stores.access import AnyMember, Approver

router = APIRouter(tags=["sales"])


@router.get("/sales/issuers")
def list_issuers(caller: AnyMember, device: BoundDevice) -> list[IssuerResponse]:
    """List the store's other devices, by what their receipts show."""
    return issuers.list_other_issuers(caller.session, device)


@router.post("/sales/lookup")
def look_up_sale(
    body: NumberLookup | QrLookup, caller: Approver, device: BoundDevice
) -> RefundableSaleResponse:
    """Find an invoice by its number or by tags 3 and 6 of its QR code."""
    return refund_claims.look_up_sale(caller, device, body)


@router.post("/sales/{sale_id}/refund-claim")
def claim_refund(sale_id: UUID, caller: Approver, device: BoundDevice) -> RefundableSaleResponse:
    """Make the caller's device the only one that may refund a retired device's sale.

    The claim was granted if refunding_device_label is null.
    """
    return refund_claims.claim_refund(caller, device, sale_id)


@router.get("/shifts/orphaned")
def list_orphaned_shifts(caller: Approver) -> list[OrphanedShiftResponse]:
    """List the open shifts of retired devices."""
    return orphaned_shifts.list_orphaned_shifts(caller)


@router.post("/shifts/{shift_id}/close")
def close_orphaned_shift(
    shift_id: UUID, body: ShiftCloseRequest, caller: Approver
) -> CashCountResponse:
    """Close a retired device's shift. Expected cash covers the records that it has synced."""
    shift = orphaned_shifts.close_orphaned_shift(caller, shift_id, body.counted_cash)
    return CashCountResponse.model_validate(shift)
