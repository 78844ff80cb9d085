import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { FormChoice } from '@/shared/components/FormChoice';
import { FormSwitch } from '@/shared/components/FormSwitch';
import { FormTextField } from '@/shared/components/FormTextField';
import { IconAction } from '@/shared/components/IconAction';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ArchiveAction } from '../components/ArchiveAction';
import { CategoryField } from '../components/CategoryField';
import { CodeFields } from '../components/CodeFields';
import { ImageField } from '../components/ImageField';
import { StockFields } from '../components/StockFields';
import { useProduct } from '../hooks/useCatalog';
import { usePhotoUpload } from '../hooks/usePhotoUpload';
import { useProductForm } from '../hooks/useProductForm';
import { SELL_MODES } from '../services/productForm';

export function ProductFormScreen({ navigation, route }: ScreenProps<'ProductForm'>): ReactNode {
  const { t } = useTranslation();
  const product = useProduct(route.params?.productId);
  const { form, priceScope, duplicateError, clearDuplicateError, submitForm, closeScreen } = useProductForm(product);
  const upload = usePhotoUpload(imageKey => form.setValue('imageKey', imageKey, { shouldDirty: true }));
  const historyAction = product && (
    <IconAction
      icon="history"
      label={t('catalog.history.title')}
      onPress={() => navigation.navigate('PriceHistory', { productId: product.id })}
    />
  );
  return (
    <Screen
      title={t(product ? 'catalog.editProduct' : 'catalog.newProduct')}
      actions={historyAction}
      footer={<AppButton label={t('common.save')} disabled={upload.isPending} onPress={submitForm} />}
    >
      {product?.isArchived && <Notice tone="warning" text={t('catalog.archive.notice')} />}
      <Card>
        <FormTextField form={form} name="nameAr" nextName="nameEn" label={t('catalog.nameAr')} />
        <FormTextField form={form} name="nameEn" nextName="price" label={t('catalog.nameEn')} isLeftToRight />
        <FormChoice
          form={form}
          name="sellMode"
          label={t('catalog.sellMode')}
          options={SELL_MODES.map(value => ({ value, label: t(`catalog.sellModes.${value}`) }))}
        />
        {product && form.formState.dirtyFields.sellMode && (
          <Notice tone="warning" text={t('catalog.sellModeWarning')} />
        )}
        <FormTextField
          form={form}
          name="price"
          label={t('catalog.price')}
          hint={priceScope === 'store' ? undefined : t(`catalog.scopeHints.${priceScope}`)}
          keyboardType="decimal-pad"
        />
      </Card>
      <Card title={t('catalog.sections.checkout')}>
        <ImageField form={form} upload={upload} />
        <CategoryField form={form} />
        <FormSwitch form={form} name="isQuickKey" label={t('catalog.quickKey')} hint={t('catalog.quickKeyHint')} />
        <FormTextField
          form={form}
          name="aliases"
          nextName="barcode"
          label={t('catalog.aliases')}
          hint={t('catalog.aliasesHint')}
        />
      </Card>
      <CodeFields form={form} duplicateError={duplicateError} onChange={clearDuplicateError} />
      <StockFields form={form} />
      {product && <ArchiveAction product={product} onArchived={closeScreen} />}
    </Screen>
  );
}
