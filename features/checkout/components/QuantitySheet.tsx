import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import type { Product } from '@/features/catalog/repositories/productRepository';
import type { LineQuantity } from '@/features/sales/services/cartLines';
import { computeLineTotal } from '@/features/sales/services/cartTotals';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Keypad } from '@/shared/components/Keypad';
import { RadioChips } from '@/shared/components/RadioChips';
import { Sheet } from '@/shared/components/Sheet';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { formatMoney } from '@/shared/utils/money';
import type { Thousandths } from '@/shared/utils/quantity';

import { useQuantityEntry } from '../hooks/useQuantityEntry';
import { isImplausibleWeight } from '../services/quantityEntry';
import { ImplausibleWeightDialog } from './ImplausibleWeightDialog';
import { QuantityDisplay } from './QuantityDisplay';
import { QuantityPresets } from './QuantityPresets';

interface QuantitySheetProps {
  product: Pick<Product, 'nameAr' | 'nameEn' | 'sellMode' | 'price'>;
  /** Set when a cart line is being edited. */
  initialQuantity?: Thousandths;
  /** Further controls, shown above the figure. */
  children?: ReactNode;
  onSubmit: (quantity: LineQuantity) => void;
  onClose: () => void;
}

export function QuantitySheet({
  product,
  initialQuantity,
  children,
  onSubmit,
  onClose,
}: QuantitySheetProps): ReactNode {
  const { t } = useTranslation();
  const { sellMode, price } = product;
  const name = getPrimaryName(product, useLanguage());
  const entry = useQuantityEntry(product, initialQuantity);
  const [isConfirming, setIsConfirming] = useState(false);
  const { quantity, roundingDiscount = 0 } = entry.result;
  const amount = formatMoney(computeLineTotal({ unitPrice: price, quantity, discount: roundingDiscount }));
  const isWeighed = sellMode === 'weight';
  const needsConfirmation = isWeighed && isImplausibleWeight(quantity) && quantity !== initialQuantity;

  return (
    <>
      <Sheet onClose={onClose}>
        <View style={[layout.row, styles.heading]}>
          <ProductImage product={product} />
          <View style={styles.name}>
            <AppText role="heading" variant="subtitle" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatMoney(price)} / {t(`common.units.${sellMode}`)}
            </AppText>
          </View>
          {entry.mode !== 'unit' && price > 0 && (
            <RadioChips
              values={['weight', 'amount']}
              selectedValue={entry.mode}
              formatValue={mode => t(`checkout.quantity.${mode}`)}
              onSelect={mode => entry.setMode(mode)}
            />
          )}
        </View>
        {children}
        <QuantityDisplay entry={entry} />
        <QuantityPresets entry={entry} onSubmit={onSubmit} />
        <Keypad onKeyPress={entry.field.pressKey} hasDecimalPoint={isWeighed} />
        {entry.mode === 'tare' ? (
          <AppButton label={t('checkout.quantity.setTare')} onPress={() => entry.setMode('weight')} />
        ) : (
          <AppButton
            label={t(initialQuantity ? 'common.save' : 'common.add')}
            detail={t('common.amount', { amount })}
            disabled={quantity === 0}
            onPress={() => (needsConfirmation ? setIsConfirming(true) : onSubmit(entry.result))}
          />
        )}
      </Sheet>
      {isConfirming && (
        <ImplausibleWeightDialog
          entry={entry}
          amount={amount}
          onConfirm={() => onSubmit(entry.result)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A long name or a large font moves the chips to a row of their own.
  heading: { flexWrap: 'wrap' },
  name: { flexGrow: 1, maxWidth: '80%' },
});
