import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { Notice } from '@/shared/components/Notice';
import { useStackNavigation } from '@/shared/navigation/routes';

import { useTaxAlert } from '../hooks/useTaxAlert';
import { ClockWarningBanner } from './ClockWarningBanner';

export function TaxBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isManager = useHasRole('manager');
  const alert = useTaxAlert();
  const text = alert && t(`onboarding.alerts.${alert}`);
  return (
    <>
      <ClockWarningBanner />
      <Notice
        isBanner
        tone={alert === 'overdue' || alert === 'certificateExpiring' ? 'warning' : 'error'}
        text={text && !isManager ? t('onboarding.tellManager', { alert: text }) : text}
        onPress={isManager ? () => navigation.navigate('TaxStatus') : undefined}
      />
    </>
  );
}
