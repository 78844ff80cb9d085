import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';

import type { ColumnMapping } from '../services/productImport';

type ImportField = Schemas['ImportField'];

const FIELDS: ImportField[] = [
  'name',
  'price',
  'name_ar',
  'name_en',
  'second_name',
  'variant',
  'sell_mode',
  'category',
  'barcode',
  'plu',
  'aliases',
  'is_quick_key',
  'reorder_level',
  'is_active',
  'product_id',
];

interface ImportColumnsProps {
  result: Schemas['ImportResult'];
  onChange: (mapping: ColumnMapping) => void;
}

export function ImportColumns({ result, onChange }: ImportColumnsProps): ReactNode {
  const { t } = useTranslation();
  const { headers, mapping } = result;
  const [editedField, setEditedField] = useState<ImportField>();

  function describeColumn(index: number | undefined): string {
    return index === undefined
      ? t('productImport.noColumn')
      : headers[index] || t('productImport.column', { number: index + 1 });
  }

  function selectColumn(field: ImportField, index: number | undefined): void {
    const { [field]: _previousIndex, ...otherFields } = mapping;
    setEditedField(undefined);
    onChange(index === undefined ? otherFields : { ...otherFields, [field]: index });
  }

  return (
    <Card isList>
      {FIELDS.map(field => (
        <ListRow
          key={field}
          title={t(`productImport.fields.${field}`)}
          description={describeColumn(mapping[field])}
          descriptionColor={result.missing_fields.includes(field) ? 'error' : undefined}
          onPress={() => setEditedField(field)}
        />
      ))}
      {editedField && (
        <Sheet onClose={() => setEditedField(undefined)}>
          <AppText role="heading" variant="title">
            {t(`productImport.fields.${editedField}`)}
          </AppText>
          {[undefined, ...headers.keys()].map(index => (
            <ListRow
              key={String(index)}
              title={describeColumn(index)}
              trailing={index === mapping[editedField] && <Icon name="check" color="primary" />}
              onPress={() => selectColumn(editedField, index)}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
