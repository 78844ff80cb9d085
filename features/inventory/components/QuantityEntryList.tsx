import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoMatches } from '@/features/catalog/components/NoMatches';
import { ProductImage } from '@/features/catalog/components/ProductImage';
import { SearchHeader } from '@/features/catalog/components/SearchHeader';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import type { Thousandths } from '@/shared/utils/quantity';

import { useStockLevels } from '../hooks/useStockLevels';
import { NoStockItems } from './NoStockItems';
import { formatStock } from './stockFormatting';

interface QuantityEntryListProps {
  products: Product[];
  /** The entered quantities, by product id. */
  quantities: Map<string, Thousandths>;
  query: string;
  onChangeQuery: (query: string) => void;
  onSelect: (product: Product) => void;
}

/** A searchable list of products, each with its stock on hand and the quantity entered for it. */
export function QuantityEntryList({
  products,
  quantities,
  query,
  onChangeQuery,
  onSelect,
}: QuantityEntryListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const levels = useStockLevels();

  function renderProduct({ item: product }: { item: Product }) {
    const quantity = quantities.get(product.id);
    const stockText = formatStock(t, levels.get(product.id)?.quantity ?? 0, product.sellMode);
    const isEntered = quantity !== undefined;
    return (
      <ListRow
        leading={<ProductImage product={product} />}
        title={getPrimaryName(product, language)}
        description={t('inventory.onHandQuantity', { quantity: stockText })}
        value={isEntered ? formatStock(t, quantity, product.sellMode) : undefined}
        valueColor="onPrimaryContainer"
        trailing={
          isEntered ? (
            <Icon name="check-circle" color="primary" />
          ) : (
            <Icon name="plus-circle-outline" color="outlineStrong" />
          )
        }
        onPress={() => onSelect(product)}
      />
    );
  }

  return (
    <>
      <SearchHeader placeholder={t('catalog.search')} query={query} onChangeQuery={onChangeQuery} />
      <FlashList
        data={products}
        renderItem={renderProduct}
        keyExtractor={product => product.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={query ? <NoMatches /> : <NoStockItems filter="all" />}
      />
    </>
  );
}
