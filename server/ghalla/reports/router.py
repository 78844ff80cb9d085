from typing import Annotated

from fastapi import APIRouter, Query

from ghalla.reports.negative_stock import build_negative_stock_report
from ghalla.reports.overview import build_branches_report, build_overview
from ghalla.reports.profit import build_profit_report
from ghalla.reports.schemas import (
    BranchesReport,
    BranchFilter,
    NegativeStockReport,
    OverviewReport,
    ProfitReport,
    ReportFilter,
    ShiftsReport,
    VatReport,
    WasteReport,
)
from ghalla.reports.scope import resolve_branch_ids, resolve_scope
from ghalla.reports.shifts import build_shifts_report
from ghalla.reports.vat import build_vat_report
from ghalla.reports.waste import build_waste_report
from ghalla.stores.access import ReportViewer

router = APIRouter(prefix="/reports", tags=["reports"])

ReportQuery = Annotated[ReportFilter, Query()]


@router.get("")
def get_overview(caller: ReportViewer, query: ReportQuery) -> OverviewReport:
    return build_overview(resolve_scope(caller, query))


@router.get("/profit")
def get_profit_report(caller: ReportViewer, query: ReportQuery) -> ProfitReport:
    return build_profit_report(resolve_scope(caller, query))


@router.get("/waste")
def get_waste_report(caller: ReportViewer, query: ReportQuery) -> WasteReport:
    return build_waste_report(resolve_scope(caller, query))


@router.get("/branches")
def get_branches_report(caller: ReportViewer, query: ReportQuery) -> BranchesReport:
    return build_branches_report(resolve_scope(caller, query))


@router.get("/shifts")
def get_shifts_report(caller: ReportViewer, query: ReportQuery) -> ShiftsReport:
    return build_shifts_report(resolve_scope(caller, query))


@router.get("/vat")
def get_vat_report(caller: ReportViewer, query: ReportQuery) -> VatReport:
    """start_date and end_date are calendar dates here, and business dates in the other reports."""
    return build_vat_report(resolve_scope(caller, query))


@router.get("/negative-stock")
def get_negative_stock_report(
    caller: ReportViewer, query: Annotated[BranchFilter, Query()]
) -> NegativeStockReport:
    branch_ids = resolve_branch_ids(caller, query)
    return build_negative_stock_report(caller.session, caller.store_id, branch_ids)
