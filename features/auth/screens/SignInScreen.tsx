import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { LanguageToggle } from '@/shared/components/LanguageToggle';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useServices } from '@/shared/context/useServices';
import { sizes, spacing } from '@/shared/theme/tokens';

import { CodeSignInForm } from '../components/CodeSignInForm';
import { useSignIn } from '../hooks/useSignIn';
import { isDeviceSecretLost } from '../services/deviceRecovery';
import { PendingSignInScreen } from './PendingSignInScreen';

const logo = require('@/assets/logo.png') as number;

interface SignInScreenProps {
  hint?: string;
  /** Returns to the lock screen. */
  onBack?: () => void;
}

export function SignInScreen({ hint, onBack }: SignInScreenProps): ReactNode {
  const { t } = useTranslation();
  const needsRecovery = isDeviceSecretLost(useServices());
  const { verifyCode, pendingSignIn, cancelSignIn } = useSignIn();

  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  if (pendingSignIn) return <PendingSignInScreen {...pendingSignIn} onCancel={cancelSignIn} />;
  return (
    <Screen background="surface" actions={<LanguageToggle />}>
      <View style={styles.brand}>
        <Image source={logo} style={styles.logo} />
        <AppText role="heading" variant="headline">
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('auth.tagline')}
        </AppText>
      </View>
      {needsRecovery && <Notice tone="warning" text={t('auth.recovery.notice')} />}
      <Notice tone="info" text={hint} />
      <CodeSignInForm verifyCode={verifyCode} />
      {onBack && <AppButton variant="text" label={t('auth.lock.backToPin')} onPress={onBack} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  logo: { width: 2 * sizes.touchTarget, height: 2 * sizes.touchTarget },
});
