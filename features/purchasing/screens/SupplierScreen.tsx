import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppText } from '@/shared/components/AppText';
import { Chip, ChipBar } from '@/shared/components/Chip';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { IconAction } from '@/shared/components/IconAction';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';
import { colors, spacing } from '@/shared/theme/tokens';
import { forceLeftToRight } from '@/shared/utils/text';

import { LastCostList } from '../components/LastCostList';
import { PurchaseList } from '../components/PurchaseList';
import { useSupplier } from '../hooks/useSuppliers';
import { checkSupplierDeletable, deleteSupplier } from '../services/suppliers';

const SECTIONS = ['purchases', 'lastCosts'] as const;

export function SupplierScreen({ route, navigation }: ScreenProps<'Supplier'>): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const confirm = useConfirm();
  const { supplierId } = route.params;
  const { name, phone, notes } = useSupplier(supplierId) ?? {};
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('purchases');
  const deletion = useAction(async context => {
    checkSupplierDeletable(context.database, supplierId);
    const question = { title: t('purchasing.suppliers.deleteTitle'), message: name, confirmLabel: t('common.delete') };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    deleteSupplier(context, actor, supplierId);
    navigation.goBack();
  });
  return (
    <Screen
      title={name}
      isScrollable={false}
      actions={
        <>
          <IconAction
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('SupplierForm', { supplierId })}
          />
          <IconAction icon="trash-can-outline" label={t('purchasing.suppliers.delete')} onPress={deletion.run} />
        </>
      }
    >
      {phone || notes ? (
        <View style={styles.details}>
          {phone ? <AppText selectable>{forceLeftToRight(phone)}</AppText> : null}
          {notes ? (
            <AppText color="textSecondary" numberOfLines={4}>
              {notes}
            </AppText>
          ) : null}
        </View>
      ) : null}
      <ChipBar>
        {SECTIONS.map(option => (
          <Chip
            key={option}
            label={t(`purchasing.suppliers.sections.${option}`)}
            isSelected={option === section}
            onPress={() => setSection(option)}
          />
        ))}
      </ChipBar>
      {section === 'purchases' ? <PurchaseList supplierId={supplierId} /> : <LastCostList supplierId={supplierId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    gap: spacing.xs,
    backgroundColor: colors.surface,
  },
});
