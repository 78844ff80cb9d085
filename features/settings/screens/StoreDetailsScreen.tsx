import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/features/auth/hooks/useDevice';
import { StoreFields } from '@/features/stores/components/StoreFields';
import { useStoreDetails } from '@/features/stores/hooks/useStoreDetails';
import { updateStoreDetails } from '@/features/stores/services/storeSettings';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';

import { OnlineFormScreen } from '../components/OnlineFormScreen';
import { useDevicesQuery } from '../hooks/useAdministrationQueries';
import { storeFormSchema } from '../services/settingsFields';

export function StoreDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const { legalNameAr, legalNameEn, vatNumber, crNumber } = useStoreDetails();
  const { data: devices = [] } = useDevicesQuery();
  const egsStatuses = [useDevice().egsStatus, ...devices.map(device => device.egs_status)];
  const form = useForm({
    resolver: zodResolver(storeFormSchema),
    defaultValues: {
      store: {
        legal_name_ar: legalNameAr,
        legal_name_en: legalNameEn,
        vat_number: vatNumber,
        cr_number: crNumber ?? '',
      },
    },
  });
  return (
    <OnlineFormScreen
      title={t('settings.menu.StoreDetails')}
      form={form}
      saveValues={(context, { store }) => updateStoreDetails(context, store)}
    >
      <AppText color="textSecondary">{t('settings.store.detailsIntro')}</AppText>
      <Card>
        <StoreFields isOnboarded={egsStatuses.includes('onboarded')} />
      </Card>
    </OnlineFormScreen>
  );
}
