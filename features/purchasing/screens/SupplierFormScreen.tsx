import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import type { ScreenProps } from '@/shared/navigation/routes';

import { useSupplier } from '../hooks/useSuppliers';
import { saveSupplier, type SupplierFields, supplierSchema } from '../services/suppliers';

export function SupplierFormScreen({ route }: ScreenProps<'SupplierForm'>): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const { id, name = '', phone = '', notes = '' } = useSupplier(route.params?.supplierId) ?? {};
  const form = useForm({ resolver: zodResolver(supplierSchema), defaultValues: { name, phone, notes } });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const action = useAction((context, fields: SupplierFields) => saveSupplier(context, actor, fields, id), {
    onSuccess: closeScreen,
  });
  return (
    <Screen
      title={t(id ? 'purchasing.suppliers.edit' : 'purchasing.suppliers.new')}
      footer={<AppButton label={t('common.save')} onPress={form.handleSubmit(action.run)} />}
    >
      <Card>
        <FormTextField form={form} name="name" nextName="phone" label={t('purchasing.suppliers.name')} />
        <FormTextField
          form={form}
          name="phone"
          nextName="notes"
          label={t('purchasing.suppliers.phone')}
          keyboardType="phone-pad"
        />
        <FormTextField form={form} name="notes" label={t('purchasing.suppliers.notes')} multiline numberOfLines={3} />
      </Card>
    </Screen>
  );
}
