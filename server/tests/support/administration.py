"""The owner's administration requests."""

from tests.support.api import read_json
from tests.support.shop import generate_email_address


def build_member_details(shop, role, **overrides):
    return {"name": "Salem", "role": role, "branch_ids": [str(shop.branch_id)]} | overrides


def invite_member(shop, contact=None, role="cashier", **overrides):
    body = build_member_details(shop, role, contact=contact or generate_email_address())
    return shop.owner.post("/members", body | overrides)


def update_member(shop, member_id, role, **overrides):
    return shop.owner.put(f"/members/{member_id}", build_member_details(shop, role, **overrides))


def set_member_activation(shop, member_id, is_active):
    return shop.owner.put(f"/members/{member_id}/activation", {"is_active": is_active})


def update_settings(shop, **settings):
    return shop.owner.request("PATCH", "/store/settings", json=settings)


def list_audit_entries(shop, **filters):
    return read_json(shop.owner.get("/audit-entries", **filters))["entries"]
