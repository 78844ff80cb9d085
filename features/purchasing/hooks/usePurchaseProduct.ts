import { useTranslation } from 'react-i18next';

import { useProduct } from '@/features/catalog/hooks/useCatalog';
import type { Product } from '@/features/catalog/repositories/productRepository';

export type PurchaseProduct = Pick<Product, 'nameAr' | 'nameEn' | 'sellMode' | 'price'>;

/** The product of a purchase line, or a placeholder: a pull page can carry a purchase before its product. */
export function usePurchaseProduct(productId: string): PurchaseProduct {
  const { t } = useTranslation();
  return useProduct(productId) ?? { nameAr: t('purchasing.unknownProduct'), nameEn: '', sellMode: 'weight', price: 0 };
}
