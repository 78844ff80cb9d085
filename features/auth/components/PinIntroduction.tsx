import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { layout } from '@/shared/theme/layout';
import { sizes } from '@/shared/theme/tokens';

/** Takes the free height, which keeps the keypad below it within the thumb's reach. */
export function PinIntroduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.stack, layout.centered, styles.container]}>
      <Icon name="shield-key-outline" color="primary" size={2 * sizes.largeIcon} />
      <AppText color="textSecondary" align="center">
        {t('auth.pin.purpose')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
