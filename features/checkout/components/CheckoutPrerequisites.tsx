import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '@/features/auth/hooks/useMember';
import { useProducts } from '@/features/catalog/hooks/useCatalog';
import { useIsOnboarded } from '@/features/invoicing/hooks/useIsOnboarded';
import { useOpenShift } from '@/features/shifts/hooks/useOpenShift';
import { canUseShift } from '@/features/shifts/services/shiftAccess';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { useStackNavigation } from '@/shared/navigation/routes';
import { hasRole } from '@/shared/session/roles';

/** Renders `children` once the member can sell, and otherwise the next step towards that. */
export function CheckoutPrerequisites({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const member = useMember();
  const isOnboarded = useIsOnboarded();
  const hasProducts = useProducts().length > 0;
  const shift = useOpenShift();
  const isManager = hasRole(member, 'manager');
  const managerHint = isManager ? undefined : t('checkout.askManager');

  if (!isOnboarded) {
    return (
      <EmptyState icon="shield-key-outline" title={t('onboarding.errors.notOnboarded')} message={managerHint}>
        {isManager && (
          <AppButton label={t('onboarding.title')} onPress={() => navigation.navigate('DeviceOnboarding')} />
        )}
      </EmptyState>
    );
  }
  if (!hasProducts) {
    return (
      <EmptyState icon="tag-plus-outline" title={t('catalog.empty')} message={managerHint}>
        {isManager && (
          <AppButton
            label={t('checkout.addFirstProduct')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Products' })}
          />
        )}
      </EmptyState>
    );
  }
  if (!shift) {
    return (
      <EmptyState icon="cash-register" title={t('shifts.errors.notOpen')}>
        <AppButton label={t('shifts.open.title')} onPress={() => navigation.navigate('OpenShift')} />
      </EmptyState>
    );
  }
  if (!canUseShift(member, shift))
    return <EmptyState tone="warning" icon="account-lock-outline" title={t('shifts.errors.otherCashier')} />;
  return children;
}
