import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName, getSecondaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import type { SellMode } from '@/shared/utils/quantity';
import { forceLeftToRight } from '@/shared/utils/text';

import type { PriceScope } from '../services/changePrices';
import { ActionRow } from './ActionRow';
import { ProductImage } from './ProductImage';

const PRICE_BOX_WIDTH = 88;

interface PriceRowProps {
  product: ComponentProps<typeof ProductImage>['product'] & { sellMode: SellMode };
  priceText: string;
  overrideScope?: PriceScope;
  /** Marks the price that a keypad is editing. */
  isActive?: boolean;
  onPress: () => void;
  onPressPrice?: () => void;
}

export function PriceRow({
  product,
  priceText,
  overrideScope,
  isActive,
  onPress,
  onPressPrice = onPress,
}: PriceRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = getPrimaryName(product, language);
  const price = priceText || '0.00';
  return (
    <ActionRow
      leading={<ProductImage product={product} />}
      title={name}
      description={getSecondaryName(product, language)}
      onPress={onPress}
    >
      <Touchable
        aria-label={t('catalog.priceOf', { name, price })}
        aria-selected={isActive}
        onPress={onPressPrice}
        style={[layout.centered, styles.priceBox, overrideScope && styles.override, isActive && styles.active]}
      >
        <AppText variant="subtitle" color={priceText ? 'text' : 'textSecondary'}>
          {forceLeftToRight(price)}
        </AppText>
        <AppText variant="caption" color={overrideScope ? 'warning' : 'textSecondary'}>
          {t(overrideScope ? `catalog.priceScopes.${overrideScope}` : `catalog.perUnit.${product.sellMode}`)}
        </AppText>
      </Touchable>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  priceBox: {
    minWidth: PRICE_BOX_WIDTH,
    minHeight: sizes.largeTouchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: sizes.activeBorder,
    borderColor: colors.outline,
  },
  override: { borderColor: colors.warningContainer, backgroundColor: colors.warningContainer },
  active: { borderColor: colors.primary },
});
