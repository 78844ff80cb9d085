"""A record made offline is judged by the role that its actor had at the time."""

import pytest

from ghalla.stores.models import Role
from tests.support.administration import set_member_activation, update_member
from tests.support.api import read_json
from tests.support.device import build_product


def demote_member(shop, member_id):
    return update_member(shop, member_id, "cashier")


def move_to_new_branch(shop, member_id):
    return update_member(shop, member_id, "manager", branch_ids=[str(shop.add_branch())])


def deactivate_member(shop, member_id):
    return set_member_activation(shop, member_id, False)


ACCESS_REMOVALS = [demote_member, move_to_new_branch, deactivate_member]


@pytest.fixture
def manager_id(shop, device):
    manager = shop.add_member(Role.MANAGER)
    device.bind_client(manager)
    return manager.get_member_id()


@pytest.mark.parametrize("remove_access", ACCESS_REMOVALS)
def test_record_from_before_the_change_is_applied(shop, device, manager_id, remove_access):
    record = device.build_record("product", build_product(), actor_id=manager_id)
    read_json(remove_access(shop, manager_id))
    assert device.push_records(record)[0]["status"] == 200


@pytest.mark.parametrize("remove_access", ACCESS_REMOVALS)
def test_record_from_after_the_change_is_refused(shop, device, manager_id, remove_access):
    remove_access(shop, manager_id)
    record = device.build_record("product", build_product(), actor_id=manager_id)
    assert device.push_records(record)[0]["status"] == 403


def test_former_role_applies_only_to_its_own_branches(shop, device, manager_id):
    move_to_new_branch(shop, manager_id)
    record = device.build_record("product", build_product(), actor_id=manager_id)
    deactivate_member(shop, manager_id)
    assert device.push_records(record)[0]["status"] == 403
