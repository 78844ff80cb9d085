import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { IconAction } from '@/shared/components/IconAction';
import { Keypad } from '@/shared/components/Keypad';
import { Sheet } from '@/shared/components/Sheet';
import { useServices } from '@/shared/context/useServices';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';

import { usePurchaseProduct } from '../hooks/usePurchaseProduct';
import type { PurchaseLine, VatMode } from '../repositories/purchaseRepository';
import { findLastLine } from '../repositories/receivedLineRepository';
import type { LineInput } from '../services/drafts';
import {
  applyEntryKey,
  createLineEntry,
  getActiveFormat,
  parseDismissedEntry,
  parseLineEntry,
  selectField,
  selectNextField,
} from '../services/lineEntry';
import { computeQuotedAmount, computeUnitCost, type LineValues } from '../services/purchaseAmounts';
import { CostCaption } from './CostCaption';
import { LineFields } from './LineFields';

interface LineSheetProps {
  productId: string;
  vatMode: VatMode;
  /** Set when an existing line is being edited. */
  line?: PurchaseLine;
  onSave: (line: LineInput) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function LineSheet({ productId, vatMode, line, onSave, onRemove, onClose }: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const language = useLanguage();
  const product = usePurchaseProduct(productId);
  const { sellMode } = product;
  const [entry, setEntry] = useState(() =>
    createLineEntry({ sellMode, template: line ?? findLastLine(database, productId), isNewLine: !line })
  );
  const values = parseLineEntry(entry);

  function closeSheet(savedValues: LineValues | null): void {
    if (savedValues) onSave({ ...savedValues, id: line?.id, productId });
    onClose();
  }

  return (
    <Sheet onClose={() => closeSheet(parseDismissedEntry(entry))}>
      <View style={layout.row}>
        <ProductImage product={product} />
        <View style={layout.fill}>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {getPrimaryName(product, language)}
          </AppText>
          <CostCaption cost={values ? computeUnitCost(values, vatMode) : 0} price={product.price} />
        </View>
        {onRemove && (
          <IconAction icon="trash-can-outline" color="error" label={t('purchasing.line.remove')} onPress={onRemove} />
        )}
      </View>
      <View role="radiogroup" style={layout.row}>
        {[false, true].map(isByCarton => (
          <Chip
            key={String(isByCarton)}
            label={t(`purchasing.line.modes.${isByCarton ? 'carton' : sellMode}`)}
            isSelected={isByCarton === entry.isByCarton}
            onPress={() => isByCarton !== entry.isByCarton && setEntry(createLineEntry(entry, isByCarton))}
            style={layout.fill}
          />
        ))}
      </View>
      <LineFields entry={entry} onSelect={field => setEntry(selectField(entry, field))} />
      <Keypad
        onKeyPress={key => setEntry(previous => applyEntryKey(previous, key))}
        hasDecimalPoint={getActiveFormat(entry).fractionDigits > 0}
      />
      <View style={layout.row}>
        <AppButton
          variant="tonal"
          label={t('purchasing.line.next')}
          onPress={() => setEntry(selectNextField)}
          style={styles.next}
        />
        <AppButton
          label={t(line ? 'common.save' : 'common.add')}
          detail={formatMoney(values ? computeQuotedAmount(values) : 0)}
          disabled={!values}
          onPress={() => closeSheet(values)}
          style={layout.fill}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  next: { alignSelf: 'stretch', paddingHorizontal: spacing.xl },
});
