"""restored_server has the secret_key of server and an empty database, like the oldest backup."""

from dataclasses import replace
from pathlib import Path

import pytest

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from ghalla.devices.models import Device, EgsStatus
from ghalla.recovery.lost_rows import restore_lost_rows
from ghalla.recovery.snapshot import Snapshot
from ghalla.recovery.tokens import KEY_PURPOSE
from ghalla.stores.models import Member, MemberStatus, Role
from ghalla.zatca.credentials import decrypt_credentials
from ghalla.zatca.models import Csid, CsidType
from tests.support.administration import invite_member, set_member_activation, update_member
from tests.support.api import read_json
from tests.support.device import build_product
from tests.support.servers import open_server
from tests.support.shop import build_store_setup


@pytest.fixture(scope="module")
def restored_server():
    with create_temporary_database() as url, open_server(create_dev_settings(url)) as server:
        yield server


@pytest.fixture
def restored_shop(shop, restored_server):
    """The owner has signed in again, and no token has been presented yet."""
    return replace(shop, server=restored_server, owner=restored_server.sign_in(shop.owner.contact))


def send_token(shop, device, token):
    body = {"device_id": device.id, "secret": device.secret, "token": token}
    return shop.owner.post("/devices/recovery-token", body)


def exchange_token(shop, device, token=None):
    return read_json(send_token(shop, device, token))["token"]


def restore_device(shop, restored_shop, device):
    exchange_token(restored_shop, device, exchange_token(shop, device))


def enroll_member(shop, device, role):
    client = shop.add_member(role)
    read_json(device.bind_client(client))
    return client


def replay_record(restored_shop, device, record):
    read_json(device.bind_client(restored_shop.owner))
    [result] = replace(device, client=restored_shop.owner).push_records(record)
    return result["status"]


def test_owner_regains_a_lost_store(shop, restored_shop, device):
    restore_device(shop, restored_shop, device)
    expected_membership = read_json(shop.owner.get("/account"))["membership"]
    assert read_json(restored_shop.owner.get("/account"))["membership"] == expected_membership


def test_owner_of_a_newer_store_stays_in_it(shop, restored_shop, device):
    account = read_json(restored_shop.owner.post("/stores", build_store_setup()))
    restore_device(shop, restored_shop, device)
    assert read_json(restored_shop.owner.get("/account")) == account


def test_restored_device_is_onboarded(shop, restored_shop, device):
    restore_device(shop, restored_shop, device)
    assert [row.egs_status for row in restored_shop.list_rows(Device)] == [EgsStatus.ONBOARDED]


def test_token_restores_nothing_without_the_device_secret(shop, restored_shop, device):
    token = exchange_token(shop, device)
    response = send_token(restored_shop, replace(device, secret="wrong"), token)
    assert (response.status_code, restored_shop.list_rows(Device)) == (403, [])


def test_token_is_not_issued_without_the_device_secret(shop, device):
    assert send_token(shop, replace(device, secret="wrong"), None).status_code == 403


def test_altered_token_restores_nothing(shop, restored_shop, device):
    token = exchange_token(shop, device)
    response = send_token(restored_shop, device, token[:100] + token[164:])
    assert (response.status_code, restored_shop.list_rows(Device)) == (403, [])


def test_unreadable_token_of_a_known_device_is_replaced(shop, device):
    assert send_token(shop, device, "of-another-secret-key").status_code == 200


def test_token_holds_no_api_secret(shop, device, settings):
    [csid] = shop.list_rows(Csid, type=CsidType.PRODUCTION)
    content = settings.create_cipher(KEY_PURPOSE).decrypt(exchange_token(shop, device))
    assert csid.encrypted_secret not in content
    assert decrypt_credentials(settings, csid).secret.encode() not in content


@pytest.mark.parametrize("role", list(Role))
def test_lost_member_of_an_existing_store_is_deactivated(shop, restored_shop, device, role):
    restore_device(shop, restored_shop, device)
    member_id = enroll_member(shop, device, role).get_member_id()
    restore_device(shop, restored_shop, device)
    [member] = restored_shop.list_rows(Member, id=member_id)
    assert member.status is MemberStatus.DEACTIVATED


def test_token_does_not_reactivate_a_member(shop, restored_shop, device):
    member_id = enroll_member(shop, device, Role.OWNER).get_member_id()
    restore_device(shop, restored_shop, device)
    read_json(set_member_activation(restored_shop, member_id, is_active=False))
    restore_device(shop, restored_shop, device)
    [member] = restored_shop.list_rows(Member, id=member_id)
    assert member.status is MemberStatus.DEACTIVATED


def test_token_does_not_undo_a_retirement(shop, restored_shop, device):
    restore_device(shop, restored_shop, device)
    read_json(restored_shop.owner.post(f"/devices/{device.id}/retire"))
    restore_device(shop, restored_shop, device)
    assert restored_shop.list_rows(Device)[0].retired_at is not None


def test_member_who_was_invited_again_is_not_duplicated(shop, restored_shop, device):
    restore_device(shop, restored_shop, device)
    read_json(invite_member(restored_shop, enroll_member(shop, device, Role.CASHIER).contact))
    restore_device(shop, restored_shop, device)
    assert len(restored_shop.list_rows(Member, role=Role.CASHIER)) == 1


@pytest.mark.parametrize(("role", "expected_status"), [(Role.MANAGER, 200), (Role.CASHIER, 403)])
def test_record_of_a_lost_member_is_judged_by_their_role(
    shop, restored_shop, device, role, expected_status
):
    member_id = enroll_member(shop, device, role).get_member_id()
    record = device.build_record("product", build_product(), actor_id=member_id)
    restore_device(shop, restored_shop, device)
    assert replay_record(restored_shop, device, record) == expected_status


def test_record_under_a_lost_promotion_is_applied(shop, restored_shop, device):
    member_id = enroll_member(shop, device, Role.CASHIER).get_member_id()
    restore_device(shop, restored_shop, device)
    read_json(update_member(shop, member_id, "manager"))
    record = device.build_record("product", build_product(), actor_id=member_id)
    restore_device(shop, restored_shop, device)
    assert replay_record(restored_shop, device, record) == 200


def test_repeated_token_does_not_extend_a_lost_role(shop, restored_shop, device):
    member_id = enroll_member(shop, device, Role.MANAGER).get_member_id()
    restore_device(shop, restored_shop, device)
    record = device.build_record("product", build_product(), actor_id=member_id)
    restore_device(shop, restored_shop, device)
    assert replay_record(restored_shop, device, record) == 403


def test_snapshot_of_the_first_format_restores_its_certificate(restored_server):
    snapshot = Snapshot.model_validate_json(Path(__file__).with_name("snapshot.json").read_bytes())
    with restored_server.session_factory.begin() as session:
        restore_lost_rows(session, snapshot)
        assert session.get_one(Csid, snapshot.csids[0].id).device_id == snapshot.device.id
