"""The rows that sales refer to, read once for a whole run of records."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from ghalla.catalog.branch_catalog import BranchCatalog
from ghalla.devices.records import RecordContext
from ghalla.sales.models import Shift
from ghalla.sales.schemas import CreditNoteData, SaleData
from ghalla.zatca.archive import load_production_csids
from ghalla.zatca.models import Csid


@dataclass(frozen=True)
class SaleReferences:
    csids_by_certificate: dict[str, Csid]
    shifts_by_id: dict[UUID, Shift]
    catalog: BranchCatalog


def load_references(
    context: RecordContext, payloads: Sequence[SaleData | CreditNoteData]
) -> SaleReferences:
    session, device = context.session, context.device
    shift_ids = {payload.shift_id for payload in payloads}
    shifts = session.scalars(
        select(Shift).where(Shift.id.in_(shift_ids)).filter_by(device_id=device.id)
    )
    product_ids = {line.product_id for payload in payloads for line in payload.lines}
    return SaleReferences(
        load_production_csids(context),
        {shift.id: shift for shift in shifts},
        BranchCatalog(session, device.store_id, device.branch_id, product_ids),
    )
