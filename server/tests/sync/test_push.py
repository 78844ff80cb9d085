import json
from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from uuid import uuid4

import pytest

from ghalla.catalog.models import Product
from ghalla.inventory.models import StockLevel, StockMove
from ghalla.sales.models import Sale
from ghalla.stores.models import Role
from ghalla.sync.models import ProcessedRecord
from ghalla.zatca.models import Submission
from tests.support.device import build_product, build_sale_line


def test_replayed_sale_changes_nothing(shop, device):
    record = device.sell_product(device.add_product(), "1.250")
    device.apply_records(record)
    assert [len(shop.list_rows(model)) for model in (Sale, StockMove, Submission)] == [1, 1, 1]
    assert shop.list_rows(StockLevel)[0].quantity == Decimal("-1.250")


def test_concurrent_pushes_of_one_sale_store_it_once(shop, device):
    record = device.build_sale_record([build_sale_line(device.add_product())])
    with ThreadPoolExecutor(4) as pool:
        list(pool.map(device.apply_records, [record] * 4))
    assert len(shop.list_rows(StockMove)) == 1


@pytest.mark.parametrize(
    "defect",
    [
        {"type": "unknown"},
        {"type": ["product"]},
        {"id": "not-a-uuid"},
        {"sequence_number": 2**70},
        {"payload": None},
        {"payload": build_product(price="1" * 12)},
        {"payload": build_product(barcode="\x00")},
    ],
)
def test_malformed_record_does_not_block_the_next(device, defect):
    malformed = device.build_record("product", build_product()) | defect
    results = device.push_records(malformed, device.build_record("product", build_product()))
    assert [result["status"] for result in results] == [422, 200]


def test_failed_record_is_stored_on_the_server(shop, device):
    record = device.build_record("product", build_product(barcode="\x00"))
    device.push_records(record)
    assert json.loads(shop.list_rows(ProcessedRecord)[0].failed_json) == record


def test_cashier_cannot_edit_the_catalog(shop, device):
    cashier = shop.add_member(Role.CASHIER)
    device.bind_client(cashier)
    record = device.build_record("product", build_product(), actor_id=cashier.get_member_id())
    assert device.push_records(record)[0]["status"] == 403


def test_manager_edit_syncs_under_a_cashier_token(shop, device):
    device.client = shop.add_member(Role.CASHIER)
    device.bind_client(device.client)
    device.add_product()
    assert len(shop.list_rows(Product)) == 1


def test_failed_record_succeeds_on_retry_once_its_actor_has_signed_in(shop, device):
    manager = shop.add_member(Role.MANAGER)
    record = device.build_record("product", build_product(), actor_id=manager.get_member_id())
    assert device.push_records(record)[0]["status"] == 403
    device.bind_client(manager)
    assert device.push_records(record)[0]["status"] == 200


def test_push_from_another_epoch_is_refused(device):
    response = device.client.post("/sync/push", {"epoch": str(uuid4()), "records": []})
    assert response.json()["code"] == "epoch_changed"


@pytest.mark.parametrize(
    "xml", ["<Invoice/>", '<!DOCTYPE Invoice [<!ENTITY a "b">]><Invoice>&a;</Invoice>', "\x00"]
)
def test_invalid_sale_does_not_affect_the_sales_around_it(shop, device, xml):
    line = build_sale_line(device.add_product(), "1.000")
    records = [device.build_sale_record([line]) for _ in range(3)]
    records[1]["payload"]["xml"] = xml
    assert [result["status"] for result in device.push_records(*records)] == [200, 422, 200]
    assert [level.quantity for level in shop.list_rows(StockLevel)] == [-2]


@pytest.mark.parametrize("has_same_record_id", [True, False])
def test_sale_repeated_within_a_batch_is_stored_once(shop, device, has_same_record_id):
    record = device.build_sale_record([build_sale_line(device.add_product(), "1.000")])
    repeat = record if has_same_record_id else device.build_record("sale", record["payload"])
    device.apply_records(record, repeat)
    assert [level.quantity for level in shop.list_rows(StockLevel)] == [-1]
