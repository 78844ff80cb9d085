import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LanguageToggle } from '@/shared/components/LanguageToggle';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { sizes, spacing } from '@/shared/theme/tokens';

import { CodeSignInForm } from '../components/CodeSignInForm';
import { signIn } from '../services/signIn';

const logo = require('@/assets/logo.png') as number;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const verifyCode = useAction(signIn, { hasInlineError: true });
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
      <CodeSignInForm verifyCode={verifyCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  logo: { width: 2 * sizes.touchTarget, height: 2 * sizes.touchTarget },
});
