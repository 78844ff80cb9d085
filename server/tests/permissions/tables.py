"""Who may call each route and push each record. `{name}` stands for a value of target_ids."""

from dataclasses import dataclass, field
from datetime import timedelta
from enum import Enum, auto
from uuid import uuid4

from ghalla.clock import SAUDI_TIME_ZONE, get_current_time
from tests.purchasing.records import build_details, build_line, build_supplier
from tests.support.device import build_product
from tests.support.shop import build_store_setup

ACCESS_LEVELS = ["public", "user", "cashier", "manager", "owner"]
"""Ascending. A user has signed in and belongs to no store."""


class Scope(Enum):
    CALLER = auto()
    """Acts only on the caller's own account, device or store, which no parameter selects."""
    STORE = auto()
    """Addresses or returns rows that another store must not reach."""
    BRANCH = auto()
    """Addresses or returns rows that another branch must not reach either."""


@dataclass(frozen=True)
class Route:
    access_level: str
    scope: Scope
    body: dict | None = None
    query: dict = field(default_factory=dict)


NOW = get_current_time().isoformat()
TODAY = get_current_time().astimezone(SAUDI_TIME_ZONE).date()
PERIOD = {"start_date": str(TODAY), "end_date": str(TODAY + timedelta(days=1))}
BRANCH = {"branch_id": "{branch_id}"}
SETUP = build_store_setup()
MEMBER = {"name": "Salem", "role": "cashier", "branch_ids": ["{branch_id}"]}
CSR = {"otp": "123456", "csr": "{csr}"}
IMPORT = {"content": "bmFtZSxwcmljZQpPa3JhLDk=", "mapping": None}

ROUTES = {
    "GET /health": Route("public", Scope.CALLER),
    "GET /ready": Route("public", Scope.CALLER),
    "POST /auth/request": Route("public", Scope.CALLER, {"contact": "{new_contact}"}),
    "POST /auth/verify": Route(
        "public", Scope.CALLER, {"contact": "{new_contact}", "code": "000000"}
    ),
    "POST /auth/refresh": Route("public", Scope.CALLER, {"refresh_token": "{refresh_token}"}),
    "POST /auth/sign-out": Route("public", Scope.CALLER, {"refresh_token": "{refresh_token}"}),
    "GET /account": Route("user", Scope.BRANCH),
    "POST /stores": Route("user", Scope.CALLER, SETUP),
    "POST /invitations/{invitation_id}/answer": Route("user", Scope.CALLER, {"is_accepted": False}),
    "PUT /store/details": Route("owner", Scope.CALLER, SETUP["store"]),
    "PATCH /store/settings": Route("owner", Scope.CALLER, {}),
    "POST /branches": Route("owner", Scope.STORE, SETUP["branch"] | {"id": "{branch_id}"}),
    "PUT /branches/{branch_id}": Route("manager", Scope.BRANCH, SETUP["branch"]),
    "PUT /branches/{branch_id}/activation": Route("owner", Scope.STORE, {"is_active": True}),
    "GET /members": Route("owner", Scope.STORE),
    "POST /members": Route("owner", Scope.STORE, MEMBER | {"contact": "{new_contact}"}),
    "PUT /members/{member_id}": Route("owner", Scope.STORE, MEMBER),
    "PUT /members/{member_id}/activation": Route("owner", Scope.STORE, {"is_active": True}),
    "GET /audit-entries": Route("owner", Scope.STORE),
    "GET /devices": Route("owner", Scope.STORE),
    "POST /devices": Route("manager", Scope.BRANCH, BRANCH | {"label": "Till 9"}),
    "POST /devices/bind": Route(
        "cashier", Scope.BRANCH, {"device_id": "{till_id}", "secret": "{till_secret}"}
    ),
    "POST /devices/recovery-token": Route(
        "user", Scope.CALLER, {"device_id": "{till_id}", "secret": "{till_secret}", "token": None}
    ),
    "GET /device-labels": Route("manager", Scope.BRANCH),
    "PUT /devices/{device_id}": Route("owner", Scope.STORE, {"label": "{label}"}),
    "POST /devices/{device_id}/retire": Route("owner", Scope.STORE),
    "GET /zatca/onboarding": Route("manager", Scope.CALLER),
    "POST /zatca/onboarding/csr": Route("manager", Scope.CALLER, CSR),
    "POST /zatca/onboarding/renewal": Route("manager", Scope.CALLER, CSR),
    "POST /zatca/onboarding/compliance": Route(
        "manager", Scope.CALLER, {"documents": ["{xml}"] * 3}
    ),
    "GET /zatca/status": Route("manager", Scope.BRANCH),
    "GET /zatca/documents": Route("manager", Scope.BRANCH, query={"category": "rejected"}),
    "GET /zatca/sales/{sale_id}/document": Route("manager", Scope.BRANCH),
    "POST /zatca/documents/{document_id}/resubmission": Route("manager", Scope.BRANCH),
    "POST /zatca/resubmissions": Route("manager", Scope.CALLER),
    "POST /zatca/prior-decisions": Route(
        "cashier",
        Scope.CALLER,
        {"decisions": [{"document_id": str(uuid4()), "is_accepted": True, "messages": []}]},
    ),
    "GET /zatca/archive/summary": Route("owner", Scope.CALLER, query=PERIOD),
    "GET /zatca/archive": Route("owner", Scope.STORE, query=PERIOD),
    "POST /product-photos": Route("manager", Scope.CALLER, {"jpeg_base64": "{jpeg_base64}"}),
    "GET /product-photos/{photo_id}": Route("cashier", Scope.STORE),
    "POST /catalog/import/preview": Route("manager", Scope.CALLER, IMPORT),
    "POST /catalog/import": Route("manager", Scope.CALLER, IMPORT),
    "GET /catalog/export": Route("manager", Scope.CALLER),
    "GET /stock/moves": Route(
        "manager", Scope.BRANCH, query=BRANCH | {"product_id": "{product_id}"}
    ),
    "GET /stock/counts": Route("manager", Scope.BRANCH, query=BRANCH),
    "GET /stock/counts/{count_id}/lines": Route("manager", Scope.BRANCH),
    "GET /sales/issuers": Route("cashier", Scope.STORE),
    "POST /sales/lookup": Route("manager", Scope.BRANCH, {"invoice_number": "{invoice_number}"}),
    "POST /sales/{sale_id}/refund-claim": Route("manager", Scope.BRANCH),
    "GET /shifts/orphaned": Route("manager", Scope.BRANCH),
    "POST /shifts/{shift_id}/close": Route("manager", Scope.BRANCH, {"counted_cash": "1.00"}),
    "GET /purchases": Route("manager", Scope.BRANCH, query=BRANCH | {"received_before": NOW}),
    "GET /purchases/sales-rates": Route("manager", Scope.BRANCH, query=BRANCH),
    "GET /reports": Route("manager", Scope.BRANCH, query=PERIOD),
    "GET /reports/profit": Route("manager", Scope.BRANCH, query=PERIOD),
    "GET /reports/waste": Route("manager", Scope.BRANCH, query=PERIOD | BRANCH),
    "GET /reports/branches": Route("manager", Scope.BRANCH, query=PERIOD),
    "GET /reports/shifts": Route("manager", Scope.BRANCH, query=PERIOD),
    "GET /reports/vat": Route("manager", Scope.BRANCH, query=PERIOD | BRANCH),
    "GET /reports/negative-stock": Route("manager", Scope.BRANCH),
    "POST /sync/push": Route("cashier", Scope.CALLER, {"epoch": None, "records": []}),
    "GET /sync/pull": Route("cashier", Scope.STORE),
    "GET /sync/changes": Route("cashier", Scope.CALLER, query={"since": f"{uuid4()}:0"}),
    "GET /sync/review-counts": Route("manager", Scope.CALLER),
    "GET /sync/failed-records": Route("manager", Scope.BRANCH),
    "GET /sync/flags": Route("manager", Scope.BRANCH),
    "POST /sync/flags/review": Route("manager", Scope.CALLER, {"flag_ids": [str(uuid4())]}),
}


