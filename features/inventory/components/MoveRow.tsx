import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveBranches } from '@/features/stores/hooks/useStoreDetails';
import type { IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { formatDateTime } from '@/shared/utils/dates';
import type { SellMode } from '@/shared/utils/quantity';

import type { HistoryMove } from '../services/stockHistory';
import { FigurePair } from './FigurePair';
import { formatCostChange, formatStockChange } from './stockFormatting';

const MOVE_ICONS: Record<HistoryMove['type'], IconName> = {
  sale: 'cart-outline',
  return: 'undo-variant',
  purchase: 'basket-plus-outline',
  purchase_reversal: 'basket-remove-outline',
  waste: 'delete-outline',
  count_adjust: 'clipboard-check-outline',
  cost_adjust: 'calculator-variant-outline',
  transfer_out: 'tray-arrow-up',
  transfer_in: 'tray-arrow-down',
};

export function MoveRow({ move, sellMode }: { move: HistoryMove; sellMode: SellMode }): ReactNode {
  const { t } = useTranslation();
  const otherBranch = useActiveBranches().find(branch => branch.id === move.otherBranchId);
  const time = formatDateTime(move.occurredAt);
  return (
    <ListRow
      icon={MOVE_ICONS[move.type]}
      title={describeMove(t, move, otherBranch?.name)}
      description={move.isPending ? t('inventory.history.pending', { time }) : time}
      trailing={
        <FigurePair
          quantityText={move.type === 'cost_adjust' ? undefined : formatStockChange(t, move.quantity, sellMode)}
          costText={move.cost === null ? undefined : formatCostChange(t, move.cost)}
          color={move.quantity > 0 ? 'primary' : 'text'}
        />
      }
    />
  );
}

function describeMove(t: TFunction, { type, quantity, reason }: HistoryMove, branchName: string | undefined): string {
  if (reason && quantity > 0) return t('inventory.history.wasteReversal');
  if (reason) return t('inventory.history.waste', { reason: t(`inventory.waste.reasons.${reason}`) });
  if (!branchName) return t(`inventory.moveTypes.${type}`);
  return t(type === 'transfer_in' ? 'inventory.history.transferFrom' : 'inventory.history.transferTo', {
    name: branchName,
  });
}
