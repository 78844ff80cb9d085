from uuid import UUID

from ghalla.errors import ForbiddenError
from ghalla.stores.access import Caller, lock_store_as_owner
from ghalla.stores.audit import AuditAction, add_audit_entry, assign_fields
from ghalla.stores.models import Branch
from ghalla.stores.permissions import Permission, has_permission
from ghalla.stores.schemas import BranchDetails, NewBranch
from ghalla.stores.versioning import lock_store


def create_branch(caller: Caller, request: NewBranch) -> Branch:
    lock_store_as_owner(caller)
    if caller.session.get(Branch, request.id):
        return update_branch(caller, request.id, request)
    branch = Branch(store_id=caller.store_id, is_active=True, **request.model_dump())
    caller.session.add(branch)
    add_audit_entry(caller, AuditAction.BRANCH_ADDED, branch.name, branch_id=branch.id)
    return branch


def update_branch(caller: Caller, branch_id: UUID, details: BranchDetails) -> Branch:
    lock_store(caller.session, caller.store_id)
    branch = caller.get_row(Branch, branch_id)
    role = caller.member.role
    if details.name != branch.name and not has_permission(role, Permission.MANAGE_STORE):
        raise ForbiddenError("forbidden", f"role={role} cannot change the name of a branch")
    for change in assign_fields(branch, details.model_dump()):
        add_audit_entry(caller, AuditAction.BRANCH_CHANGED, branch.name, change, branch.id)
    return branch
