import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';

import { useSupplierNames } from '../hooks/useCatalog';
import type { ProductForm } from '../hooks/useProductForm';
import { FormSelect } from './FormSelect';

export function StockFields({ form }: { form: ProductForm }): ReactNode {
  const { t } = useTranslation();
  const suppliers = useSupplierNames();
  const sellMode = useWatch({ control: form.control, name: 'sellMode' });
  return (
    <Card title={t('catalog.sections.stock')}>
      <FormTextField
        form={form}
        name="reorderLevel"
        label={t('catalog.reorderLevel')}
        hint={t(`catalog.reorderLevelHints.${sellMode}`)}
        keyboardType={sellMode === 'weight' ? 'decimal-pad' : 'number-pad'}
      />
      <FormSelect
        form={form}
        name="supplierId"
        label={t('catalog.supplier')}
        hint={suppliers.length === 0 ? t('catalog.noSuppliers') : undefined}
        options={suppliers}
      />
    </Card>
  );
}
