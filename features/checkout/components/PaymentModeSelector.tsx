import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes } from '@/shared/theme/tokens';

import type { PaymentMode } from '../services/settlement';

export const PAYMENT_ICONS: Record<PaymentMode, IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  split: 'call-split',
};
const MODES: PaymentMode[] = ['cash', 'card', 'split'];

interface PaymentModeSelectorProps {
  selectedMode: PaymentMode;
  onSelect: (mode: PaymentMode) => void;
}

export function PaymentModeSelector({ selectedMode, onSelect }: PaymentModeSelectorProps): ReactNode {
  const { t } = useTranslation();

  function renderMode(mode: PaymentMode): ReactNode {
    const label = t(mode === 'split' ? 'checkout.split' : `common.paymentMethods.${mode}`);
    const isSelected = mode === selectedMode;
    const foreground = isSelected ? 'onPrimary' : 'onPrimaryContainer';
    const selectedStyle = { backgroundColor: mode === 'card' ? colors.card : colors.primary };
    return (
      <Touchable
        key={mode}
        role="radio"
        aria-checked={isSelected}
        aria-label={label}
        onPress={() => onSelect(mode)}
        style={[layout.row, layout.centered, styles.mode, isSelected && selectedStyle]}
      >
        <Icon name={PAYMENT_ICONS[mode]} color={foreground} />
        <AppText variant="subtitle" color={foreground}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" style={layout.row}>
      {MODES.map(renderMode)}
    </View>
  );
}

const styles = StyleSheet.create({
  mode: {
    flex: 1,
    minHeight: sizes.largeTouchTarget,
    borderRadius: radius.md,
    backgroundColor: colors.primaryContainer,
  },
});
