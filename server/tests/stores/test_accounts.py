import pytest

from ghalla.stores.models import MemberStatus, Role
from tests.support.api import read_json
from tests.support.shop import build_store_setup
from tests.support.vectors import load_vectors


def answer_invitation(client, is_accepted):
    [invitation] = read_json(client.get("/account"))["invitations"]
    path = f"/invitations/{invitation['id']}/answer"
    return read_json(client.post(path, {"is_accepted": is_accepted}))


def test_new_user_has_no_membership(server):
    assert read_json(server.sign_in().get("/account"))["membership"] is None


def test_creator_of_a_store_is_its_owner(shop):
    assert read_json(shop.owner.get("/account"))["membership"]["member"]["role"] == "owner"


def test_member_cannot_create_a_second_store(shop):
    assert shop.owner.post("/stores", build_store_setup()).json()["code"] == "already_a_member"


@pytest.mark.parametrize("vector", load_vectors("sellerFields"))
def test_store_setup_applies_zatca_field_rules(server, vector):
    setup = build_store_setup()
    section = "store" if vector["field"] in setup["store"] else "branch"
    setup[section][vector["field"]] = vector["value"]
    expected_status = 201 if vector["isValid"] else 422
    assert server.sign_in().post("/stores", setup).status_code == expected_status


def test_member_sees_only_their_branches(shop):
    branch_id = shop.add_branch()
    manager = shop.add_member(Role.MANAGER, branch_id)
    branches = read_json(manager.get("/account"))["membership"]["branches"]
    assert [branch["id"] for branch in branches] == [str(branch_id)]


def test_accepted_invitation_becomes_a_membership(shop):
    invited = shop.add_member(Role.CASHIER, status=MemberStatus.INVITED)
    assert answer_invitation(invited, True)["membership"]["store"]["id"] == str(shop.store_id)


def test_declined_invitation_is_removed(shop):
    account = answer_invitation(shop.add_member(Role.CASHIER, status=MemberStatus.INVITED), False)
    assert (account["membership"], account["invitations"]) == (None, [])
