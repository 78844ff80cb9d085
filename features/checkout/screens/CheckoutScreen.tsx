import type { ReactNode } from 'react';
import { useCallback, useState } from 'react';

import { useDevice } from '@/features/auth/hooks/useDevice';
import type { Product } from '@/features/catalog/repositories/productRepository';
import { useCart } from '@/features/sales/hooks/useCart';
import { addToCart } from '@/features/sales/services/cartEditing';
import { useBranch } from '@/features/stores/hooks/useStoreDetails';
import { Screen } from '@/shared/components/Screen';
import { SyncBanner } from '@/shared/components/SyncBanner';
import { useAction } from '@/shared/hooks/useAction';
import { QUANTITY_SCALE, type Thousandths } from '@/shared/utils/quantity';

import { CartBar } from '../components/CartBar';
import { CheckoutPrerequisites } from '../components/CheckoutPrerequisites';
import { ProductGrid } from '../components/ProductGrid';
import { QuantitySheet } from '../components/QuantitySheet';

export function CheckoutScreen(): ReactNode {
  const branch = useBranch();
  const device = useDevice();
  const cart = useCart();
  const [weighedProduct, setWeighedProduct] = useState<Product>();
  const { run: addItem } = useAction(
    (context, item: { product: Product; quantity: Thousandths }) => addToCart(context, item.product, item.quantity),
    { onSuccess: () => setWeighedProduct(undefined) }
  );
  const selectProduct = useCallback(
    (product: Product) =>
      product.sellMode === 'weight' ? setWeighedProduct(product) : addItem({ product, quantity: QUANTITY_SCALE }),
    [addItem]
  );
  return (
    <Screen title={`${branch.name} · ${device.label}`} isScrollable={false} footer={cart && <CartBar cart={cart} />}>
      <SyncBanner />
      <CheckoutPrerequisites>
        <ProductGrid onSelect={selectProduct} />
      </CheckoutPrerequisites>
      {weighedProduct && (
        <QuantitySheet
          product={weighedProduct}
          onSubmit={quantity => addItem({ product: weighedProduct, quantity })}
          onClose={() => setWeighedProduct(undefined)}
        />
      )}
    </Screen>
  );
}
