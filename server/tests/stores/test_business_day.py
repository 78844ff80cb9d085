from datetime import date, datetime

from ghalla.clock import SAUDI_TIME_ZONE
from ghalla.stores.business_day import compute_business_date
from ghalla.stores.models import FormerDayStart, Store

SALE_TIME = datetime(2026, 4, 1, 1, 30, tzinfo=SAUDI_TIME_ZONE)


def test_sale_before_the_start_hour_belongs_to_the_previous_day():
    assert compute_business_date(Store(business_day_start_hour=4), SALE_TIME) == date(2026, 3, 31)


def test_changed_start_hour_does_not_apply_to_earlier_instants():
    former = FormerDayStart(start_hour=0, ended_at=SALE_TIME.replace(hour=9))
    store = Store(business_day_start_hour=4, former_day_starts=[former])
    assert compute_business_date(store, SALE_TIME) == date(2026, 4, 1)
