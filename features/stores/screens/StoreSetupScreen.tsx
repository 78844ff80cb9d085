import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SignOutAction } from '@/features/auth/components/SignOutAction';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';

import { BranchFields, EMPTY_BRANCH } from '../components/BranchFields';
import { StoreFields } from '../components/StoreFields';
import { createStore } from '../services/account';
import { type StoreSetupInput, storeSetupSchema } from '../services/sellerFields';

const EMPTY_SETUP: StoreSetupInput = {
  owner_name: '',
  store: { legal_name_ar: '', legal_name_en: '', vat_number: '', cr_number: '' },
  branch: EMPTY_BRANCH,
};

export function StoreSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(storeSetupSchema), defaultValues: EMPTY_SETUP, mode: 'onTouched' });
  const action = useAction(createStore, { hasInlineError: true });
  const footer = (
    <>
      <Notice tone="error" text={action.errorText} />
      <AppButton
        label={t('stores.setup.submit')}
        isLoading={action.isPending}
        onPress={form.handleSubmit(action.run)}
      />
    </>
  );
  return (
    <Screen title={t('stores.setup.title')} actions={<SignOutAction />} footer={footer}>
      <AppText color="textSecondary">{t('stores.setup.intro')}</AppText>
      <FormProvider {...form}>
        <Card title={t('stores.setup.business')}>
          <FormTextField
            form={form}
            name="owner_name"
            nextName="store.legal_name_ar"
            label={t('stores.ownerName')}
            autoComplete="name"
          />
          <StoreFields />
        </Card>
        <Card title={t('stores.setup.firstBranch')}>
          <BranchFields />
        </Card>
      </FormProvider>
    </Screen>
  );
}
