import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SignOutAction } from '@/features/auth/components/SignOutAction';
import type { Schemas } from '@/shared/api/types';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { FormChoice } from '@/shared/components/FormChoice';
import { FormTextField } from '@/shared/components/FormTextField';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { hasRole } from '@/shared/session/roles';
import { nameField } from '@/shared/utils/fields';

import { useSuggestedDeviceLabel } from '../hooks/useSuggestedDeviceLabel';
import { registerDevice } from '../services/registerDevice';

const registrationSchema = z.object({ branch_id: z.string(), label: nameField });

export function DevicePickScreen({ membership }: { membership: Schemas['Membership'] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { member, store, branches } = membership;
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    values: { branch_id: branches[0]?.id ?? '', label: useSuggestedDeviceLabel() },
    resetOptions: { keepDirtyValues: true },
  });
  const action = useAction(registerDevice, { hasInlineError: true });

  if (!hasRole(member, 'manager') || branches.length === 0) {
    const message = t(branches.length === 0 ? 'stores.device.noBranch' : 'stores.device.needsManager');
    return (
      <Screen title={t('stores.device.title')} actions={<SignOutAction />}>
        <EmptyState tone="warning" icon="cellphone-lock" title={t('stores.device.notRegistered')} message={message} />
      </Screen>
    );
  }

  const footer = (
    <AppButton label={t('stores.device.submit')} isLoading={action.isPending} onPress={form.handleSubmit(action.run)} />
  );
  return (
    <Screen title={t('stores.device.title')} actions={<SignOutAction />} footer={footer}>
      <Card title={store[`legal_name_${language}`]}>
        <AppText color="textSecondary">{t('stores.device.intro')}</AppText>
        <FormChoice
          form={form}
          name="branch_id"
          label={t('stores.device.branch')}
          options={branches.map(branch => ({ value: branch.id, label: branch.name }))}
        />
        <FormTextField form={form} name="label" label={t('stores.device.label')} hint={t('stores.device.labelHint')} />
      </Card>
      <Notice tone="error" text={action.errorText} />
    </Screen>
  );
}
