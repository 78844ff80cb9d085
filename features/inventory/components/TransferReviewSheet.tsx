import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActor } from '@/features/auth/hooks/useMember';
import { useProduct } from '@/features/catalog/hooks/useCatalog';
import type { Branch } from '@/features/stores/repositories/storeRepository';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { Sheet } from '@/shared/components/Sheet';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useAction } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { sumBy } from '@/shared/utils/decimal';
import { multiplyPrice } from '@/shared/utils/money';

import { useStockLevels } from '../hooks/useStockLevels';
import type { StockEntry } from '../services/stockEntry';
import { sendTransfer } from '../services/transfers';
import { formatCost, formatStock } from './stockFormatting';

interface TransferReviewSheetProps {
  lines: StockEntry[];
  destinations: Branch[];
  onSent: () => void;
  onClose: () => void;
}

export function TransferReviewSheet({ lines, destinations, onSent, onClose }: TransferReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const levels = useStockLevels();
  const [destinationId, setDestinationId] = useState(destinations.length === 1 ? destinations[0]?.id : undefined);
  const send = useAction(
    (context, destinationBranchId: string) => sendTransfer(context, actor, { destinationBranchId, lines }),
    { onSuccess: onSent }
  );
  const totalCost = sumBy(lines, line => multiplyPrice(levels.get(line.productId)?.averageCost ?? 0, line.quantity));
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title">
        {t('inventory.transfer.destination')}
      </AppText>
      <View role="radiogroup" aria-label={t('inventory.transfer.destination')} style={layout.wrappingRow}>
        {destinations.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === destinationId} onPress={() => setDestinationId(id)} />
        ))}
      </View>
      {lines.map(line => (
        <TransferLineRow key={line.productId} {...line} />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('inventory.transfer.costHint')}
      </AppText>
      <AppButton
        label={t('inventory.transfer.submit')}
        detail={formatCost(t, totalCost)}
        disabled={!destinationId}
        onPress={() => destinationId && send.run(destinationId)}
      />
    </Sheet>
  );
}

function TransferLineRow({ productId, quantity }: StockEntry): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const product = useProduct(productId);
  return (
    product && (
      <SummaryRow label={getPrimaryName(product, language)} value={formatStock(t, quantity, product.sellMode)} />
    )
  );
}
