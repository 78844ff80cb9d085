from datetime import datetime, timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest

from ghalla.clock import SAUDI_TIME_ZONE
from ghalla.stores.models import Role
from ghalla.zatca import export
from tests.support.api import read_json
from tests.support.shop import Shop
from tests.zatca.support import (
    REJECTED_PRICE,
    get_document_id,
    make_sale,
    replace_document,
    report_due_documents,
)

NOW = datetime(2026, 4, 1, 0, 1, 30, tzinfo=SAUDI_TIME_ZONE)
PERIOD = {"start_date": "2026-04-01", "end_date": "2026-04-01"}


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


def download_archive(client, **params):
    response = client.get("/zatca/archive", **PERIOD | params)
    assert response.headers["Content-Type"] == "application/zip"
    with ZipFile(BytesIO(response.content)) as archive:
        return {path: archive.read(path).decode() for path in archive.namelist()}


def test_rejected_version_is_exported_apart_from_its_replacement(worker, shop, device):
    sale = make_sale(device, REJECTED_PRICE)
    report_due_documents(worker)
    replacement = replace_document(device, sale)
    file_name = f"399999999900003_20260401T000130_{device.invoice_prefix}-000001.xml"
    assert download_archive(shop.owner) == {
        f"rejected/{get_document_id(sale)}/{file_name}": sale["xml"],
        file_name: replacement["xml"],
    }


def test_period_follows_saudi_dates(shop, device):
    make_sale(device, occurred_at=NOW - timedelta(minutes=2))
    sale = make_sale(device)
    assert list(download_archive(shop.owner).values()) == [sale["xml"]]


def test_future_dated_document_is_exported_in_the_period_of_its_sale(shop, device):
    sale = make_sale(device, occurred_at=NOW + timedelta(days=400))
    assert list(download_archive(shop.owner).values()) == [sale["xml"]]


def test_file_name_keeps_only_alphanumeric_characters_of_the_number(shop, device):
    device.invoice_prefix = "A/ب 1"
    make_sale(device)
    assert list(download_archive(shop.owner)) == [
        "399999999900003_20260401T000130_A---1-000001.xml"
    ]


def test_documents_with_one_file_name_are_all_exported(shop, device):
    make_sale(device)
    device.signer.icv = 0
    make_sale(device)
    assert len(download_archive(shop.owner)) == 2


def test_long_period_is_split_into_parts(shop, device, monkeypatch):
    monkeypatch.setattr(export, "DOCUMENTS_PER_PART", 2)
    texts = [make_sale(device)["xml"] for _ in range(3)]
    summary = read_json(shop.owner.get("/zatca/archive/summary", **PERIOD))
    parts = [set(download_archive(shop.owner, part_number=number).values()) for number in (1, 2)]
    assert summary == {"document_count": 3, "part_count": 2}
    assert parts == [set(texts[:2]), set(texts[2:])]


def test_archive_holds_nothing_of_another_store(server, device):
    make_sale(device)
    assert download_archive(Shop.create(server).owner) == {}


def test_manager_cannot_export_the_store(shop):
    assert shop.add_member(Role.MANAGER).get("/zatca/archive", **PERIOD).status_code == 403


@pytest.mark.parametrize("end_date", ["2026-03-31", "9999-12-31"])
def test_invalid_period_is_refused(shop, end_date):
    assert shop.owner.get("/zatca/archive", **PERIOD | {"end_date": end_date}).status_code == 422
