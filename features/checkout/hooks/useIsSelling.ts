import { type NavigationProp, useNavigationState } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { type RouteName, type StackParams, useStackNavigation } from '@/shared/navigation/routes';
import { requireValue } from '@/shared/utils/errors';

const SALE_ROUTES: string[] = ['Payment', 'Receipt'] satisfies RouteName[];

/** Whether the user is on the Checkout tab, or on the payment or receipt that it opened. Call it inside that tab. */
export function useIsSelling(): boolean {
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Checkout');
  const stack = requireValue(
    useStackNavigation().getParent<NavigationProp<StackParams> | undefined>(),
    'the stack navigator'
  );
  const subscribe = useCallback((listener: () => void) => stack.addListener('state', listener), [stack]);
  const hasOnlySaleRoutes = useSyncExternalStore(subscribe, () => {
    const names = stack.getState().routes.map(route => route.name);
    return names.slice(names.lastIndexOf('Tabs') + 1).every(name => SALE_ROUTES.includes(name));
  });
  return isTabSelected && hasOnlySaleRoutes;
}
