import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { findProduct } from '@/features/catalog/repositories/productRepository';
import { useToast } from '@/shared/components/ToastProvider';
import { useServices } from '@/shared/context/useServices';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';

import { getStockLevel } from '../repositories/stockRepository';
import { buildStockItem } from '../services/stockItems';

/**
 * Shows a toast for each `lowStock` event. An alert waits until the calling screen has the focus,
 * so that it does not cover the change due on a receipt.
 */
export function useLowStockAlerts(): void {
  const { database, events } = useServices();
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(() => {
    const queuedProductIds = new Set<string>();

    function showQueuedAlerts(): void {
      if (!navigation.isFocused()) return;
      const [product, ...otherProducts] = [...queuedProductIds]
        .flatMap(productId => findProduct(database, productId) ?? [])
        .filter(candidate => buildStockItem(candidate, getStockLevel(database, candidate.id)).warning);
      queuedProductIds.clear();
      if (otherProducts.length > 0) showToast(t('inventory.alert.products', { total: otherProducts.length + 1 }));
      else if (product) showToast(t('inventory.alert.product', { name: getPrimaryName(product, language) }));
    }

    function queueAlerts(productIds: string[]): void {
      productIds.forEach(productId => queuedProductIds.add(productId));
      // The event is emitted inside a transaction, which can still roll back.
      queueMicrotask(showQueuedAlerts);
    }

    events.on('lowStock', queueAlerts);
    const removeFocusListener = navigation.addListener('focus', showQueuedAlerts);
    return () => {
      events.off('lowStock', queueAlerts);
      removeFocusListener();
    };
  }, [database, events, language, navigation, showToast, t]);
}