def build_unsigned_records():
    """Return the lowest role and a well-formed payload of each record type."""
    row_id = str(uuid4())
    row = {"id": row_id}
    product = build_product()
    entry = {"product_id": product["id"], "quantity": "1.000"}
    count_line = {"product_id": product["id"], "counted_quantity": "1.000", "counted_at": NOW}
    purchase = row | build_details() | {"received_at": NOW, "lines": [build_line(product)]}
    draft_edit = {"edited_at": NOW, "details": None, "saved_lines": [], "removed_line_ids": []}
    category = {"name_ar": "خضار", "name_en": "Vegetables", "sort_order": 0, "is_deleted": False}
    cash = {"shift_id": row_id, "direction": "paid_in", "amount": "1.00", "reason": "Change"}
    clocks = {"device_time": NOW, "reference_time": NOW}
    prices = {"product_id": product["id"], "old_price": "1.00", "new_price": "2.00"}
    return {
        "shift_open": ("cashier", row | {"opening_cash": "1.00"}),
        "shift_close": ("cashier", row | {"counted_cash": "1.00", "expected_cash": "1.00"}),
        "cash_movement": ("cashier", row | cash),
        "clock_warning": ("cashier", clocks | {"reason": "server_offset", "is_confirmed": False}),
        "category": ("manager", row | category),
        "product": ("manager", product),
        "price_change": ("manager", row | prices),
        "quick_key_order": ("manager", {"product_ids": []}),
        "stock_count": ("manager", row | {"category_id": None, "lines": [count_line]}),
        "waste": ("manager", row | entry | {"reason": "spoiled"}),
        "waste_reversal": ("manager", {"waste_id": row_id}),
        "transfer": ("manager", {"destination_branch_id": row_id, "lines": [entry]}),
        "supplier": ("manager", build_supplier(updated_at=NOW)),
        "purchase_edit": ("manager", row | draft_edit),
        "purchase_deletion": ("manager", row | {"edited_at": NOW}),
        "purchase_receipt": ("manager", purchase),
        "purchase_reversal": ("manager", purchase),
    }


SIGNED_RECORD_ROLES = {"sale": "cashier", "credit_note": "manager", "replacement": "manager"}
"""A signed record is a tax invoice already, so it is flagged instead of refused."""
