import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '@/features/auth/hooks/useMember';
import { useIsOnboarded } from '@/features/invoicing/hooks/useIsOnboarded';
import { useOpenShift } from '@/features/shifts/hooks/useOpenShift';
import { canUseShift } from '@/features/shifts/services/shiftAccess';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { products } from '@/shared/database/schema/catalog';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useStackNavigation } from '@/shared/navigation/routes';
import { hasRole } from '@/shared/session/roles';

import { hasActiveProduct } from '../repositories/catalogPresence';
import { CheckoutHeader } from './CheckoutHeader';

/** Renders `children` once the member can sell, and otherwise the next step towards that. */
export function CheckoutPrerequisites({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const member = useMember();
  const isOnboarded = useIsOnboarded();
  const hasProducts = useLiveQuery([products], hasActiveProduct);
  const shift = useOpenShift();
  const isManager = hasRole(member, 'manager');
  const managerHint = isManager ? undefined : t('checkout.askManager');

  if (!isOnboarded) {
    return (
      <BlockedState icon="shield-key-outline" title={t('onboarding.errors.notOnboarded')} message={managerHint}>
        {isManager && (
          <AppButton label={t('onboarding.title')} onPress={() => navigation.navigate('DeviceOnboarding')} />
        )}
      </BlockedState>
    );
  }
  if (!hasProducts) {
    return (
      <BlockedState icon="tag-plus-outline" title={t('checkout.noProducts')} message={managerHint}>
        {isManager && (
          <AppButton
            label={t('checkout.addFirstProduct')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Products' })}
          />
        )}
      </BlockedState>
    );
  }
  if (!shift) {
    return (
      <BlockedState icon="cash-register" title={t('shifts.errors.notOpen')}>
        <AppButton label={t('shifts.open.title')} onPress={() => navigation.navigate('OpenShift')} />
      </BlockedState>
    );
  }
  if (!canUseShift(member, shift))
    return <BlockedState tone="warning" icon="account-lock-outline" title={t('shifts.errors.otherCashier')} />;
  return children;
}

function BlockedState(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <>
      <CheckoutHeader />
      <EmptyState {...props} />
    </>
  );
}
