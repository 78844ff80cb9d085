from datetime import datetime

from lxml import etree

from ghalla.clock import SAUDI_TIME_ZONE, get_current_time
from ghalla.stores.models import Store
from ghalla.stores.versioning import lock_store
from tests.support.api import read_json

PERIOD_PATHS = ["", "/profit", "/waste", "/branches", "/shifts", "/vat"]


def parse_saudi_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=SAUDI_TIME_ZONE)


def request_report(client, path="", start_date=None, end_date=None, **params):
    """The period defaults to the single day start_date, which defaults to today."""
    start_date = start_date or get_current_time().astimezone(SAUDI_TIME_ZONE).date()
    return client.get(
        f"/reports{path}", start_date=start_date, end_date=end_date or start_date, **params
    )


def fetch_report(*arguments, **params):
    return read_json(request_report(*arguments, **params))


def set_business_day_start(shop, hour):
    with shop.server.session_factory.begin() as session:
        lock_store(session, shop.store_id)
        session.get(Store, shop.store_id).business_day_start_hour = hour


def read_xml_field(xml, name):
    """Return the text of the first element whose local name is name."""
    return etree.fromstring(xml).findtext(f".//{{*}}{name}")
