import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Screen } from '@/shared/components/Screen';
import { layout } from '@/shared/theme/layout';
import { sizes } from '@/shared/theme/tokens';

import { NewPinPad } from '../components/NewPinPad';
import { SignOutAction } from '../components/SignOutAction';
import { useActiveLogin } from '../hooks/useMember';

export function ChoosePinScreen(): ReactNode {
  const { t } = useTranslation();
  const login = useActiveLogin();
  return (
    <Screen title={t('auth.pin.title')} background="surface" actions={<SignOutAction />}>
      <View style={[layout.stack, layout.centered, styles.intro]}>
        <Icon name="shield-key-outline" color="primary" size={sizes.largeIcon} />
        <AppText color="textSecondary" align="center">
          {t('auth.pin.purpose')}
        </AppText>
      </View>
      {login && <NewPinPad userId={login.userId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1 },
});
