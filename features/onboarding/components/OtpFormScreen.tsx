import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useServices } from '@/shared/context/useServices';
import type { Action } from '@/shared/hooks/useAction';
import { sixDigitField } from '@/shared/utils/fields';

import { findInterruptedAttempt } from '../services/onboardDevice';

const otpSchema = z.object({ otp: sixDigitField });

interface OtpFormScreenProps {
  title: string;
  instructions: string;
  warningText?: string;
  submitLabel: string;
  action: Action<string>;
  secondaryButton?: ReactNode;
}

/** Asks for the portal OTP of an onboarding or a renewal. */
export function OtpFormScreen({
  title,
  instructions,
  warningText,
  submitLabel,
  action,
  secondaryButton,
}: OtpFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const context = useServices();
  const [interruptedOtp] = useState(() => findInterruptedAttempt(context)?.otp);
  const form = useForm({ resolver: zodResolver(otpSchema), defaultValues: { otp: interruptedOtp ?? '' } });
  const submitOtp = form.handleSubmit(({ otp }) => action.run(otp));
  const footer = (
    <>
      <AppButton label={submitLabel} isLoading={action.isPending} onPress={submitOtp} />
      {secondaryButton}
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Notice tone={action.errorText ? 'error' : 'warning'} text={action.errorText ?? warningText} />
      {interruptedOtp && !form.formState.isSubmitted ? <Notice tone="info" text={t('onboarding.interrupted')} /> : null}
      <Card title={t('onboarding.stepsTitle')}>
        <AppText color="textSecondary">{instructions}</AppText>
        <FormTextField
          form={form}
          name="otp"
          label={t('onboarding.otp')}
          hint={t('onboarding.otpHint')}
          keyboardType="number-pad"
          onSubmitEditing={() => submitOtp()}
        />
      </Card>
    </Screen>
  );
}
