import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import type { ColorName } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';
import { forceLeftToRight } from '@/shared/utils/text';

import { useSupplier } from '../hooks/useSuppliers';
import type { Purchase } from '../repositories/purchaseRepository';
import { computePurchaseAmounts } from '../services/purchaseAmounts';

const APPEARANCES = {
  draft: { icon: 'pencil-outline', color: 'warning' },
  received: { icon: 'check-circle-outline', color: 'primary' },
  reversed: { icon: 'undo', color: 'error' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export function PurchaseRow({ purchase, onPress }: { purchase: Purchase; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const supplier = useSupplier(purchase.supplierId);
  const { status } = purchase;
  if (status === 'deleted') return null;
  const { icon, color } = APPEARANCES[status];
  const descriptionParts = [
    status !== 'received' && t(`purchasing.statuses.${status}`),
    t('common.itemCount', { count: purchase.lines.length }),
    forceLeftToRight(formatDate(purchase.receivedAt ?? purchase.lastEditedAt)),
  ];
  return (
    <ListRow
      leading={<Icon name={icon} color={color} />}
      title={supplier?.name ?? t('purchasing.noSupplier')}
      description={descriptionParts.filter(Boolean).join(' · ')}
      descriptionColor={status === 'received' ? 'textSecondary' : color}
      value={formatMoney(computePurchaseAmounts(purchase).total)}
      trailing={null}
      onPress={onPress}
    />
  );
}
