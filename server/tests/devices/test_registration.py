from ghalla.stores.models import Role
from tests.support.shop import Shop


def request_registration(client, branch_id):
    return client.post("/devices", {"branch_id": str(branch_id), "label": "Till"})


def test_devices_of_a_store_have_distinct_invoice_prefixes(shop):
    assert shop.register_device().invoice_prefix != shop.register_device().invoice_prefix


def test_cashier_cannot_register_a_device(shop):
    assert request_registration(shop.add_member(Role.CASHIER), shop.branch_id).status_code == 403


def test_device_cannot_be_registered_in_another_store(shop, server):
    assert request_registration(shop.owner, Shop.create(server).branch_id).status_code == 404


def test_sync_requires_a_bound_token(shop):
    assert shop.owner.get("/sync/pull").status_code == 403


def test_member_of_the_branch_can_sync_after_binding(shop, device):
    cashier = shop.add_member(Role.CASHIER)
    device.bind_client(cashier)
    assert cashier.get("/sync/pull").status_code == 200


def test_member_of_another_branch_cannot_bind(shop, device):
    cashier = shop.add_member(Role.CASHIER, shop.add_branch())
    assert device.bind_client(cashier).json()["code"] == "device_not_permitted"


def test_binding_requires_the_device_secret(shop, device):
    device.secret = "incorrect"
    assert device.bind_client(shop.owner).status_code == 403
