import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { purchases } from '@/shared/database/schema/purchasing';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useStackNavigation } from '@/shared/navigation/routes';

import { listPurchases } from '../repositories/purchaseRepository';
import { PurchaseRow } from './PurchaseRow';

const PAGE_SIZE = 30;

/** The purchases on this device, of one supplier or of all. */
export function PurchaseList({ supplierId }: { supplierId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const rows = useLiveQuery([purchases], listPurchases, limit, supplierId);
  return (
    <FlashList
      data={rows}
      keyExtractor={purchase => purchase.id}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => rows.length === limit && setLimit(limit + PAGE_SIZE)}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState icon="basket-outline" title={t('purchasing.empty')} message={t('purchasing.emptyHint')} />
      }
      ListFooterComponent={
        <AppButton
          variant="text"
          label={t('purchasing.older.title')}
          onPress={() => navigation.navigate('OlderPurchases', { supplierId })}
        />
      }
      renderItem={({ item }) => (
        <PurchaseRow purchase={item} onPress={() => navigation.navigate('Purchase', { purchaseId: item.id })} />
      )}
    />
  );
}
