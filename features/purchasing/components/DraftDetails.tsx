import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { ListRow } from '@/shared/components/ListRow';
import { layout } from '@/shared/theme/layout';
import { shortTextField } from '@/shared/utils/fields';

import { useEditDraft } from '../hooks/usePurchase';
import { useSupplier } from '../hooks/useSuppliers';
import type { Purchase, VatMode } from '../repositories/purchaseRepository';
import { PurchaseTotals } from './PurchaseTotals';
import { SupplierSheet } from './SupplierSheet';
import { TextDialog } from './TextDialog';

const VAT_MODES: VatMode[] = ['none', 'inclusive', 'exclusive'];

export function DraftDetails({ draft }: { draft: Purchase }): ReactNode {
  const { t } = useTranslation();
  const supplier = useSupplier(draft.supplierId);
  const [editedField, setEditedField] = useState<'supplier' | 'invoiceNumber'>();
  const closeEditor = (): void => setEditedField(undefined);
  const edit = useEditDraft(draft.id, closeEditor);
  return (
    <>
      <Card isList>
        <ListRow
          icon="truck-outline"
          title={t('purchasing.supplier')}
          description={supplier?.name ?? t('purchasing.noSupplier')}
          onPress={() => setEditedField('supplier')}
        />
        <ListRow
          icon="file-document-outline"
          title={t('purchasing.invoiceNumber')}
          description={draft.invoiceNumber || t('purchasing.draft.noInvoiceNumber')}
          onPress={() => setEditedField('invoiceNumber')}
        />
      </Card>
      <Card title={t('purchasing.draft.vatQuestion')}>
        <View role="radiogroup" aria-label={t('purchasing.vat')} style={layout.wrappingRow}>
          {VAT_MODES.map(vatMode => (
            <Chip
              key={vatMode}
              label={t(`purchasing.vatModes.${vatMode}`)}
              isSelected={vatMode === draft.vatMode}
              onPress={() => edit.run({ details: { vatMode } })}
            />
          ))}
        </View>
        <PurchaseTotals purchase={draft} />
      </Card>
      {editedField === 'supplier' && (
        <SupplierSheet onSelect={supplierId => edit.run({ details: { supplierId } })} onClose={closeEditor} />
      )}
      {editedField === 'invoiceNumber' && (
        <TextDialog
          title={t('purchasing.draft.supplierInvoice')}
          label={t('purchasing.invoiceNumber')}
          field={shortTextField}
          initialText={draft.invoiceNumber}
          onSubmit={invoiceNumber => edit.run({ details: { invoiceNumber } })}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
