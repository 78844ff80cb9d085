from ghalla.stores.models import Role
from tests.support.administration import update_member
from tests.support.api import read_json
from tests.support.shop import Shop


def retire_device(client, device):
    return read_json(client.post(f"/devices/{device.id}/retire"))


def test_list_has_the_devices_of_one_store(shop, device, server):
    Shop.create(server).register_device()
    assert [row["id"] for row in read_json(shop.owner.get("/devices"))] == [device.id]


def test_manager_reads_the_labels_of_their_own_branches(shop, device):
    shop.register_device(shop.add_branch())
    assert read_json(shop.add_member(Role.MANAGER).get("/device-labels")) == ["Till"]


def test_cashier_cannot_read_the_labels(shop):
    assert shop.add_member(Role.CASHIER).get("/device-labels").status_code == 403


def test_device_pulls_its_new_label(shop, device):
    shop.owner.put(f"/devices/{device.id}", {"label": "Front"})
    assert device.pull_page()["device"]["label"] == "Front"


def test_retirement_revokes_the_tokens_of_the_device(shop, device):
    retire_device(shop.owner, device)
    assert device.client.get("/account").status_code == 401


def test_owner_who_retires_their_own_device_can_still_sync(device):
    retire_device(device.client, device)
    assert device.pull_page()["device"]["retired_at"] is not None


def test_repeated_retirement_keeps_the_login_that_uploads(shop, device):
    retire_device(device.client, device)
    retire_device(shop.owner, device)
    assert device.client.get("/sync/pull").status_code == 200


def test_manager_cannot_bind_to_a_retired_device(shop, device):
    retire_device(shop.owner, device)
    assert device.bind_client(shop.add_member(Role.MANAGER)).json()["code"] == "device_retired"


def test_demoted_owner_loses_access_to_a_retired_device(shop, device):
    retire_device(shop.owner, device)
    second_owner = shop.add_member(Role.OWNER)
    read_json(device.bind_client(second_owner))
    update_member(shop, second_owner.get_member_id(), "manager")
    assert second_owner.get("/sync/pull").status_code == 403


def test_owner_binds_to_a_retired_device_without_its_secret(shop, device):
    retire_device(shop.owner, device)
    device.secret = None
    assert device.bind_client(shop.owner).status_code == 200


def test_owner_cannot_bind_to_a_selling_device_without_its_secret(shop, device):
    device.secret = None
    assert device.bind_client(shop.owner).status_code == 403
