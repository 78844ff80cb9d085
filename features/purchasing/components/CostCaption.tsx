import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components/AppText';
import { formatMoney, type Halalas } from '@/shared/utils/money';
import { forceLeftToRight } from '@/shared/utils/text';

import { computeMarginPercent, isBelowCost } from '../services/margins';

interface CostCaptionProps {
  /** 0 if it is unknown. */
  cost: Halalas;
  price: Halalas;
}

export function describeCost(t: TFunction, { cost, price }: CostCaptionProps): string {
  if (cost === 0) return t('purchasing.prices.noCost');
  if (isBelowCost(price, cost)) return t('purchasing.prices.belowCost', { cost: formatMoney(cost) });
  const margin = forceLeftToRight(`${computeMarginPercent(price, cost)}%`);
  return t('purchasing.prices.costAndMargin', { cost: formatMoney(cost), margin });
}

export function CostCaption(props: CostCaptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color={isBelowCost(props.price, props.cost) ? 'error' : 'textSecondary'}>
      {describeCost(t, props)}
    </AppText>
  );
}
