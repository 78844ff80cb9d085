import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { spacing } from '@/shared/theme/tokens';
import { nameField } from '@/shared/utils/fields';

import { useSuppliers } from '../hooks/useSuppliers';
import { saveSupplier } from '../services/suppliers';
import { TextDialog } from './TextDialog';

interface SupplierSheetProps {
  /** Receives null for a purchase without a supplier. */
  onSelect: (supplierId: string | null) => void;
  onClose: () => void;
}

export function SupplierSheet({ onSelect, onClose }: SupplierSheetProps): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const suppliers = useSuppliers();
  const [isAdding, setIsAdding] = useState(false);
  const addition = useAction((context, name: string) => saveSupplier(context, actor, { name, phone: '', notes: '' }), {
    onSuccess: supplier => onSelect(supplier.id),
  });

  if (isAdding)
    return (
      <TextDialog
        title={t('purchasing.suppliers.new')}
        label={t('purchasing.suppliers.name')}
        field={nameField}
        onSubmit={addition.run}
        onClose={() => setIsAdding(false)}
      />
    );
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title">
        {t('purchasing.suppliers.choose')}
      </AppText>
      <View style={styles.list}>
        {suppliers.map(supplier => (
          <ListRow key={supplier.id} icon="truck-outline" title={supplier.name} onPress={() => onSelect(supplier.id)} />
        ))}
      </View>
      <AppButton variant="tonal" icon="plus" label={t('purchasing.suppliers.new')} onPress={() => setIsAdding(true)} />
      <AppButton variant="text" label={t('purchasing.suppliers.skip')} onPress={() => onSelect(null)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
});
