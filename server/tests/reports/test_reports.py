from datetime import date, timedelta

import pytest
import time_machine
from sqlalchemy import update

from ghalla.clock import get_current_time
from ghalla.devices.models import Device
from ghalla.reports.periods import get_previous_period
from tests.reports.support import fetch_report, parse_saudi_time, set_business_day_start
from tests.support.shop import Shop


def sell_at_times(device, *times):
    product = device.add_product()
    for time in times:
        device.sell_product(product, occurred_at=parse_saudi_time(time))


def update_device(shop, device, **values):
    with shop.server.session_factory.begin() as session:
        session.execute(update(Device).filter_by(id=device.id).values(**values))


def test_a_sale_on_1_april_at_0130_is_in_the_31_march_summary_and_vat_quarter_2(shop, device):
    set_business_day_start(shop, 4)
    sell_at_times(device, "2026-04-01 01:30")
    assert fetch_report(shop.owner, "", "2026-03-31")["sales"]["net_sales"] == "10.63"
    assert fetch_report(shop.owner, "", "2026-04-01")["sales"]["net_sales"] == "0.00"
    assert fetch_report(shop.owner, "/vat", "2026-01-01", "2026-03-31")["output_vat"] == "0.00"
    assert fetch_report(shop.owner, "/vat", "2026-04-01", "2026-06-30")["output_vat"] == "1.39"


def test_line_totals_keep_their_half_up_rounding(shop, device):
    device.sell_product(device.add_product(price="3.80"), "0.575")
    device.sell_product(device.add_product(price="8.50"), "0.350")
    assert [item["net_sales"] for item in fetch_report(shop.owner)["top_items"]] == ["2.98", "2.19"]


def test_a_replayed_push_is_counted_once(shop, device):
    device.apply_records(device.sell_product(device.add_product()))
    assert fetch_report(shop.owner)["sales"]["invoice_count"] == 1


def test_today_is_compared_with_last_week_up_to_the_same_hour(server):
    with time_machine.travel(parse_saudi_time("2026-05-15 12:30").timestamp()):
        shop = Shop.create(server)
        device = shop.add_device()
        sell_at_times(device, "2026-05-08 11:59", "2026-05-08 12:10", "2026-05-08 20:00")
        sell_at_times(device, "2026-05-15 08:00", "2026-05-15 09:00", "2026-05-15 12:10")
        comparison = fetch_report(shop.owner)["comparison"]
    assert (comparison["previous_sales"], comparison["current_sales"]) == ("10.63", "21.26")


def test_the_current_month_up_to_yesterday_excludes_todays_sales(server):
    with time_machine.travel(parse_saudi_time("2026-05-15 12:30").timestamp()):
        shop = Shop.create(server)
        sell_at_times(shop.add_device(), "2026-05-14 10:00", "2026-05-15 10:00")
        revenues = [
            fetch_report(shop.owner, "", "2026-05-01", end_date)["profit"]["revenue"]
            for end_date in ("2026-05-14", "2026-05-15")
        ]
    assert revenues == ["9.24", "18.48"]


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        (("2026-03-06", "2026-03-06"), ("week", "2026-02-27", "2026-02-27")),
        (("2026-03-01", "2026-03-10"), ("month", "2026-02-01", "2026-02-10")),
        (("2026-03-01", "2026-03-30"), ("month", "2026-02-01", "2026-02-28")),
        (("2026-02-01", "2026-02-28"), ("month", "2026-01-01", "2026-01-31")),
        (("2026-03-11", "2026-03-20"), ("period", "2026-03-01", "2026-03-10")),
    ],
)
def test_the_previous_period_is_aligned_on_the_week_or_the_month(period, expected):
    assert tuple(map(str, get_previous_period(*map(date.fromisoformat, period)))) == expected


@pytest.mark.parametrize(("minutes_ago", "expected_count"), [(29, 0), (31, 1)])
def test_a_device_is_stale_30_minutes_after_its_last_sync(
    shop, device, minutes_ago, expected_count
):
    update_device(shop, device, last_synced_at=get_current_time() - timedelta(minutes=minutes_ago))
    assert len(fetch_report(shop.owner)["stale_devices"]) == expected_count


def test_a_device_is_not_stale_for_a_period_that_ended_before_its_last_sync(shop, device):
    update_device(shop, device, last_synced_at=parse_saudi_time("2026-05-15 09:00"))
    assert fetch_report(shop.owner, "", "2026-05-14")["stale_devices"] == []


def test_a_retired_device_is_not_stale(shop, device):
    instant = parse_saudi_time("2026-05-15 09:00")
    update_device(shop, device, last_synced_at=instant, retired_at=instant)
    assert fetch_report(shop.owner)["stale_devices"] == []


def test_shifts_are_paged_by_14_days_from_the_latest(shop, device):
    dates = [f"2026-05-{day:02d}" for day in range(31, 0, -2)]
    for day in dates:
        device.open_shift(occurred_at=parse_saudi_time(f"{day} 08:00"))
    first = fetch_report(shop.owner, "/shifts", "2026-05-01", "2026-05-31")
    second = fetch_report(shop.owner, "/shifts", "2026-05-01", first["next_end_date"])
    assert [day["business_date"] for day in first["days"]] == dates[:14]
    assert [day["business_date"] for day in second["days"]] == dates[14:]
    assert second["next_end_date"] is None
