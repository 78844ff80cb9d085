import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveBranches } from '@/features/stores/hooks/useStoreDetails';
import { Chip } from '@/shared/components/Chip';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import type { PriceScope } from '../services/changePrices';

const SCOPES: PriceScope[] = ['store', 'branch', 'branch_today'];

interface PriceScopeSelectorProps {
  scope: PriceScope;
  onChange: (scope: PriceScope) => void;
}

/** A store with one branch chooses only between its regular price and a price for today. */
export function PriceScopeSelector({ scope, onChange }: PriceScopeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const hasBranchChoice = useActiveBranches().length > 1 || scope === 'branch';
  return (
    <View role="radiogroup" aria-label={t('catalog.priceScope')} style={layout.wrappingRow}>
      {SCOPES.filter(option => hasBranchChoice || option !== 'branch').map(option => (
        <Chip
          key={option}
          label={t(option === 'store' && !hasBranchChoice ? 'catalog.regularPrice' : `catalog.priceScopes.${option}`)}
          isSelected={option === scope}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
