import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components/FormTextField';

import type { StoreSetupInput } from '../services/sellerFields';

export const EMPTY_BRANCH: StoreSetupInput['branch'] = {
  name: '',
  street: '',
  building_number: '',
  district: '',
  city: '',
  postal_code: '',
};

/** The fields under `branch` of the surrounding FormProvider. */
export function BranchFields({ hasNameField = true }: { hasNameField?: boolean }): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<Pick<StoreSetupInput, 'branch'>>();
  return (
    <>
      {hasNameField && (
        <FormTextField
          form={form}
          name="branch.name"
          nextName="branch.building_number"
          label={t('stores.branchName')}
        />
      )}
      <FormTextField
        form={form}
        name="branch.building_number"
        nextName="branch.street"
        label={t('stores.buildingNumber')}
        hint={t('stores.addressHint')}
        keyboardType="number-pad"
      />
      <FormTextField form={form} name="branch.street" nextName="branch.district" label={t('stores.street')} />
      <FormTextField form={form} name="branch.district" nextName="branch.city" label={t('stores.district')} />
      <FormTextField form={form} name="branch.city" nextName="branch.postal_code" label={t('stores.city')} />
      <FormTextField form={form} name="branch.postal_code" label={t('stores.postalCode')} keyboardType="number-pad" />
    </>
  );
}
