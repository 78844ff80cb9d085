import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components/FormTextField';

import type { StoreSetupInput } from '../services/sellerFields';

/** The fields under `store` of the surrounding FormProvider. The VAT number is read-only once a device is onboarded. */
export function StoreFields({ isOnboarded = false }: { isOnboarded?: boolean }): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<Pick<StoreSetupInput, 'store'>>();
  return (
    <>
      <FormTextField
        form={form}
        name="store.legal_name_ar"
        nextName="store.legal_name_en"
        label={t('stores.legalNameAr')}
        hint={t('stores.legalNameHint')}
      />
      <FormTextField
        form={form}
        name="store.legal_name_en"
        nextName={isOnboarded ? 'store.cr_number' : 'store.vat_number'}
        label={t('stores.legalNameEn')}
        isLeftToRight
      />
      <FormTextField
        form={form}
        name="store.vat_number"
        nextName="store.cr_number"
        label={t('stores.vatNumber')}
        hint={isOnboarded ? t('stores.serverErrors.vat_number_locked') : undefined}
        editable={!isOnboarded}
        keyboardType="number-pad"
      />
      <FormTextField
        form={form}
        name="store.cr_number"
        label={t('stores.crNumber')}
        hint={isOnboarded ? undefined : t('stores.crNumberHint')}
        keyboardType="number-pad"
      />
    </>
  );
}
