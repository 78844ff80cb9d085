import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActor } from '@/features/auth/hooks/useMember';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppButton } from '@/shared/components/AppButton';
import { Chip } from '@/shared/components/Chip';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { multiplyPrice } from '@/shared/utils/money';

import { useQuantityEntry } from '../hooks/useQuantityEntry';
import { useStockLevel } from '../hooks/useStockLevels';
import { recordWaste, type Waste, WASTE_REASONS, type WasteReason } from '../services/waste';
import { ExcessBadge } from './ExcessBadge';
import { QuantityPad } from './QuantityPad';
import { formatCost } from './stockFormatting';

interface WasteSheetProps {
  product: Product;
  onRecorded: (waste: Waste) => void;
  onClose: () => void;
}

export function WasteSheet({ product, onRecorded, onClose }: WasteSheetProps): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const level = useStockLevel(product.id);
  const entry = useQuantityEntry(product.sellMode);
  const [reason, setReason] = useState<WasteReason>('spoiled');
  const { quantity } = entry;
  const record = useAction(context => recordWaste(context, actor, { productId: product.id, quantity, reason }), {
    onSuccess: onRecorded,
  });
  return (
    <Sheet onClose={onClose}>
      <QuantityPad product={product} entry={entry} action={<ExcessBadge quantity={quantity} level={level} />}>
        <View role="radiogroup" aria-label={t('inventory.waste.reason')} style={layout.row}>
          {WASTE_REASONS.map(option => (
            <Chip
              key={option}
              label={t(`inventory.waste.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
              style={styles.reason}
            />
          ))}
        </View>
      </QuantityPad>
      <AppButton
        label={t('inventory.waste.submit')}
        detail={formatCost(t, multiplyPrice(level.averageCost, quantity))}
        disabled={quantity === 0}
        onPress={record.run}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1, paddingHorizontal: spacing.xs },
});
