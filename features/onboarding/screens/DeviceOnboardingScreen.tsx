import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { useSigningState } from '@/features/invoicing/hooks/useIsOnboarded';
import { useStoreDetails } from '@/features/stores/hooks/useStoreDetails';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';

import { OtpFormScreen } from '../components/OtpFormScreen';
import { onboardDevice } from '../services/onboardDevice';

export function DeviceOnboardingScreen({ navigation }: ScreenProps<'DeviceOnboarding'>): ReactNode {
  const { t } = useTranslation();
  const signingState = useSigningState();
  const { crNumber } = useStoreDetails();
  const isOwner = useHasRole('owner');
  const action = useAction(onboardDevice, { hasInlineError: true });
  const showCheckout = () => navigation.popTo('Tabs', { screen: 'Checkout' });
  const postponeButton = <AppButton variant="text" label={t('onboarding.postpone')} onPress={showCheckout} />;

  if (signingState === 'ready') {
    return (
      <Screen
        title={t('onboarding.title')}
        footer={<AppButton label={t('onboarding.goToCheckout')} onPress={showCheckout} />}
      >
        <EmptyState icon="check-decagram" title={t('onboarding.ready')} message={t('onboarding.readyMessage')} />
      </Screen>
    );
  }
  if (crNumber === null) {
    const footer = (
      <>
        {isOwner && (
          <AppButton label={t('onboarding.crNumber.add')} onPress={() => navigation.navigate('StoreDetails')} />
        )}
        {postponeButton}
      </>
    );
    return (
      <Screen title={t('onboarding.title')} footer={footer}>
        <EmptyState
          tone="warning"
          icon="card-account-details-outline"
          title={t('onboarding.crNumber.title')}
          message={t(isOwner ? 'onboarding.crNumber.message' : 'onboarding.serverErrors.cr_number_required')}
        />
      </Screen>
    );
  }
  return (
    <OtpFormScreen
      title={t('onboarding.title')}
      instructions={t('onboarding.steps')}
      warningText={signingState === 'keyLost' ? t('onboarding.keyLost') : undefined}
      submitLabel={t('onboarding.submit')}
      action={action}
      secondaryButton={postponeButton}
    />
  );
}
