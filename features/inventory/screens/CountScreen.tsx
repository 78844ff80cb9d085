import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProducts } from '@/features/catalog/hooks/useCatalog';
import { useProductSearch } from '@/features/catalog/hooks/useProductSearch';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppButton } from '@/shared/components/AppButton';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { IconAction } from '@/shared/components/IconAction';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';

import { CountLineSheet } from '../components/CountLineSheet';
import { QuantityEntryList } from '../components/QuantityEntryList';
import { useCountDraft, useCountLines, useCountTitle } from '../hooks/useCountDraft';
import { discardCount } from '../services/counts';

export function CountScreen({ navigation }: ScreenProps<'Count'>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const categoryId = useCountDraft()?.categoryId;
  const title = useCountTitle(categoryId);
  const quantities = new Map(useCountLines().map(line => [line.productId, line.countedQuantity]));
  const [query, setQuery] = useState('');
  const [selectedProduct, setSelectedProduct] = useState<Product>();
  const discard = useAction(discardCount, { onSuccess: () => navigation.goBack() });

  const isInScope = (product: Product) =>
    !categoryId || product.categoryId === categoryId || quantities.has(product.id);
  const productCount = useProducts().filter(isInScope).length;
  const products = useProductSearch(query).filter(isInScope);
  const selectedIndex = products.findIndex(product => product.id === selectedProduct?.id);
  const nextProduct = products.find((product, index) => index > selectedIndex && !quantities.has(product.id));

  async function confirmDiscard(): Promise<void> {
    const options = {
      title: t('inventory.count.discardTitle'),
      message: t('inventory.count.discardMessage'),
      confirmLabel: t('inventory.count.discard'),
      isDestructive: true,
    };
    if (quantities.size === 0 || (await confirm(options))) discard.run();
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={
        <IconAction icon="delete-outline" label={t('inventory.count.discard')} onPress={() => void confirmDiscard()} />
      }
      footer={
        <AppButton
          label={t('inventory.count.review')}
          detail={t('inventory.count.progress', { counted: quantities.size, total: productCount })}
          disabled={quantities.size === 0}
          onPress={() => navigation.navigate('CountReview')}
        />
      }
    >
      <QuantityEntryList
        products={products}
        quantities={quantities}
        query={query}
        onChangeQuery={setQuery}
        onSelect={setSelectedProduct}
      />
      {selectedProduct && (
        <CountLineSheet
          product={selectedProduct}
          countedQuantity={quantities.get(selectedProduct.id)}
          onNext={nextProduct && (() => setSelectedProduct(nextProduct))}
          onClose={() => setSelectedProduct(undefined)}
        />
      )}
    </Screen>
  );
}
