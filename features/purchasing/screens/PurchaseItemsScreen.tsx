import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductPicker } from '@/features/catalog/components/ProductPicker';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';
import { formatMoney } from '@/shared/utils/money';

import { LineSheet } from '../components/LineSheet';
import { describeOrder } from '../components/lineTexts';
import { useEditDraft, usePurchase } from '../hooks/usePurchase';
import { computePurchaseAmounts } from '../services/purchaseAmounts';
import { isLineComplete } from '../services/receiving';

/** Adds lines to a draft. The product list stays open between lines. */
export function PurchaseItemsScreen({ route, navigation }: ScreenProps<'PurchaseItems'>): ReactNode {
  const { t } = useTranslation();
  const draft = usePurchase(route.params.purchaseId);
  const edit = useEditDraft(route.params.purchaseId);
  const [productId, setProductId] = useState<string>();

  function describeAddedLines(product: Product): string | undefined {
    const lines = draft?.lines.filter(line => line.productId === product.id);
    return lines?.map(line => describeOrder(t, line, product.sellMode)).join('\n');
  }

  if (draft?.status !== 'draft')
    return (
      <Screen title={t('purchasing.draft.addItems')}>
        <EmptyState tone="warning" icon="alert-outline" title={t('purchasing.errors.notDraft')} />
      </Screen>
    );
  return (
    <Screen
      title={t('purchasing.draft.addItems')}
      isScrollable={false}
      footer={
        <AppButton
          label={t('purchasing.draft.review')}
          detail={t('common.amount', { amount: formatMoney(computePurchaseAmounts(draft).total) })}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <ProductPicker onSelect={product => setProductId(product.id)} formatValue={describeAddedLines} />
      {productId !== undefined && (
        <LineSheet
          productId={productId}
          vatMode={draft.vatMode}
          line={draft.lines.find(line => line.productId === productId && !isLineComplete(line))}
          onSave={line => edit.run({ savedLines: [line] })}
          onClose={() => setProductId(undefined)}
        />
      )}
    </Screen>
  );
}
