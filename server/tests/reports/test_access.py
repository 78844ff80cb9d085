import pytest

from ghalla.stores.models import Role
from tests.reports.support import PERIOD_PATHS, fetch_report, request_report
from tests.support.shop import Shop

ALL_PATHS = [*PERIOD_PATHS, "/negative-stock"]


def sell_tomatoes(device):
    device.open_shift()
    device.sell_product(device.add_product())


def fetch_all_reports(client):
    return [fetch_report(client, path) | {"generated_at": None} for path in ALL_PATHS]


def test_trade_in_another_branch_changes_no_report_of_a_manager(shop, device):
    manager = shop.add_member(Role.MANAGER)
    sell_tomatoes(device)
    expected_reports = fetch_all_reports(manager)
    sell_tomatoes(shop.add_device(shop.add_branch()))
    assert fetch_all_reports(manager) == expected_reports


def test_a_sale_of_another_store_that_names_our_shift_changes_no_report(server, shop, device):
    sell_tomatoes(device)
    expected_reports = fetch_all_reports(shop.owner)
    other_device = Shop.create(server).add_device()
    other_device.shift_id = device.shift_id
    other_device.sell_product(other_device.add_product())
    assert fetch_all_reports(shop.owner) == expected_reports


def test_a_product_of_another_store_is_listed_without_its_name(server, shop, device):
    device.sell_product(Shop.create(server).add_device().add_product())
    (item,) = fetch_report(shop.owner)["top_items"]
    assert (item["product"]["name_ar"], item["net_sales"]) == ("", "10.63")


def test_a_branch_outside_the_callers_scope_is_not_found(shop):
    manager, branch_id = shop.add_member(Role.MANAGER), shop.add_branch()
    responses = [request_report(manager, path, branch_id=branch_id) for path in ALL_PATHS]
    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_status"),
    [
        ("2024-01-01", "2024-12-31", 200),
        ("2024-01-01", "2025-01-01", 422),
        ("2024-01-02", "2024-01-01", 422),
        ("0001-01-01", "0001-01-01", 422),
        ("2999-12-01", "2999-12-31", 200),
        ("9999-12-31", "9999-12-31", 422),
        ("yesterday", "today", 422),
    ],
)
def test_a_period_has_1_to_366_valid_dates(shop, start_date, end_date, expected_status):
    responses = [request_report(shop.owner, path, start_date, end_date) for path in PERIOD_PATHS]
    assert {response.status_code for response in responses} == {expected_status}
