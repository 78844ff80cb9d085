import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { IconAction } from '@/shared/components/IconAction';
import { Keypad } from '@/shared/components/Keypad';
import { KeypadField } from '@/shared/components/KeypadField';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { useKeypadText } from '@/shared/hooks/useKeypadText';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { MONEY_FORMAT } from '@/shared/utils/keypadInput';
import { encodeMoney, formatMoney, type Halalas } from '@/shared/utils/money';

import { useActivePrices } from '../hooks/usePrices';
import type { Product } from '../repositories/productRepository';
import { changePrices, isOverridingScope, parsePrice, removePriceOverride } from '../services/changePrices';
import { buttonRowStyles } from './buttonRowStyles';
import { PriceScopeSelector } from './PriceScopeSelector';
import { ProductImage } from './ProductImage';

export function PriceSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const actor = useActor();
  const productId = product.id;
  const [current, fallback] = useActivePrices(productId);
  const currentScope = current?.scope ?? 'store';
  const [scope, setScope] = useState(currentScope);
  const { text, pressKey } = useKeypadText(MONEY_FORMAT, encodeMoney(product.price));
  const price = parsePrice(text);
  const save = useAction(
    (context, newPrice: Halalas) => changePrices(context, actor, [{ productId, newPrice }], scope),
    {
      onSuccess: onClose,
    }
  );
  const removeOverride = useAction(context => removePriceOverride(context, actor, productId, currentScope), {
    onSuccess: onClose,
  });
  const isEndingOverride = isOverridingScope(currentScope, scope);

  function openHistory(): void {
    onClose();
    navigation.navigate('PriceHistory', { productId });
  }

  return (
    <Sheet onClose={onClose}>
      <View style={layout.row}>
        <ProductImage product={product} />
        <View style={layout.fill}>
          <AppText role="heading" variant="subtitle" numberOfLines={1}>
            {getPrimaryName(product, language)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('catalog.priceSheet.current', {
              price: formatMoney(product.price),
              unit: t(`catalog.perUnit.${product.sellMode}`),
            })}
          </AppText>
        </View>
        <IconAction isTonal icon="history" label={t('catalog.history.title')} onPress={openHistory} />
      </View>
      <KeypadField label={t('catalog.priceSheet.newPrice')} text={text} />
      <PriceScopeSelector scope={scope} onChange={setScope} />
      <AppText variant="caption" color={isEndingOverride ? 'warning' : 'textSecondary'}>
        {t(isEndingOverride ? 'catalog.priceSheet.endsOverride' : `catalog.scopeHints.${scope}`)}
      </AppText>
      <Keypad onKeyPress={pressKey} />
      <View style={layout.row}>
        {fallback && (
          <AppButton
            variant="tonal"
            label={t('catalog.priceSheet.revert', { price: formatMoney(fallback.price) })}
            onPress={removeOverride.run}
            style={buttonRowStyles.button}
          />
        )}
        <AppButton
          label={t('catalog.priceSheet.save')}
          disabled={price === null}
          onPress={() => price !== null && save.run(price)}
          style={buttonRowStyles.button}
        />
      </View>
    </Sheet>
  );
}
