import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductImage } from '@/features/catalog/components/ProductImage';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Keypad } from '@/shared/components/Keypad';
import { Sheet } from '@/shared/components/Sheet';
import { useKeypadText } from '@/shared/hooks/useKeypadText';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { UNIT_FORMAT, WEIGHT_FORMAT } from '@/shared/utils/keypadInput';
import { formatMoney, multiplyPrice } from '@/shared/utils/money';
import { formatQuantity, parseQuantity, type Thousandths } from '@/shared/utils/quantity';
import { forceLeftToRight } from '@/shared/utils/text';

interface QuantitySheetProps {
  product: Pick<Product, 'nameAr' | 'nameEn' | 'sellMode' | 'price'>;
  /** Set when a cart line is being edited. */
  initialQuantity?: Thousandths;
  onSubmit: (quantity: Thousandths) => void;
  onClose: () => void;
}

export function QuantitySheet({ product, initialQuantity, onSubmit, onClose }: QuantitySheetProps): ReactNode {
  const { t } = useTranslation();
  const { sellMode, price } = product;
  const entry = useKeypadText(
    sellMode === 'weight' ? WEIGHT_FORMAT : UNIT_FORMAT,
    initialQuantity ? formatQuantity(initialQuantity, sellMode) : ''
  );
  const quantity = parseQuantity(entry.text) ?? 0;
  const name = getPrimaryName(product, useLanguage());
  const unit = t(`common.units.${sellMode}`);
  return (
    <Sheet onClose={onClose}>
      <View style={layout.row}>
        <ProductImage product={product} />
        <View style={layout.fill}>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatMoney(price)} / {unit}
          </AppText>
        </View>
      </View>
      <View style={[layout.row, layout.centered]}>
        <AppText variant="display" color={entry.text ? 'text' : 'textSecondary'}>
          {forceLeftToRight(entry.text || formatQuantity(0, sellMode))}
        </AppText>
        <AppText color="textSecondary">{unit}</AppText>
      </View>
      <Keypad onKeyPress={entry.pressKey} hasDecimalPoint={sellMode === 'weight'} />
      <AppButton
        label={t(initialQuantity ? 'common.save' : 'common.add')}
        detail={t('common.amount', { amount: formatMoney(multiplyPrice(price, quantity)) })}
        disabled={quantity === 0}
        onPress={() => onSubmit(quantity)}
      />
    </Sheet>
  );
}
