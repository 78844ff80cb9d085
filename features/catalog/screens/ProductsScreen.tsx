import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName, getSecondaryName } from '@/shared/locales/names';
import { useStackNavigation } from '@/shared/navigation/routes';
import { formatMoney } from '@/shared/utils/money';

import { ProductImage } from '../components/ProductImage';
import { useProducts } from '../hooks/useCatalog';

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const products = useProducts();
  const footer = (
    <AppButton icon="plus" label={t('catalog.addProduct')} onPress={() => navigation.navigate('ProductForm')} />
  );
  return (
    <Screen title={t('common.tabs.products')} isScrollable={false} footer={footer}>
      <FlashList
        data={products}
        keyExtractor={product => product.id}
        ListEmptyComponent={<EmptyState icon="tag-outline" title={t('catalog.empty')} />}
        renderItem={({ item }) => (
          <ListRow
            leading={<ProductImage product={item} />}
            title={getPrimaryName(item, language)}
            description={getSecondaryName(item, language)}
            value={formatMoney(item.price)}
          />
        )}
      />
    </Screen>
  );
}
