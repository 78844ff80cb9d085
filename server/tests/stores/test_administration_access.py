from uuid import uuid4

import pytest

from ghalla.stores.models import Role
from tests.support.shop import Shop, build_store_setup

MEMBER = {"name": "Salem", "role": "owner", "branch_ids": []}
OWNER_ROUTES = [
    ("PUT", "/store/details", build_store_setup()["store"]),
    ("PATCH", "/store/settings", {}),
    ("POST", "/branches", build_store_setup()["branch"] | {"id": str(uuid4())}),
    ("PUT", "/branches/{branch_id}/activation", {"is_active": True}),
    ("GET", "/members", None),
    ("POST", "/members", MEMBER | {"contact": "salem@example.com"}),
    ("PUT", "/members/{member_id}", MEMBER),
    ("PUT", "/members/{member_id}/activation", {"is_active": True}),
    ("GET", "/devices", None),
    ("PUT", "/devices/{device_id}", {"label": "Till 2"}),
    ("POST", "/devices/{device_id}/retire", None),
    ("GET", "/audit-entries", None),
]
ROUTES_WITH_ID = [
    ("PUT", "/branches/{branch_id}", build_store_setup()["branch"]),
    *(route for route in OWNER_ROUTES if "{" in route[1]),
]


def format_path(shop, path):
    device = shop.register_device()
    return path.format(branch_id=shop.branch_id, member_id=device.member_id, device_id=device.id)


@pytest.mark.parametrize("role", [Role.MANAGER, Role.CASHIER])
@pytest.mark.parametrize(("method", "path", "body"), OWNER_ROUTES)
def test_route_is_refused_below_the_owner_role(shop, role, method, path, body):
    response = shop.add_member(role).request(method, format_path(shop, path), json=body)
    assert response.json()["code"] == "forbidden"


@pytest.mark.parametrize(("method", "path", "body"), ROUTES_WITH_ID)
def test_row_of_another_store_is_not_found(shop, server, method, path, body):
    response = Shop.create(server).owner.request(method, format_path(shop, path), json=body)
    assert response.json()["code"] == "not_found"
