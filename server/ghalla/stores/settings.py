from ghalla.clock import get_current_time
from ghalla.stores.access import Caller, lock_store_as_owner
from ghalla.stores.audit import AuditAction, add_audit_entry, assign_fields
from ghalla.stores.models import FormerDayStart, Store
from ghalla.stores.schemas import StoreSettingsUpdate


def update_store_settings(caller: Caller, update: StoreSettingsUpdate) -> Store:
    lock_store_as_owner(caller)
    store = caller.member.store
    if update.business_day_start_hour not in (None, store.business_day_start_hour):
        store.former_day_starts.append(
            FormerDayStart(start_hour=store.business_day_start_hour, ended_at=get_current_time())
        )
    for change in assign_fields(store, update.model_dump(exclude_none=True)):
        add_audit_entry(caller, AuditAction.STORE_CHANGED, "", change)
    return store
