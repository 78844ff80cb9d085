import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PriceScopeSelector } from '@/features/catalog/components/PriceScopeSelector';
import type { PriceScope } from '@/features/catalog/services/changePrices';
import { useActiveBranches } from '@/features/stores/hooks/useStoreDetails';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { Sheet } from '@/shared/components/Sheet';
import { spacing } from '@/shared/theme/tokens';

interface PriceScopeMenuProps {
  scope: PriceScope;
  onChange: (scope: PriceScope) => void;
}

export function PriceScopeMenu({ scope, onChange }: PriceScopeMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isRegularPrice = useActiveBranches().length <= 1 && scope === 'store';
  const label = t(isRegularPrice ? 'catalog.regularPrice' : `catalog.priceScopes.${scope}`);

  function selectScope(selectedScope: PriceScope): void {
    onChange(selectedScope);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon="menu-down"
        label={label}
        accessibilityLabel={`${t('catalog.priceScope')}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <AppText role="heading" variant="title">
            {t('catalog.priceScope')}
          </AppText>
          <AppText color="textSecondary">{t('purchasing.prices.scopeHint')}</AppText>
          <PriceScopeSelector scope={scope} onChange={selectScope} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row-reverse', gap: spacing.xs },
});
