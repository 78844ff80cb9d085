import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { colors, radius, spacing, tones } from '@/shared/theme/tokens';

import { CATEGORY_STYLES } from './documentCategories';

const CATEGORIES = ['rejected', 'pending', 'reported', 'warnings'] as const;
const EMPTY_COLORS = { background: 'surface', foreground: 'textSecondary' } as const;

export function DocumentCountTiles({ counts }: { counts: Schemas['DocumentCounts'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={layout.stack}>
      <View style={styles.grid}>
        {CATEGORIES.map(category => {
          const { icon, tone } = CATEGORY_STYLES[category];
          const { background, foreground } = counts[category] > 0 ? tones[tone] : EMPTY_COLORS;
          const label = t(`onboarding.categories.${category}`);
          return (
            <Touchable
              key={category}
              aria-label={`${label}: ${counts[category]}`}
              onPress={() => navigation.navigate('TaxDocuments', { category })}
              style={[styles.tile, { backgroundColor: colors[background] }]}
            >
              <View style={layout.row}>
                <AppText variant="headline" color={foreground} style={layout.fill}>
                  {counts[category]}
                </AppText>
                <Icon name={icon} color={foreground} />
              </View>
              <AppText color={foreground}>{label}</AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('onboarding.status.window')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});
