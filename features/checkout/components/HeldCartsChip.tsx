import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeldCartCount } from '@/features/sales/hooks/useCart';
import { type Repricing, resumeCart } from '@/features/sales/services/cartHolding';
import { Chip } from '@/shared/components/Chip';
import { useAction } from '@/shared/hooks/useAction';

import { HeldCartsSheet } from './HeldCartsSheet';
import { RepricingDialog } from './RepricingDialog';

export function HeldCartsChip(): ReactNode {
  const { t } = useTranslation();
  const cartCount = useHeldCartCount();
  const [isOpen, setIsOpen] = useState(false);
  const [repricing, setRepricing] = useState<Repricing>();
  const resume = useAction(resumeCart, {
    onSuccess(result) {
      setIsOpen(false);
      if (result.changes.length > 0) setRepricing(result);
    },
  });
  if (isOpen && cartCount === 0) setIsOpen(false);

  return (
    <>
      {cartCount > 0 && (
        <Chip
          icon="pause-circle-outline"
          label={String(cartCount)}
          accessibilityLabel={t('checkout.held.open', { cartCount })}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <HeldCartsSheet onResume={resume.run} onClose={() => setIsOpen(false)} />}
      {repricing && <RepricingDialog repricing={repricing} onClose={() => setRepricing(undefined)} />}
    </>
  );
}
