import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProductSearch } from '@/features/catalog/hooks/useProductSearch';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useToast } from '@/shared/components/ToastProvider';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import type { Thousandths } from '@/shared/utils/quantity';

import { QuantityEntryList } from '../components/QuantityEntryList';
import { TransferLineSheet } from '../components/TransferLineSheet';
import { TransferReviewSheet } from '../components/TransferReviewSheet';
import { useDestinationBranches } from '../hooks/useDestinationBranches';
import type { StockEntry } from '../services/stockEntry';

export function TransferScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const destinations = useDestinationBranches();
  const [query, setQuery] = useState('');
  const [lines, setLines] = useState<StockEntry[]>([]);
  const [selectedProduct, setSelectedProduct] = useState<Product>();
  const [isReviewing, setIsReviewing] = useState(false);
  const products = useProductSearch(query);
  const closeScreen = useDiscardGuard(lines.length > 0);
  const quantities = new Map(lines.map(line => [line.productId, line.quantity]));

  function saveLine(productId: string, quantity: Thousandths): void {
    const otherLines = lines.filter(line => line.productId !== productId);
    setLines(quantity > 0 ? [...otherLines, { productId, quantity }] : otherLines);
    setSelectedProduct(undefined);
  }

  function finishTransfer(): void {
    setIsReviewing(false);
    showToast(t('inventory.transfer.sent'));
    closeScreen();
  }

  if (destinations.length === 0) {
    return (
      <Screen title={t('inventory.transfer.title')}>
        <EmptyState
          icon="store-outline"
          title={t('inventory.transfer.noBranches')}
          message={t('inventory.transfer.noBranchesHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('inventory.transfer.title')}
      isScrollable={false}
      footer={
        <AppButton
          label={t('inventory.transfer.review')}
          detail={t('common.itemCount', { count: lines.length })}
          disabled={lines.length === 0}
          onPress={() => setIsReviewing(true)}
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
        <TransferLineSheet
          product={selectedProduct}
          initialQuantity={quantities.get(selectedProduct.id)}
          onSubmit={quantity => saveLine(selectedProduct.id, quantity)}
          onClose={() => setSelectedProduct(undefined)}
        />
      )}
      {isReviewing && (
        <TransferReviewSheet
          lines={lines}
          destinations={destinations}
          onSent={finishTransfer}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Screen>
  );
}
