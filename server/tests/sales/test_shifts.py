from uuid import uuid4

import pytest

from ghalla.devices.models import FlagCode
from ghalla.sales.models import CashMovement, Shift
from ghalla.stores.models import Role
from tests.sales.records import (
    build_cash_movement,
    build_credit_note,
    build_shift_close,
    enroll_member,
    list_flag_codes,
    retire_device,
)
from tests.support.api import read_json


def request_close(client, device, counted_cash="100.00"):
    return client.post(f"/shifts/{device.shift_id}/close", {"counted_cash": counted_cash})


def test_close_stores_the_count(shop, device):
    device.open_shift()
    device.apply_records(build_shift_close(device))
    [shift] = shop.list_rows(Shift)
    assert (str(shift.counted_cash), str(shift.expected_cash)) == ("135.00", "140.00")


def test_replayed_cash_movement_is_stored_once(shop, device):
    device.open_shift()
    record = build_cash_movement(device, "paid_out", "15.00")
    device.apply_records(record, record | {"id": str(uuid4())})
    assert len(shop.list_rows(CashMovement)) == 1


@pytest.mark.parametrize(("role", "expected_status"), [(Role.MANAGER, 200), (Role.CASHIER, 403)])
def test_only_a_manager_closes_the_shift_of_another_member(shop, device, role, expected_status):
    device.open_shift()
    actor_id = enroll_member(shop, device, role).get_member_id()
    [result] = device.push_records(build_shift_close(device, actor_id=actor_id))
    assert result["status"] == expected_status


def test_record_cannot_close_the_shift_of_another_device(shop, device):
    device.open_shift()
    other_device = shop.register_device()
    other_device.shift_id = device.shift_id
    assert other_device.push_records(build_shift_close(other_device))[0]["status"] == 403


def test_sale_in_a_closed_shift_is_flagged(shop, device, product):
    device.apply_records(build_shift_close(device))
    device.sell_product(product)
    assert list_flag_codes(shop) == {FlagCode.CLOSED_SHIFT}


def test_only_open_shifts_of_retired_devices_are_orphaned(shop, device):
    device.open_shift()
    device.apply_records(build_shift_close(device))
    device.open_shift()
    shop.register_device().open_shift()
    retire_device(shop, device)
    assert [shift["id"] for shift in read_json(shop.owner.get("/shifts/orphaned"))] == [
        device.shift_id
    ]


def test_online_close_computes_expected_cash_from_synced_records(shop, device, product, sale):
    device.sell_product(product, method="card")
    device.apply_records(
        build_credit_note(device, sale, "0.500"),
        build_cash_movement(device, "paid_in", "50.00"),
        build_cash_movement(device, "paid_out", "20.00"),
    )
    retire_device(shop, device)
    assert read_json(request_close(shop.owner, device))["expected_cash"] == "142.75"


def test_repeated_online_close_keeps_the_first_count(shop, device):
    device.open_shift()
    retire_device(shop, device)
    request_close(shop.owner, device, "90.00")
    assert read_json(request_close(shop.owner, device, "100.00"))["counted_cash"] == "90.00"


def test_shift_of_an_active_device_cannot_be_closed_online(shop, device):
    device.open_shift()
    assert request_close(shop.owner, device).json()["code"] == "device_not_retired"


def test_online_close_is_refused_to_a_cashier(shop, device):
    device.open_shift()
    retire_device(shop, device)
    assert request_close(shop.add_member(Role.CASHIER), device).status_code == 403


def test_online_close_is_scoped_to_the_branches_of_the_manager(shop, device):
    device.open_shift()
    retire_device(shop, device)
    manager = shop.add_member(Role.MANAGER, shop.add_branch())
    assert request_close(manager, device).status_code == 404
