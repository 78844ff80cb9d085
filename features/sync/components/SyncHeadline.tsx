import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { layout } from '@/shared/theme/layout';
import { colors, sizes, spacing, tones } from '@/shared/theme/tokens';

const APPEARANCES = {
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  interrupted: { icon: 'sync-alert', tone: 'error' },
  uploading: { icon: 'cloud-sync-outline', tone: 'info' },
  refused: { icon: 'alert-circle-outline', tone: 'error' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
} as const;

export type SyncCondition = keyof typeof APPEARANCES;

export function SyncHeadline({ condition }: { condition: SyncCondition }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCES[condition];
  const { background, foreground } = tones[tone];
  return (
    <Card style={[layout.row, styles.card, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={sizes.largeIcon} color={foreground} />
      <View accessible aria-live="polite" style={layout.fill}>
        <AppText variant="subtitle" color={foreground}>
          {t(`sync.conditions.${condition}.title`)}
        </AppText>
        <AppText color={foreground}>{t(`sync.conditions.${condition}.message`)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
