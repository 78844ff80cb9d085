import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Notice } from '@/shared/components/Notice';
import { StatusBadge } from '@/shared/components/StatusBadge';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { sizes, type Tone, tones } from '@/shared/theme/tokens';

import type { DeliveryState, Receipt } from '../services/receipt';

const APPEARANCES: Record<DeliveryState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'neutral', icon: 'clock-outline' },
  pending: { tone: 'info', icon: 'cloud-check-outline' },
  reported: { tone: 'success', icon: 'check-circle-outline' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

export function DeliveryBadge({ state }: { state: DeliveryState }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge tone={APPEARANCES[state].tone} label={t(`sales.deliveryBadges.${state}`)} />;
}

export function DeliveryLine({ state }: { state: DeliveryState }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon } = APPEARANCES[state];
  return (
    <View style={[layout.row, layout.centered]}>
      <Icon name={icon} color={tones[tone].foreground} size={sizes.smallIcon} />
      <AppText variant="caption" color={tones[tone].foreground} style={styles.text}>
        {t(`sales.delivery.${state}`)}
      </AppText>
    </View>
  );
}

export function RejectionCard({ receipt: { sale, document } }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isManager = useHasRole('manager');
  return (
    <Card title={t('sales.rejection.title')}>
      {document.messages.map(({ severity, text }, index) => (
        <Notice key={index} tone={severity} text={text} />
      ))}
      {isManager ? (
        <AppButton
          variant="tonal"
          label={t('sales.rejection.fix')}
          onPress={() => navigation.navigate('RejectedInvoice', { saleId: sale.id })}
        />
      ) : (
        <AppText color="textSecondary">{t('sales.rejection.tellManager')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
