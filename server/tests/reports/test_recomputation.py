from datetime import date
from decimal import Decimal
from functools import partial

from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from ghalla.reports.models import ProductRollup, SalesRollup, WasteRollup
from ghalla.reports.rollups import rebuild_rollups
from ghalla.stores.versioning import lock_store
from ghalla.zatca.models import Document
from tests.reports.expected_reports import RawRows, compute_sales_totals, compute_vat_totals
from tests.reports.scenarios import push_random_trade
from tests.reports.support import fetch_report, read_xml_field

# Single days, a week, a whole month, a month with days on both sides, and a quarter.
PERIODS = [
    (date(2026, 3, 31), date(2026, 3, 31)),
    (date(2026, 4, 1), date(2026, 4, 1)),
    (date(2026, 3, 26), date(2026, 4, 1)),
    (date(2026, 3, 1), date(2026, 3, 31)),
    (date(2026, 2, 28), date(2026, 4, 1)),
    (date(2026, 1, 1), date(2026, 3, 31)),
]

# An example sets up a store through the API, which makes shrinking take minutes.
scenario_settings = partial(
    settings,
    deadline=None,
    phases=[Phase.generate],
    print_blob=True,
    suppress_health_check=list(HealthCheck),
)


def index_by_product(rows):
    return {row.pop("product")["id"]: row for row in rows}


def check_overview(report, raw, load_rows):
    assert report["sales"] == compute_sales_totals(raw.sales)
    assert report["profit"] == raw.compute_profit()
    assert {
        point["starts_at"]: (point["net_sales"], point["invoice_count"])
        for point in report["chart"]["points"]
        if point["invoice_count"] or point["net_sales"] != "0.00"
    } == raw.compute_chart(report["chart"]["interval"])
    assert index_by_product(report["top_items"]) == {
        product_id: {"quantity": row["quantity"], "net_sales": row["net_sales"]}
        for product_id, row in raw.compute_products().items()
        if Decimal(row["net_sales"]) > 0
    }
    negative_ids = {product_id for _, product_id in raw.compute_negative_levels()}
    assert report["negative_stock_count"] == len(negative_ids)
    comparison = report["comparison"]
    previous = load_rows(
        *(date.fromisoformat(comparison[key]) for key in ("start_date", "end_date"))
    )
    assert comparison["previous_sales"] == compute_sales_totals(previous.sales)["net_sales"]
    assert comparison["current_sales"] == report["sales"]["net_sales"]


def check_profit(report, raw):
    assert report["totals"] == raw.compute_profit()
    assert index_by_product(report["products"]) == raw.compute_products()


def check_waste(report, raw):
    assert report["cost"] == raw.compute_waste()["cost"]
    assert report["purchase_cost"] == raw.compute_purchase_cost()
    assert index_by_product(report["products"]) == raw.compute_product_waste()
    assert report["reasons"] == [
        {"reason": reason, "cost": raw.compute_waste(reason=reason)["cost"]}
        for reason in ("spoiled", "damaged", "expired")
    ]


def check_branches(report, raw_by_branch):
    assert {row["id"]: (row["sales"], row["profit"]) for row in report["branches"]} == {
        str(branch_id): (compute_sales_totals(raw.sales), raw.compute_profit())
        for branch_id, raw in raw_by_branch.items()
    }


def check_shifts(report, raw):
    shifts = {shift["id"]: day | shift for day in report["days"] for shift in day["shifts"]}
    assert len(shifts) == len(raw.shifts)
    for shift in raw.shifts:
        actual = shifts[str(shift.id)]
        assert actual == actual | raw.compute_shift(shift)


def check_vat(report, raw):
    assert report == report | raw.compute_vat()


def check_negative_stock(report, raw):
    levels = {(row["branch_id"], row["product"]["id"]): row["quantity"] for row in report["levels"]}
    assert levels == raw.compute_negative_levels()


@scenario_settings(max_examples=15)
@given(data=st.data())
def test_every_report_figure_equals_a_recomputation_from_raw_rows(server, data):
    shop, all_branch_ids = push_random_trade(server, data.draw)
    for period in PERIODS:
        branch_id = data.draw(st.sampled_from([None, *all_branch_ids]))
        branch_ids = [branch_id] if branch_id else all_branch_ids
        params = {"branch_id": branch_id} if branch_id else {}
        fetch_path = partial(
            fetch_report, shop.owner, start_date=period[0], end_date=period[1], **params
        )
        with server.session_factory() as session:
            load_rows = partial(RawRows, session, branch_ids)
            raw = load_rows(*period)
            raw_by_branch = {key: RawRows(session, [key], *period) for key in branch_ids}
            check_overview(fetch_path(""), raw, load_rows)
            check_profit(fetch_path("/profit"), raw)
            check_waste(fetch_path("/waste"), raw)
            check_branches(fetch_path("/branches"), raw_by_branch)
            check_shifts(fetch_path("/shifts"), raw)
            check_vat(fetch_path("/vat"), raw)
            check_negative_stock(fetch_path("/negative-stock"), raw)


@scenario_settings(max_examples=5)
@given(data=st.data())
def test_the_vat_summary_equals_the_archived_xml_with_a_replaced_document_once(server, data):
    shop, _ = push_random_trade(server, data.draw)
    with server.session_factory() as session:
        archive = session.scalars(
            select(Document.xml).filter_by(store_id=shop.store_id).order_by(Document.icv)
        ).all()
    latest_by_number = {read_xml_field(xml, "ID"): xml for xml in archive}
    assert len(latest_by_number) < len(archive)
    for start_date, end_date in [("2026-01-01", "2026-03-31"), ("2026-04-01", "2026-04-30")]:
        report = fetch_report(shop.owner, "/vat", start_date, end_date)
        for section, type_code, sign in [("invoices", "388", 1), ("credit_notes", "381", -1)]:
            amounts = [
                [
                    sign * Decimal(read_xml_field(xml, name))
                    for name in ("TaxInclusiveAmount", "TaxAmount")
                ]
                for xml in latest_by_number.values()
                if read_xml_field(xml, "InvoiceTypeCode") == type_code
                and start_date <= read_xml_field(xml, "IssueDate") <= end_date
            ]
            assert report[section] == compute_vat_totals(
                [(total - vat, vat) for total, vat in amounts]
            )


@scenario_settings(max_examples=3)
@given(data=st.data())
def test_a_rebuild_gives_the_rollups_that_the_pushes_gave(server, data):
    shop, _ = push_random_trade(server, data.draw)
    with server.session_factory.begin() as session:

        def read_rollups():
            models = (SalesRollup, ProductRollup, WasteRollup)
            return [set(session.execute(select(model.__table__))) for model in models]

        expected_rollups = read_rollups()
        lock_store(session, shop.store_id)
        rebuild_rollups(session, shop.store_id)
        assert read_rollups() == expected_rollups
