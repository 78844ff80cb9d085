import { carts } from '@/shared/database/schema/carts';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { type Cart, findActiveCart } from '../repositories/cartRepository';

/** Returns undefined while the cart is empty. */
export function useCart(): Cart | undefined {
  return useLiveQuery([carts], findActiveCart);
}
