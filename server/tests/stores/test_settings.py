import pytest

from ghalla.stores.models import FormerDayStart
from tests.support.administration import update_settings
from tests.support.api import read_json

PRICE_LAYOUT = {"prefix": "21", "value_type": "price", "plu_length": 5, "value_length": 5}


def test_omitted_setting_keeps_its_value(shop):
    update_settings(shop, label_layouts=[PRICE_LAYOUT])
    store = read_json(update_settings(shop, cashier_discount_limit_percent=0))
    assert (store["label_layouts"], store["cashier_discount_limit_percent"]) == ([PRICE_LAYOUT], 0)


def test_devices_pull_a_changed_setting(shop, device):
    device.pull_page()
    update_settings(shop, receipt_footer="شكرًا")
    [store] = device.pull_page()["changes"]["stores"]["stores"]
    assert store["receipt_footer"] == "شكرًا"


def test_changed_day_start_records_the_former_hour_once(shop):
    update_settings(shop, business_day_start_hour=4)
    update_settings(shop, business_day_start_hour=4)
    assert [former.start_hour for former in shop.list_rows(FormerDayStart)] == [0]


@pytest.mark.parametrize(
    "values",
    [
        {"business_day_start_hour": 13},
        {"cashier_discount_limit_percent": 101},
        {"receipt_footer": "x" * 1001},
        {"label_layouts": [PRICE_LAYOUT, PRICE_LAYOUT]},
    ],
)
def test_invalid_setting_is_refused(shop, values):
    assert update_settings(shop, **values).status_code == 422
