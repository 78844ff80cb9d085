import pytest

from ghalla.devices.models import RecordFlag
from ghalla.stores.models import Role
from ghalla.sync import review
from tests.support.api import read_json
from tests.support.device import build_product
from tests.support.shop import Shop


def push_invalid_product(device, **overrides):
    device.push_records(device.build_record("product", build_product(price="x")) | overrides)


def sell_without_stock(device, name="طماطم"):
    device.open_shift()
    device.sell_product(device.add_product(name_ar=name))


def list_entries(client, path):
    entries, cursor = [], {}
    while cursor is not None:
        page = read_json(client.get(path, **cursor))
        entries += page["entries"]
        cursor = page["next_cursor"]
    return entries


def mark_flags_reviewed(shop, client):
    flag_ids = [str(flag.id) for flag in shop.list_rows(RecordFlag)]
    return client.post("/sync/flags/review", {"flag_ids": flag_ids})


def test_failed_record_of_another_device_is_described(shop, device):
    push_invalid_product(device)
    [entry] = list_entries(shop.add_member(Role.MANAGER), "/sync/failed-records")
    fields = [entry[name] for name in ("type", "subject", "error_code", "device_label")]
    assert fields == ["product", "طماطم", "invalid_input", "Till"]


def test_failed_records_of_the_calling_device_are_excluded(device):
    push_invalid_product(device)
    assert list_entries(device.client, "/sync/failed-records") == []


@pytest.mark.parametrize(
    "defect",
    [
        {"type": ["product"]},
        {"occurred_at": "yesterday"},
        {"payload": None},
        {"payload": {"name": "\x00"}},
        {"payload": {"name": "x" * 2_000_000}},
    ],
)
def test_unreadable_failed_record_is_listed(shop, device, defect):
    push_invalid_product(device, **defect)
    assert len(list_entries(shop.owner, "/sync/failed-records")) == 1


def test_failed_records_are_paged_newest_first(shop, device, monkeypatch):
    monkeypatch.setattr(review, "PAGE_SIZE", 2)
    for name in "abc":
        push_invalid_product(device, payload={"name": name})
    entries = list_entries(shop.owner, "/sync/failed-records")
    assert [entry["subject"] for entry in entries] == ["c", "b", "a"]


def test_flags_are_paged_newest_first(shop, device, monkeypatch):
    monkeypatch.setattr(review, "PAGE_SIZE", 2)
    for name in "abc":
        sell_without_stock(device, name)
    assert [flag["subject"] for flag in list_entries(shop.owner, "/sync/flags")] == ["c", "b", "a"]


def test_counts_cover_failed_records_and_flags(shop, device):
    push_invalid_product(device)
    push_invalid_product(device)
    sell_without_stock(device)
    counts = read_json(shop.owner.get("/sync/review-counts"))
    assert counts == {"failed_record_count": 2, "flag_count": 1}


def test_reviewed_flag_is_no_longer_listed(shop, device):
    sell_without_stock(device)
    mark_flags_reviewed(shop, shop.owner)
    assert list_entries(shop.owner, "/sync/flags") == []


def test_flag_keeps_its_first_reviewer(shop, device):
    sell_without_stock(device)
    mark_flags_reviewed(shop, shop.owner)
    mark_flags_reviewed(shop, shop.add_member(Role.MANAGER))
    assert str(shop.list_rows(RecordFlag)[0].reviewed_by) == shop.owner.get_member_id()


def test_another_store_cannot_review_a_flag(server, shop, device):
    sell_without_stock(device)
    mark_flags_reviewed(shop, Shop.create(server).owner)
    assert len(list_entries(shop.owner, "/sync/flags")) == 1


@pytest.mark.parametrize("path", ["/sync/failed-records", "/sync/flags"])
def test_manager_of_another_branch_sees_nothing(shop, device, path):
    push_invalid_product(device)
    sell_without_stock(device)
    assert list_entries(shop.add_member(Role.MANAGER, shop.add_branch()), path) == []


@pytest.mark.parametrize("path", ["/sync/failed-records", "/sync/flags", "/sync/review-counts"])
def test_cashier_cannot_read_review_entries(shop, path):
    assert shop.add_member(Role.CASHIER).get(path).status_code == 403


def test_cashier_cannot_review_flags(shop):
    assert mark_flags_reviewed(shop, shop.add_member(Role.CASHIER)).status_code == 403
