"""The VAT summary. Its dates are Saudi calendar dates, not business dates."""

from sqlalchemy import ColumnElement, func, select

from ghalla.purchasing.models import Purchase, PurchaseStatus, VatMode
from ghalla.reports.models import SalesRollup
from ghalla.reports.periods import ONE_DAY, get_saudi_midnight
from ghalla.reports.queries import match_scope, sum_column
from ghalla.reports.sales import SALES_SUMS
from ghalla.reports.schemas import VatReport, VatTotals
from ghalla.reports.scope import ReportScope


def build_vat_report(scope: ReportScope) -> VatReport:
    invoices, credit_notes = _sum_documents(scope)
    taxed_purchases = _sum_purchases(scope, Purchase.vat_mode != VatMode.NONE)
    output_vat = invoices.vat + credit_notes.vat
    return VatReport(
        **scope.build_header(),
        invoices=invoices,
        credit_notes=credit_notes,
        output_vat=output_vat,
        taxed_purchases=taxed_purchases,
        untaxed_purchases=_sum_purchases(scope, Purchase.vat_mode == VatMode.NONE),
        input_vat=taxed_purchases.vat,
        net_vat=output_vat - taxed_purchases.vat,
    )


def _sum_documents(scope: ReportScope) -> tuple[VatTotals, VatTotals]:
    """A sale has the amounts of its first signed document, so a replacement adds nothing."""
    row = scope.session.execute(
        select(
            *SALES_SUMS,
            sum_column(SalesRollup.invoice_vat),
            sum_column(SalesRollup.credit_note_vat),
        ).where(match_scope(SalesRollup.branch_id, SalesRollup.issue_date)),
        scope.build_parameters(),
    ).one()
    credited_total = row.returns + row.voids
    invoiced_total = row.net_sales + credited_total
    invoices = VatTotals(
        document_count=row.invoice_count,
        subtotal=invoiced_total - row.invoice_vat,
        vat=row.invoice_vat,
        total=invoiced_total,
    )
    credit_notes = VatTotals(
        document_count=row.return_count + row.void_count,
        subtotal=row.credit_note_vat - credited_total,
        vat=-row.credit_note_vat,
        total=-credited_total,
    )
    return invoices, credit_notes


def _sum_purchases(scope: ReportScope, vat_condition: ColumnElement[bool]) -> VatTotals:
    subtotal, vat = sum_column(Purchase.net_total), sum_column(Purchase.input_vat)
    statement = select(
        func.count().label("document_count"),
        subtotal.label("subtotal"),
        vat.label("vat"),
        (subtotal + vat).label("total"),
    ).where(
        Purchase.branch_id.in_(scope.branch_ids),
        Purchase.status == PurchaseStatus.RECEIVED,
        Purchase.received_at >= get_saudi_midnight(scope.start_date),
        Purchase.received_at < get_saudi_midnight(scope.end_date + ONE_DAY),
        vat_condition,
    )
    return VatTotals.model_validate(scope.session.execute(statement).one())
