import type { TFunction } from 'i18next';

import type { ColorName } from '@/shared/theme/tokens';
import { formatMoney, type Halalas } from '@/shared/utils/money';
import { formatQuantity, type SellMode, type Thousandths } from '@/shared/utils/quantity';
import { forceLeftToRight } from '@/shared/utils/text';

import type { StockWarning } from '../services/stockItems';

export const WARNING_TONES: Record<StockWarning, 'warning' | 'error'> = {
  low: 'warning',
  empty: 'warning',
  negative: 'error',
};

/** "1.250 kg" */
export function formatStock(t: TFunction, quantity: Thousandths, sellMode: SellMode): string {
  return t(`inventory.figures.${sellMode}`, { value: forceLeftToRight(formatQuantity(quantity, sellMode)) });
}

/** "+1.250 kg" */
export function formatStockChange(t: TFunction, quantity: Thousandths, sellMode: SellMode): string {
  return t(`inventory.figures.${sellMode}`, { value: addPlusSign(quantity, formatQuantity(quantity, sellMode)) });
}

/** "SAR 6.00" */
export function formatCost(t: TFunction, cost: Halalas): string {
  return t('common.amount', { amount: formatMoney(cost) });
}

/** "SAR +6.00" */
export function formatCostChange(t: TFunction, cost: Halalas): string {
  return t('inventory.figures.money', { value: addPlusSign(cost, formatMoney(cost)) });
}

export function getVarianceColor(variance: number): ColorName {
  if (variance === 0) return 'textSecondary';
  return variance < 0 ? 'error' : 'primary';
}

function addPlusSign(value: number, text: string): string {
  return forceLeftToRight(value > 0 ? `+${text}` : text);
}
