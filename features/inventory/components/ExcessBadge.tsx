import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/shared/components/StatusBadge';
import type { Thousandths } from '@/shared/utils/quantity';

import type { StockLevel } from '../repositories/stockRepository';

/** Warns of a quantity above the stock on hand. It is still accepted, because a purchase may be unrecorded. */
export function ExcessBadge({ quantity, level }: { quantity: Thousandths; level: StockLevel }): ReactNode {
  const { t } = useTranslation();
  return quantity > Math.max(level.quantity, 0) && <StatusBadge tone="warning" label={t('inventory.exceedsStock')} />;
}
