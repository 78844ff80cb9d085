from uuid import uuid4

from ghalla.stores.models import Branch, Role
from tests.support.api import read_json
from tests.support.shop import Shop, build_store_setup


def build_branch(**overrides):
    return build_store_setup()["branch"] | overrides


def test_repeated_request_adds_one_branch(shop):
    body = build_branch(id=str(uuid4()), name="Malaz")
    read_json(shop.owner.post("/branches", body))
    read_json(shop.owner.post("/branches", body))
    assert len(shop.list_rows(Branch, name="Malaz")) == 1


def test_new_branch_cannot_take_an_id_of_another_store(shop, server):
    body = build_branch(id=str(Shop.create(server).branch_id))
    assert shop.owner.post("/branches", body).status_code == 404


def test_owner_can_rename_a_branch(shop):
    response = shop.owner.put(f"/branches/{shop.branch_id}", build_branch(name="Malaz"))
    assert read_json(response)["name"] == "Malaz"


def test_manager_can_correct_the_address_of_their_branch(shop):
    manager = shop.add_member(Role.MANAGER)
    response = manager.put(f"/branches/{shop.branch_id}", build_branch(building_number="7001"))
    assert read_json(response)["building_number"] == "7001"


def test_manager_cannot_rename_their_branch(shop):
    manager = shop.add_member(Role.MANAGER)
    assert manager.put(f"/branches/{shop.branch_id}", build_branch(name="Malaz")).status_code == 403


def test_manager_cannot_edit_another_branch(shop):
    manager = shop.add_member(Role.MANAGER)
    assert manager.put(f"/branches/{shop.add_branch()}", build_branch()).status_code == 404


def test_cashier_cannot_edit_their_branch(shop):
    cashier = shop.add_member(Role.CASHIER)
    assert cashier.put(f"/branches/{shop.branch_id}", build_branch()).status_code == 403
