import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components/FormTextField';

import type { StoreSetupInput } from '../services/sellerFields';

/** The fields under `store` of the surrounding FormProvider. */
export function StoreFields(): ReactNode {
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
        nextName="store.vat_number"
        label={t('stores.legalNameEn')}
        isLeftToRight
      />
      <FormTextField
        form={form}
        name="store.vat_number"
        nextName="store.cr_number"
        label={t('stores.vatNumber')}
        keyboardType="number-pad"
      />
      <FormTextField
        form={form}
        name="store.cr_number"
        label={t('stores.crNumber')}
        hint={t('stores.crNumberHint')}
        keyboardType="number-pad"
      />
    </>
  );
}
