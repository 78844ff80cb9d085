import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing, tones } from '@/shared/theme/tokens';
import { formatMoney } from '@/shared/utils/money';

import type { Settlement } from '../services/settlement';

interface BalanceProps {
  settlement: Settlement;
  /** Puts the balance beside the button instead of above it. */
  isCompact: boolean;
}

interface PaymentFooterProps extends BalanceProps {
  hasBalance: boolean;
  onConfirm: () => void;
}

export function PaymentFooter({ settlement, isCompact, hasBalance, onConfirm }: PaymentFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={isCompact ? layout.row : layout.stack}>
      {hasBalance && <Balance settlement={settlement} isCompact={isCompact} />}
      <AppButton
        label={t('common.confirm')}
        disabled={!settlement.payments}
        onPress={onConfirm}
        style={isCompact && layout.fill}
      />
    </View>
  );
}

function Balance({ settlement: { remaining, change, errorKey }, isCompact }: BalanceProps): ReactNode {
  const { t } = useTranslation();
  const style = [layout.row, styles.balance, isCompact && styles.compactBalance];
  if (errorKey)
    return (
      <View accessible role="alert" style={[style, styles.error]}>
        <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} color="error" style={layout.fill}>
          {t(errorKey)}
        </AppText>
      </View>
    );

  const { background, foreground } = tones[remaining > 0 ? 'warning' : 'success'];
  const label = t(remaining > 0 ? 'checkout.remaining' : 'common.change');
  const amount = formatMoney(remaining || change);
  return (
    <View accessible aria-label={`${label}: ${amount}`} style={[style, { backgroundColor: colors[background] }]}>
      <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={foreground} style={layout.fill}>
        {label}
      </AppText>
      <AppText variant={isCompact ? 'title' : 'headline'} color={foreground}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { minHeight: sizes.largeTouchTarget, paddingHorizontal: spacing.md, borderRadius: radius.md },
  compactBalance: { flex: 1.5 },
  error: { backgroundColor: colors.errorContainer },
});
