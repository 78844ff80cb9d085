"""The one table that decides what each role may do, on routes and on pushed records."""

from enum import StrEnum

from ghalla.stores.models import Role


class Permission(StrEnum):
    SELL = "sell"
    APPROVE = "approve"
    MANAGE_CATALOG = "manage_catalog"
    MANAGE_STOCK = "manage_stock"
    MANAGE_DEVICES = "manage_devices"
    MANAGE_INVOICES = "manage_invoices"
    VIEW_REPORTS = "view_reports"
    MANAGE_STORE = "manage_store"


PERMISSIONS_BY_ROLE: dict[Role, frozenset[Permission]] = {
    Role.CASHIER: frozenset({Permission.SELL}),
    Role.MANAGER: frozenset(Permission) - {Permission.MANAGE_STORE},
    Role.OWNER: frozenset(Permission),
}


def has_permission(role: Role, permission: Permission) -> bool:
    return permission in PERMISSIONS_BY_ROLE[role]
