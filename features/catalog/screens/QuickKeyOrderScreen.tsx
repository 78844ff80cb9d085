import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { TileGrid } from '../components/TileGrid';
import { useQuickKeys } from '../hooks/useCatalog';
import type { Product } from '../repositories/productRepository';
import { moveItem, saveQuickKeyOrder } from '../services/ordering';

export function QuickKeyOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const savedKeys = useQuickKeys();
  const [draftKeys, setDraftKeys] = useState<Product[]>();
  const [selectedId, setSelectedId] = useState<string>();
  const quickKeys = draftKeys ?? savedKeys;
  const productIds = quickKeys.map(product => product.id);
  const selectedIndex = selectedId ? productIds.indexOf(selectedId) : -1;
  const closeScreen = useDiscardGuard(draftKeys !== undefined);
  const save = useAction(context => saveQuickKeyOrder(context, actor, productIds), { onSuccess: closeScreen });

  function handlePress(product: Product, index: number): void {
    if (selectedIndex < 0) return setSelectedId(product.id);
    if (index !== selectedIndex) setDraftKeys(moveItem(quickKeys, selectedIndex, index));
    setSelectedId(undefined);
  }

  return (
    <Screen
      title={t('catalog.order.title')}
      isScrollable={false}
      isFullWidth
      footer={<AppButton label={t('catalog.order.save')} disabled={!draftKeys} onPress={save.run} />}
    >
      {quickKeys.length > 0 && (
        <Notice
          isBanner
          tone="info"
          text={t(selectedIndex < 0 ? 'catalog.order.selectKey' : 'catalog.order.selectPosition')}
        />
      )}
      <TileGrid
        role="radio"
        items={quickKeys}
        getKey={product => product.id}
        isSelected={product => product.id === selectedId}
        onPress={handlePress}
        emptyState={
          <EmptyState
            icon="view-grid-outline"
            title={t('catalog.order.empty')}
            message={t('catalog.order.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
