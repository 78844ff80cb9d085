from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from ghalla.stores import access
from ghalla.stores.models import Member, MemberStatus, Role
from ghalla.stores.versioning import lock_store
from tests.support.administration import invite_member, set_member_activation, update_member
from tests.support.api import read_json
from tests.support.shop import Shop, generate_email_address


def test_invited_user_finds_the_invitation_at_sign_in(shop, server):
    contact = generate_email_address()
    invite_member(shop, contact.upper(), "manager")
    [invitation] = read_json(server.sign_in(contact).get("/account"))["invitations"]
    assert (invitation["store_id"], invitation["role"]) == (str(shop.store_id), "manager")


def test_staff_list_has_the_normalized_contacts_of_one_store(shop, server):
    invite_member(Shop.create(server))
    invite_member(shop, "٠٥١ ٢٣٤ ٥٦٧٨")
    contacts = {member["contact"] for member in read_json(shop.owner.get("/members"))}
    assert contacts == {shop.owner.contact, "+966512345678"}


def test_repeated_invitation_adds_one_member(shop):
    contact = generate_email_address()
    assert read_json(invite_member(shop, contact)) == read_json(invite_member(shop, contact))


def test_active_member_cannot_be_invited(shop):
    assert invite_member(shop, shop.owner.contact).json()["code"] == "member_exists"


def test_invitation_needs_a_valid_contact(shop):
    assert invite_member(shop, "12").json()["code"] == "invalid_contact"


def test_cashier_needs_a_branch(shop):
    assert invite_member(shop, branch_ids=[]).status_code == 422


def test_member_cannot_be_given_a_branch_of_another_store(shop, server):
    assert invite_member(shop, branch_ids=[str(Shop.create(server).branch_id)]).status_code == 404


def test_role_change_applies_to_the_next_request(shop):
    cashier = shop.add_member(Role.CASHIER)
    update_member(shop, cashier.get_member_id(), "owner")
    assert cashier.get("/members").status_code == 200


def test_branch_removal_ends_sync_on_the_devices_of_that_branch(shop, device):
    cashier = shop.add_member(Role.CASHIER)
    device.bind_client(cashier)
    update_member(shop, cashier.get_member_id(), "cashier", branch_ids=[str(shop.add_branch())])
    assert cashier.get("/sync/pull").json()["code"] == "device_not_permitted"


def test_deactivation_revokes_the_tokens_of_the_member(shop):
    cashier = shop.add_member(Role.CASHIER)
    set_member_activation(shop, cashier.get_member_id(), False)
    assert cashier.get("/account").status_code == 401


def test_withdrawn_invitation_keeps_the_login_in_another_store(shop, server):
    other_owner = Shop.create(server).owner
    set_member_activation(shop, read_json(invite_member(shop, other_owner.contact))["id"], False)
    assert read_json(other_owner.get("/account"))["invitations"] == []


def test_reactivated_member_has_to_accept_again(shop):
    member_id = shop.add_member(Role.CASHIER).get_member_id()
    set_member_activation(shop, member_id, False)
    assert read_json(set_member_activation(shop, member_id, True))["status"] == "invited"


def test_activating_an_active_member_changes_nothing(shop):
    response = set_member_activation(shop, shop.owner.get_member_id(), True)
    assert read_json(response)["status"] == "active"


def test_last_owner_cannot_be_demoted(shop):
    assert update_member(shop, shop.owner.get_member_id(), "manager").json()["code"] == "last_owner"


def test_last_owner_cannot_be_deactivated_while_another_is_only_invited(shop):
    invite_member(shop, role="owner")
    response = set_member_activation(shop, shop.owner.get_member_id(), False)
    assert response.json()["code"] == "last_owner"


def test_last_owner_can_be_renamed(shop):
    assert read_json(update_member(shop, shop.owner.get_member_id(), "owner"))["name"] == "Salem"


@pytest.mark.parametrize("target", ["self", "other"])
def test_one_owner_remains_after_concurrent_deactivations(shop, monkeypatch, target):
    owners = [shop.owner, shop.add_member(Role.OWNER)]
    member_ids = [owner.get_member_id() for owner in owners]
    barrier = Barrier(len(owners))

    def lock_after_both_are_authorized(session, store_id):
        barrier.wait(timeout=60)
        return lock_store(session, store_id)

    def deactivate_member(owner, member_id):
        return owner.put(f"/members/{member_id}/activation", {"is_active": False})

    monkeypatch.setattr(access, "lock_store", lock_after_both_are_authorized)
    target_ids = member_ids if target == "self" else reversed(member_ids)
    with ThreadPoolExecutor() as executor:
        list(executor.map(deactivate_member, owners, target_ids))
    assert len(shop.list_rows(Member, role=Role.OWNER, status=MemberStatus.ACTIVE)) == 1
