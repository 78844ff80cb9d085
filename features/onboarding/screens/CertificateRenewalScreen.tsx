import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/shared/components/ToastProvider';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';

import { OtpFormScreen } from '../components/OtpFormScreen';
import { renewCertificate } from '../services/onboardDevice';

export function CertificateRenewalScreen({ navigation }: ScreenProps<'CertificateRenewal'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const action = useAction(renewCertificate, {
    hasInlineError: true,
    onSuccess() {
      showToast(t('onboarding.renewal.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <OtpFormScreen
      title={t('onboarding.renewal.title')}
      instructions={t('onboarding.renewal.steps')}
      submitLabel={t('onboarding.renewal.submit')}
      action={action}
    />
  );
}
