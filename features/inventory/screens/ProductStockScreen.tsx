import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProduct } from '@/features/catalog/hooks/useCatalog';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { QueryStatus } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';

import { ListHeader } from '../components/ListHeader';
import { MoveRow } from '../components/MoveRow';
import { NextPageButton } from '../components/NextPageButton';
import { ProductCountSheet } from '../components/ProductCountSheet';
import { ProductStockSummary } from '../components/ProductStockSummary';
import { useMoveHistory } from '../hooks/useStockHistory';

export function ProductStockScreen({ navigation, route }: ScreenProps<'ProductStock'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { productId } = route.params;
  const product = useProduct(productId);
  const { moves, isDeviceOnly, query } = useMoveHistory(productId);
  const [isCounting, setIsCounting] = useState(false);
  if (!product) return <Screen title={t('inventory.unknownProduct')}>{null}</Screen>;
  return (
    <Screen
      title={getPrimaryName(product, language)}
      isScrollable={false}
      footer={
        <View style={layout.row}>
          <AppButton
            variant="tonal"
            label={t('inventory.waste.title')}
            onPress={() => navigation.navigate('Waste', { productId })}
            style={layout.fill}
          />
          <AppButton
            variant="tonal"
            label={t('inventory.count.countProduct')}
            onPress={() => setIsCounting(true)}
            style={layout.fill}
          />
        </View>
      }
    >
      {isDeviceOnly && (
        <Notice
          isBanner
          tone="warning"
          icon="cloud-off-outline"
          text={t('inventory.history.deviceOnly')}
          onPress={query.refetch}
        />
      )}
      <FlashList
        data={moves}
        keyExtractor={move => move.key}
        renderItem={({ item }) => <MoveRow move={item} sellMode={product.sellMode} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <ListHeader heading={t('inventory.history.title')}>
            <ProductStockSummary product={product} />
          </ListHeader>
        }
        ListEmptyComponent={
          query.isPending ? (
            <QueryStatus query={query} />
          ) : (
            <EmptyState
              tone="neutral"
              icon="history"
              title={t('inventory.history.empty')}
              message={t('inventory.history.emptyHint')}
            />
          )
        }
        ListFooterComponent={isDeviceOnly ? null : <NextPageButton query={query} />}
      />
      {isCounting && <ProductCountSheet product={product} onClose={() => setIsCounting(false)} />}
    </Screen>
  );
}
