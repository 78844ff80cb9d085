import {
  fetchAllShiftDays,
  fetchOverview,
  fetchProfitReport,
  fetchVatReport,
  fetchWasteReport,
  type ReportFilter,
} from '@/features/reports/services/reportApi';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { requireValue } from '@/shared/utils/errors';

import type { Row } from '../SimulationServer';
import { compareRows, expectRows, type Invariant } from './compareRows';

const IN_PERIOD = 'BETWEEN %(start_date)s AND %(end_date)s';
const IN_SCOPE = `branch_id = %(branch_id)s AND business_date ${IN_PERIOD}`;
const SALE_SIGN = "(CASE type WHEN 'invoice' THEN 1 ELSE -1 END)";
const EXPECTED_CASH = `opening_cash
  + (SELECT coalesce(sum(${SALE_SIGN} * amount), 0) FROM sales JOIN payments ON sale_id = sales.id
    WHERE shift_id = shifts.id AND method = 'cash')
  + (SELECT coalesce(sum(CASE direction WHEN 'paid_in' THEN amount ELSE -amount END), 0) FROM cash_movements
    WHERE shift_id = shifts.id)`;

/** For each branch: each date with a stock move, which reads daily rollups, and the last year, which reads monthly ones. */
const SELECT_SCOPES = `
  SELECT branch_id, business_date, business_date FROM stock_moves
  UNION SELECT branch_id, max(business_date) - 364, max(business_date) + 1 FROM stock_moves GROUP BY branch_id`;

/** Equates "0", "0.00" and the NULL of an empty sum. */
function normalizeNumbers(row: Row): Row {
  return row.map(value => (Number.isNaN(Number(value)) ? value : Number(value)));
}

/** The invariant that a report, fetched as the app does, equals what `statement` computes from the raw rows. */
function expectReport(
  statement: string,
  fetchRows: (app: ServiceContext, filter: ReportFilter) => Promise<Row[]>
): Invariant {
  return async ({ server, devices }) => {
    const { app } = requireValue(devices[0], 'a device');
    const details: string[] = [];
    for (const [branchId, startDate, endDate] of await server.selectRows<[string, string, string]>(SELECT_SCOPES)) {
      const rawRows = await server.selectRows(statement, {
        branch_id: branchId,
        start_date: startDate,
        end_date: endDate,
      });
      const reportRows = await fetchRows(app, { branchId, period: { startDate, endDate } });
      const differences = compareRows(rawRows.map(normalizeNumbers), reportRows.map(normalizeNumbers));
      details.push(...differences.map(difference => `${startDate} to ${endDate}: ${difference}`));
    }
    return details;
  };
}

export const REPORT_INVARIANTS: Record<string, Invariant> = {
  'the overview equals the raw rows': expectReport(
    `SELECT sum(${SALE_SIGN} * amount), sum(${SALE_SIGN} * amount) FILTER (WHERE method = 'cash'),
      sum(${SALE_SIGN} * amount) FILTER (WHERE method = 'card'), count(DISTINCT id) FILTER (WHERE type = 'invoice'),
      sum(amount) FILTER (WHERE type = 'credit_note' AND NOT is_void), sum(amount) FILTER (WHERE is_void)
    FROM sales JOIN payments ON sale_id = id WHERE ${IN_SCOPE}`,
    async (app, filter) => {
      const { sales } = await fetchOverview(app, filter);
      return [[sales.net_sales, sales.cash, sales.card, sales.invoice_count, sales.returns, sales.voids]];
    }
  ),
  'the profit report equals the raw rows': expectReport(
    `SELECT product_id, measure, sum(value) FROM (
      SELECT product_id, measure, ${SALE_SIGN} * value AS value FROM sales JOIN sale_lines ON sale_id = id,
        LATERAL (VALUES ('quantity', quantity), ('revenue', net_amount)) AS measures (measure, value)
      WHERE ${IN_SCOPE}
      UNION ALL
      SELECT product_id, measure, sign * cost FROM stock_moves JOIN (VALUES
        ('sale', 'cost_of_goods', -1), ('return', 'cost_of_goods', -1), ('cost_adjust', 'cost_of_goods', -1),
        ('waste', 'waste_cost', -1), ('count_adjust', 'count_variance', 1)
      ) AS measures (type, measure, sign) USING (type) WHERE ${IN_SCOPE}
    ) AS entries GROUP BY 1, 2 HAVING sum(value) <> 0`,
    async (app, filter) =>
      (await fetchProfitReport(app, filter)).products.flatMap(row =>
        (['quantity', 'revenue', 'cost_of_goods', 'waste_cost', 'count_variance'] as const)
          .filter(measure => Number(row[measure]) !== 0)
          .map(measure => [row.product.id, measure, row[measure]])
      )
  ),
  'the waste report equals the raw rows': expectReport(
    `SELECT product_id, reason, -sum(quantity), -sum(cost) FROM stock_moves WHERE type = 'waste' AND ${IN_SCOPE}
    GROUP BY 1, 2 HAVING sum(quantity) <> 0 OR sum(cost) <> 0`,
    async (app, filter) =>
      (await fetchWasteReport(app, filter)).products.flatMap(({ product, reasons }) =>
        reasons.map(({ reason, quantity, cost }) => [product.id, reason, quantity, cost])
      )
  ),
  'the VAT report equals the raw rows': expectReport(
    `SELECT count(*), sum(total) FILTER (WHERE type = 'invoice'), sum(${SALE_SIGN} * vat), (
      SELECT sum(input_vat) FROM purchases WHERE branch_id = %(branch_id)s AND status = 'received'
        AND (received_at AT TIME ZONE 'Asia/Riyadh')::date ${IN_PERIOD}
    ) FROM sales WHERE branch_id = %(branch_id)s AND (issued_at AT TIME ZONE 'Asia/Riyadh')::date ${IN_PERIOD}`,
    async (app, filter) => {
      const { invoices, credit_notes, output_vat, input_vat } = await fetchVatReport(app, filter);
      return [[invoices.document_count + credit_notes.document_count, invoices.total, output_vat, input_vat]];
    }
  ),
  'the shifts report equals the raw rows': expectReport(
    `SELECT id, ${EXPECTED_CASH} FROM shifts WHERE ${IN_SCOPE}`,
    async (app, filter) =>
      (await fetchAllShiftDays(app, filter)).flatMap(day => day.shifts.map(shift => [shift.id, shift.expected_cash]))
  ),
  'the cash that a device expected at closing equals the raw rows': expectRows(
    `SELECT id, expected_cash FROM shifts WHERE expected_cash <> ${EXPECTED_CASH}`
  ),
};
