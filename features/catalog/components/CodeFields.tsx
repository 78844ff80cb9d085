import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { CameraScan } from '@/shared/components/CameraScan';
import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';
import { useServices } from '@/shared/context/useServices';
import { describeError } from '@/shared/locales/describeError';

import type { ProductForm } from '../hooks/useProductForm';
import type { DuplicateCodeError } from '../services/duplicateCodes';
import type { CodeField } from '../services/productLookup';

interface CodeFieldsProps {
  form: ProductForm;
  duplicateError: DuplicateCodeError | undefined;
  onChange: () => void;
}

export function CodeFields({ form, duplicateError, onChange }: CodeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  const [isScanning, setIsScanning] = useState(false);

  function getFieldProps(name: CodeField) {
    const errorProps = duplicateError?.field === name && { errorText: describeError(t, duplicateError) };
    return { form, name, label: t(`catalog.${name}`), onChange, ...errorProps };
  }

  function startScan(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function handleScan(code: string): void {
    setIsScanning(false);
    haptics.playFeedback('success');
    form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    onChange();
  }

  return (
    <Card title={t('catalog.sections.codes')}>
      <FormTextField {...getFieldProps('barcode')} isLeftToRight autoCapitalize="none" autoCorrect={false} />
      {isScanning ? (
        <CameraScan onScan={handleScan} onClose={() => setIsScanning(false)} />
      ) : (
        <AppButton variant="tonal" icon="barcode-scan" label={t('catalog.scanBarcode')} onPress={startScan} />
      )}
      <FormTextField {...getFieldProps('plu')} hint={t('catalog.pluHint')} keyboardType="number-pad" />
    </Card>
  );
}
