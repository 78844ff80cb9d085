import type { ReactNode } from 'react';

import { Screen } from '@/shared/components/Screen';

import { CheckoutPrerequisites } from '../components/CheckoutPrerequisites';
import { SaleSurface } from '../components/SaleSurface';

export function CheckoutScreen(): ReactNode {
  // The header is part of the content, because on a tablet the cart panel runs beside it.
  return (
    <Screen header={false} isScrollable={false} isFullWidth>
      <CheckoutPrerequisites>
        <SaleSurface />
      </CheckoutPrerequisites>
    </Screen>
  );
}
