from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from ghalla.sync import changed_rows
from tests.support.shop import Shop


def pull_product_ids(device):
    return [product["id"] for product in device.pull_page()["changes"]["catalog"]["products"]]


def test_pull_returns_only_rows_changed_after_the_cursor(device):
    device.add_product()
    device.pull_page()
    product = device.add_product()
    assert pull_product_ids(device) == [product["id"]]


def test_pull_excludes_other_stores(server, device):
    Shop.create(server).add_device().add_product()
    assert pull_product_ids(device) == []


def test_pull_excludes_stock_of_other_branches(shop, device):
    other_device = shop.add_device(shop.add_branch())
    other_device.sell_product(other_device.add_product())
    assert device.pull_page()["changes"]["inventory"]["stock_levels"] == []


def test_pull_reports_the_last_processed_sequence_number(device):
    device.sell_product(device.add_product())
    assert device.pull_page()["last_sequence_number"] == 2


def test_pull_is_paged(device, monkeypatch):
    device.pull_page()
    for _ in range(5):
        device.add_product()
    monkeypatch.setattr(changed_rows, "PAGE_SIZE", 2)
    assert [len(pull_product_ids(device)) for _ in range(3)] == [2, 2, 1]


def test_cursor_of_another_epoch_restarts_the_pull(device):
    product = device.add_product()
    device.cursor = f"{uuid4()}:999"
    assert pull_product_ids(device) == [product["id"]]


def test_no_row_is_skipped_while_other_devices_commit(shop, device):
    writers = [shop.register_device(), shop.register_device()]
    pulled_ids = set()
    with ThreadPoolExecutor(4) as pool:
        futures = [pool.submit(writers[index % 2].add_product) for index in range(80)]
        while not all(future.done() for future in futures):
            pulled_ids.update(pull_product_ids(device))
    pulled_ids.update(pull_product_ids(device))
    assert pulled_ids == {future.result()["id"] for future in futures}
