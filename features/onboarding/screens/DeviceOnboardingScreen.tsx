import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useIsOnboarded } from '@/features/invoicing/hooks/useIsOnboarded';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { FormTextField } from '@/shared/components/FormTextField';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';
import { sixDigitField } from '@/shared/utils/fields';

import { onboardDevice } from '../services/onboardDevice';

const otpSchema = z.object({ otp: sixDigitField });

export function DeviceOnboardingScreen({ navigation }: ScreenProps<'DeviceOnboarding'>): ReactNode {
  const { t } = useTranslation();
  const isOnboarded = useIsOnboarded();
  const form = useForm({ resolver: zodResolver(otpSchema), defaultValues: { otp: '' } });
  const action = useAction(onboardDevice, { hasInlineError: true });
  const showCheckout = () => navigation.popTo('Tabs', { screen: 'Checkout' });

  if (isOnboarded) {
    return (
      <Screen
        title={t('onboarding.title')}
        footer={<AppButton label={t('onboarding.goToCheckout')} onPress={showCheckout} />}
      >
        <EmptyState icon="check-decagram" title={t('onboarding.ready')} message={t('onboarding.readyMessage')} />
      </Screen>
    );
  }

  const footer = (
    <>
      <AppButton
        label={t('onboarding.submit')}
        isLoading={action.isPending}
        onPress={form.handleSubmit(({ otp }) => action.run(otp))}
      />
      <AppButton variant="text" label={t('onboarding.postpone')} onPress={showCheckout} />
    </>
  );
  return (
    <Screen title={t('onboarding.title')} footer={footer}>
      <Card title={t('onboarding.stepsTitle')}>
        <AppText color="textSecondary">{t('onboarding.steps')}</AppText>
        <FormTextField
          form={form}
          name="otp"
          label={t('onboarding.otp')}
          hint={t('onboarding.otpHint')}
          keyboardType="number-pad"
        />
      </Card>
      <Notice tone="error" text={action.errorText} />
    </Screen>
  );
}
