import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { FormChoice } from '@/shared/components/FormChoice';
import { FormSwitch } from '@/shared/components/FormSwitch';
import { FormTextField } from '@/shared/components/FormTextField';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { moneyField, nameField, shortTextField } from '@/shared/utils/fields';

import { createProduct, type NewProduct } from '../services/saveProduct';

const SELL_MODES = ['weight', 'unit'] as const;
const productSchema = z.object({
  nameAr: nameField,
  nameEn: shortTextField,
  sellMode: z.enum(SELL_MODES),
  price: moneyField,
  isQuickKey: z.boolean(),
});

const EMPTY_PRODUCT: z.input<typeof productSchema> = {
  nameAr: '',
  nameEn: '',
  sellMode: 'weight',
  price: '',
  isQuickKey: true,
};

export function ProductFormScreen(): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const form = useForm({
    resolver: zodResolver(productSchema),
    defaultValues: EMPTY_PRODUCT,
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const action = useAction((context, fields: NewProduct) => createProduct(context, actor, fields), {
    onSuccess: closeScreen,
  });
  return (
    <Screen
      title={t('catalog.newProduct')}
      footer={<AppButton label={t('common.save')} onPress={form.handleSubmit(action.run)} />}
    >
      <Card>
        <FormTextField form={form} name="nameAr" nextName="nameEn" label={t('catalog.nameAr')} />
        <FormTextField form={form} name="nameEn" nextName="price" label={t('catalog.nameEn')} isLeftToRight />
        <FormChoice
          form={form}
          name="sellMode"
          label={t('catalog.sellMode')}
          options={SELL_MODES.map(value => ({ value, label: t(`catalog.sellModes.${value}`) }))}
        />
        <FormTextField form={form} name="price" label={t('catalog.price')} keyboardType="decimal-pad" />
        <FormSwitch form={form} name="isQuickKey" label={t('catalog.quickKey')} hint={t('catalog.quickKeyHint')} />
      </Card>
    </Screen>
  );
}
