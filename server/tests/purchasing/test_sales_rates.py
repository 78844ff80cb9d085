from datetime import timedelta

from ghalla.clock import get_current_time
from ghalla.stores.models import Role
from tests.purchasing.records import build_line, receive_lines
from tests.support.api import read_json


def request_rates(client, branch_id):
    return client.get("/purchases/sales-rates", branch_id=str(branch_id))


def fetch_daily_quantities(shop):
    return [rate["daily_quantity"] for rate in read_json(request_rates(shop.owner, shop.branch_id))]


def test_rate_sums_the_devices_of_the_branch_only(shop, device, product):
    device.sell_product(product, "2.000")
    shop.add_device().sell_product(product, "3.000")
    shop.add_device(shop.add_branch()).sell_product(product, "50.000")
    assert fetch_daily_quantities(shop) == ["5.000"]


def test_rate_averages_the_last_seven_days(shop, device, product):
    for age_days, quantity in [(8, "99.000"), (6.5, "10.000"), (1, "4.000")]:
        occurred_at = get_current_time() - timedelta(days=age_days)
        device.sell_product(product, quantity, occurred_at=occurred_at)
    assert fetch_daily_quantities(shop) == ["2.000"]


def test_new_branch_averages_the_days_since_its_first_sale(shop, device, product):
    device.sell_product(product, "10.000", occurred_at=get_current_time() - timedelta(days=2.5))
    assert fetch_daily_quantities(shop) == ["3.333"]


def test_purchases_do_not_affect_the_rate(shop, device, product):
    receive_lines(device, build_line(product))
    device.sell_product(product, "2.000")
    assert fetch_daily_quantities(shop) == ["2.000"]


def test_manager_cannot_read_rates_of_another_branch(shop):
    manager = shop.add_member(Role.MANAGER, shop.add_branch())
    assert request_rates(manager, shop.branch_id).status_code == 404
