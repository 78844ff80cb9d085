import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';
import { forceLeftToRight } from '@/shared/utils/text';

import { OfflineNotice } from '../components/OfflineNotice';
import { useSuppliers } from '../hooks/useSuppliers';

export function SuppliersScreen({ navigation }: ScreenProps<'Suppliers'>): ReactNode {
  const { t } = useTranslation();
  const suppliers = useSuppliers();
  return (
    <Screen
      title={t('purchasing.suppliers.title')}
      isScrollable={false}
      footer={
        <AppButton
          icon="plus"
          label={t('purchasing.suppliers.new')}
          onPress={() => navigation.navigate('SupplierForm')}
        />
      }
    >
      <OfflineNotice isBanner />
      <FlashList
        data={suppliers}
        keyExtractor={supplier => supplier.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="truck-outline"
            title={t('purchasing.suppliers.empty')}
            message={t('purchasing.suppliers.emptyHint')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            icon="truck-outline"
            title={item.name}
            description={item.phone && forceLeftToRight(item.phone)}
            onPress={() => navigation.navigate('Supplier', { supplierId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
