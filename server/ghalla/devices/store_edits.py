"""The edits to a store or a branch whose rules depend on its devices."""

from uuid import UUID

from sqlalchemy import Select

from ghalla.devices.models import Device, EgsStatus
from ghalla.errors import ConflictError
from ghalla.stores.access import Caller, RowT, lock_store_as_owner
from ghalla.stores.audit import AuditAction, add_audit_entry, assign_fields
from ghalla.stores.models import Branch, Store
from ghalla.stores.schemas import StoreDetails


def update_store_details(caller: Caller, details: StoreDetails) -> Store:
    lock_store_as_owner(caller)
    store = caller.member.store
    # A certificate names the VAT number, and every invoice needs a seller ID.
    if _has_rows(caller, caller.select_rows(Device).filter_by(egs_status=EgsStatus.ONBOARDED)):
        if details.vat_number != store.vat_number:
            raise ConflictError("vat_number_locked", "vat_number is read-only after onboarding")
        if details.cr_number is None:
            raise ConflictError("cr_number_locked", "cr_number cannot be null after onboarding")
    for change in assign_fields(store, details.model_dump()):
        add_audit_entry(caller, AuditAction.STORE_CHANGED, "", change)
    return store


def set_branch_activation(caller: Caller, branch_id: UUID, is_active: bool) -> Branch:
    lock_store_as_owner(caller)
    branch = caller.get_row(Branch, branch_id)
    if not is_active:
        _check_deactivation(caller, branch_id)
    for change in assign_fields(branch, {"is_active": is_active}):
        add_audit_entry(caller, AuditAction.BRANCH_CHANGED, branch.name, change, branch.id)
    return branch


def _check_deactivation(caller: Caller, branch_id: UUID) -> None:
    other_branches = caller.select_rows(Branch).where(Branch.is_active, Branch.id != branch_id)
    if not _has_rows(caller, other_branches):
        raise ConflictError("last_branch", f"branch_id={branch_id} is the only active branch")
    devices = caller.select_rows(Device).filter_by(branch_id=branch_id, retired_at=None)
    if _has_rows(caller, devices):
        raise ConflictError("branch_has_devices", f"branch_id={branch_id} has unretired devices")


def _has_rows(caller: Caller, statement: Select[RowT]) -> bool:
    return caller.session.scalar(statement.limit(1)) is not None
