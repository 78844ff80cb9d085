import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { useOpenShift } from '@/features/shifts/hooks/useOpenShift';
import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';

import { OpenShiftCard } from '../components/OpenShiftCard';
import { useHasRetiredDevices, useIssuerRefresh } from '../hooks/useOtherDevices';

export function CurrentShiftScreen({ navigation }: ScreenProps<'CurrentShift'>): ReactNode {
  const { t } = useTranslation();
  const shift = useOpenShift();
  const isManager = useHasRole('manager');
  const hasRetiredDevices = useHasRetiredDevices();
  useIssuerRefresh();
  const footer = shift ? (
    <AppButton label={t('shifts.close.title')} onPress={() => navigation.navigate('CloseShift')} />
  ) : (
    <AppButton label={t('shifts.open.title')} onPress={() => navigation.navigate('OpenShift')} />
  );
  return (
    <Screen title={t('shifts.current.title')} footer={footer}>
      {shift ? (
        <OpenShiftCard shift={shift} />
      ) : (
        <EmptyState icon="cash-register" title={t('shifts.current.none')} message={t('shifts.errors.notOpen')} />
      )}
      <Card isList>
        <ListRow icon="history" title={t('shifts.past.title')} onPress={() => navigation.navigate('PastShifts')} />
        {isManager && hasRetiredDevices && (
          <ListRow
            icon="cellphone-off"
            title={t('shifts.orphaned.title')}
            onPress={() => navigation.navigate('OrphanedShifts')}
          />
        )}
      </Card>
    </Screen>
  );
}
