"""Row operations that the draft and receipt handlers share."""

from operator import attrgetter
from uuid import UUID

from ghalla.devices.models import FlagCode
from ghalla.devices.records import RecordContext
from ghalla.errors import ForbiddenError
from ghalla.money import ZERO
from ghalla.purchasing.amounts import update_amounts
from ghalla.purchasing.models import Purchase, PurchaseLine, PurchaseStatus, Supplier, VatMode
from ghalla.purchasing.schemas import PurchaseDetails, PurchaseLineData
from ghalla.purchasing.suppliers import update_has_purchases
from ghalla.schemas import MIN_INSTANT
from ghalla.stores.versioning import get_write_version


def find_purchase(context: RecordContext, purchase_id: UUID) -> Purchase | None:
    purchase = context.find_row(Purchase, purchase_id)
    if purchase and purchase.branch_id != context.device.branch_id:
        raise ForbiddenError("forbidden", f"Purchase id={purchase_id} is not in this branch")
    return purchase


def ensure_purchase(context: RecordContext, purchase_id: UUID) -> Purchase:
    """Return the purchase, or add an empty draft whose details any edit replaces."""
    purchase = find_purchase(context, purchase_id)
    if purchase is None:
        purchase = Purchase(
            id=purchase_id,
            store_id=context.device.store_id,
            branch_id=context.device.branch_id,
            status=PurchaseStatus.DRAFT,
            vat_mode=VatMode.NONE,
            net_total=ZERO,
            input_vat=ZERO,
            updated_at=MIN_INSTANT,
        )
        context.session.add(purchase)
    return purchase


def set_details(context: RecordContext, purchase: Purchase, details: PurchaseDetails) -> None:
    affected_supplier_ids = {purchase.supplier_id, details.supplier_id}
    purchase.supplier_id = details.supplier_id
    purchase.invoice_number = details.invoice_number
    purchase.vat_mode = details.vat_mode
    purchase.original_received_at = details.original_received_at
    advance_updated_at(context, purchase)
    for supplier_id in affected_supplier_ids:
        update_has_purchases(context, supplier_id)


def set_status(context: RecordContext, purchase: Purchase, status: PurchaseStatus) -> None:
    purchase.status = status
    advance_updated_at(context, purchase)
    update_has_purchases(context, purchase.supplier_id)


def set_lines(context: RecordContext, purchase: Purchase, lines: list[PurchaseLine]) -> None:
    for index, line in enumerate(lines):
        line.line_index = index
    purchase.lines = lines
    update_amounts(purchase)
    # A change to a line alone does not mark the purchase row as modified.
    purchase.version = get_write_version(context.session)


def build_line(context: RecordContext, data: PurchaseLineData) -> PurchaseLine:
    return PurchaseLine(updated_at=context.record.occurred_at, **data.model_dump())


def supersede_record(context: RecordContext, purchase: Purchase) -> None:
    """Answer 409. The new updated_at lets the device pull the purchase, however old it is."""
    advance_updated_at(context, purchase)
    context.mark_superseded(purchase)


def advance_updated_at(context: RecordContext, purchase: Purchase) -> None:
    purchase.updated_at = max(purchase.updated_at, context.record.occurred_at)


def describe_purchase(context: RecordContext, purchase: Purchase) -> str:
    supplier = context.find_row(Supplier, purchase.supplier_id) if purchase.supplier_id else None
    return supplier.name if supplier else purchase.invoice_number


def flag_conflicting_lines(
    context: RecordContext, received: Purchase, lines: list[PurchaseLineData]
) -> None:
    """Tell a manager if lines, which arrived too late to count, differ from the received ones."""
    get_values = attrgetter("id", "quantity", "carton_count", "price")
    if set(map(get_values, lines)) - set(map(get_values, received.lines)):
        context.add_flag(FlagCode.PURCHASE_CONFLICT, describe_purchase(context, received))
