/** The CSV layout of each report. Amounts and quantities are the API's decimal strings, unchanged. */
import type { TFunction } from 'i18next';

import type { Schemas } from '@/shared/api/types';
import type { en } from '@/shared/locales/en';
import { decodeInstant, formatSaudiTimestamp } from '@/shared/utils/dates';

import type { CsvRow, CsvTable } from './csvFile';
import { encodePercentage } from './formatting';

type FieldName = keyof typeof en.reports.fields;

const PRODUCT_FIELDS = ['name_ar', 'name_en', 'unit'] as const;
const PROFIT_FIELDS = ['revenue', 'cost_of_goods', 'waste_cost', 'count_variance', 'profit'] as const;
const SALES_FIELDS = [
  'net_sales',
  'invoice_count',
  'cash',
  'card',
  'discounts',
  'return_count',
  'returns',
  'void_count',
  'voids',
] as const;
const DRAWER_FIELDS = [
  'opening_cash',
  'paid_in',
  'paid_out',
  'expected_cash',
  'counted_cash',
  'cash_difference',
] as const;
const VAT_FIELDS = ['document_count', 'subtotal', 'vat', 'total'] as const;
const TIMESTAMP_LENGTHS = { hour: 'YYYY-MM-DD hh:mm'.length, day: 'YYYY-MM-DD'.length, month: 'YYYY-MM'.length };

export function buildOverviewTable(t: TFunction, report: Schemas['OverviewReport']): CsvTable {
  const { interval, points } = report.chart;
  return buildPeriodTable('sales', report, [
    ...SALES_FIELDS.map(field => [t(`reports.fields.${field}`), report.sales[field]]),
    ...PROFIT_FIELDS.map(field => [t(`reports.fields.${field}`), report.profit[field]]),
    [],
    buildHeader(t, [interval, 'net_sales', 'invoice_count']),
    ...points.map(point => [encodeTimestamp(point.starts_at, interval), point.net_sales, point.invoice_count]),
    [],
    buildHeader(t, [...PRODUCT_FIELDS, 'quantity', 'net_sales']),
    ...report.top_items.map(item => [...buildProductCells(t, item.product), item.quantity, item.net_sales]),
  ]);
}

export function buildProfitTable(t: TFunction, report: Schemas['ProfitReport']): CsvTable {
  const fields = ['quantity', 'net_sales', ...PROFIT_FIELDS] as const;
  return buildPeriodTable('profit', report, [
    buildHeader(t, [...PRODUCT_FIELDS, ...fields, 'margin_percent', 'has_negative_stock']),
    ...report.products.map(row => [
      ...buildProductCells(t, row.product),
      ...fields.map(field => row[field]),
      encodePercentage(row.profit, row.revenue),
      row.has_negative_stock ? t('reports.yes') : null,
    ]),
  ]);
}

export function buildWasteTable(t: TFunction, report: Schemas['WasteReport']): CsvTable {
  const buildCostCells = (row: Schemas['WasteReport' | 'ProductWaste']) => [
    row.cost,
    row.purchase_cost,
    encodePercentage(row.cost, row.purchase_cost),
    ...report.reasons.map(({ reason }) => row.reasons.find(entry => entry.reason === reason)?.cost ?? '0.00'),
  ];
  return buildPeriodTable('waste', report, [
    [
      ...buildHeader(t, [...PRODUCT_FIELDS, 'quantity', 'waste_cost', 'purchase_cost', 'waste_percent']),
      ...report.reasons.map(({ reason }) => t(`inventory.waste.reasons.${reason}`)),
    ],
    ...report.products.map(row => [...buildProductCells(t, row.product), row.quantity, ...buildCostCells(row)]),
    [t('reports.waste.allProducts'), null, null, null, ...buildCostCells(report)],
  ]);
}

export function buildBranchesTable(t: TFunction, report: Schemas['BranchesReport']): CsvTable {
  return buildPeriodTable('branches', report, [
    buildHeader(t, ['branch', ...SALES_FIELDS, ...PROFIT_FIELDS]),
    ...report.branches.map(({ name, sales, profit }) => [
      name,
      ...SALES_FIELDS.map(field => sales[field]),
      ...PROFIT_FIELDS.map(field => profit[field]),
    ]),
  ]);
}

export function buildShiftsTable(t: TFunction, report: Schemas['ShiftsReport']): CsvTable {
  return buildPeriodTable('shifts', report, [
    buildHeader(t, ['day', 'branch', 'device', 'cashier', 'opened_at', 'closed_at', ...SALES_FIELDS, ...DRAWER_FIELDS]),
    ...report.days.flatMap(day =>
      day.shifts.map(shift => [
        day.business_date,
        shift.branch_name,
        shift.device_label,
        shift.cashier_name,
        encodeTimestamp(shift.opened_at),
        shift.closed_at && encodeTimestamp(shift.closed_at),
        ...SALES_FIELDS.map(field => shift.sales[field]),
        ...DRAWER_FIELDS.map(field => shift[field]),
      ])
    ),
  ]);
}

export function buildVatTable(t: TFunction, report: Schemas['VatReport']): CsvTable {
  const sections = ['invoices', 'credit_notes', 'taxed_purchases', 'untaxed_purchases'] as const;
  const results = ['output_vat', 'input_vat', 'net_vat'] as const;
  return buildPeriodTable('vat', report, [
    buildHeader(t, ['item', ...VAT_FIELDS]),
    ...sections.map(name => [t(`reports.vat.${name}`), ...VAT_FIELDS.map(field => report[name][field])]),
    ...results.map(name => [t(`reports.vat.${name}`), null, null, report[name], null]),
  ]);
}

export function buildNegativeStockTable(t: TFunction, report: Schemas['NegativeStockReport']): CsvTable {
  return {
    name: `negative-stock_${encodeTimestamp(report.generated_at, 'day')}`,
    rows: [
      buildHeader(t, ['branch', ...PRODUCT_FIELDS, 'quantity']),
      ...report.levels.map(level => [level.branch_name, ...buildProductCells(t, level.product), level.quantity]),
    ],
  };
}

function buildPeriodTable(name: string, period: { start_date: string; end_date: string }, rows: CsvRow[]): CsvTable {
  return { name: `${name}_${period.start_date}_${period.end_date}`, rows };
}

function buildHeader(t: TFunction, fields: FieldName[]): CsvRow {
  return fields.map(field => t(`reports.fields.${field}`));
}

function buildProductCells(t: TFunction, product: Schemas['ReportProduct']): CsvRow {
  return [product.name_ar || t('reports.unknownProduct'), product.name_en, t(`common.units.${product.sell_mode}`)];
}

function encodeTimestamp(instant: string, precision: Schemas['ChartInterval'] = 'hour'): string {
  return formatSaudiTimestamp(decodeInstant(instant)).replace('T', ' ').slice(0, TIMESTAMP_LENGTHS[precision]);
}
