import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { useToast } from '@/shared/components/ToastProvider';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { StarterPricing } from '../components/StarterPricing';
import { StarterSelection } from '../components/StarterSelection';
import { useStarterPrices } from '../hooks/useStarterPrices';
import { addStarterProducts, type StarterItem } from '../services/starterCatalog';

export function StarterCatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const confirm = useConfirm();
  const showToast = useToast();
  const [selectedItems, setSelectedItems] = useState<StarterItem[]>([]);
  const [isPricing, setIsPricing] = useState(false);
  const prices = useStarterPrices(selectedItems);
  const closeScreen = useDiscardGuard(selectedItems.length > 0);
  const add = useAction(context => addStarterProducts(context, actor, prices.pricedItems), {
    onSuccess(count) {
      showToast(t('catalog.starter.added', { count }));
      closeScreen();
    },
  });

  function startPricing(): void {
    const firstUnpricedIndex = prices.rows.findIndex(row => row.text === '');
    prices.activateRow(Math.max(firstUnpricedIndex, 0));
    setIsPricing(true);
  }

  async function submitPrices(): Promise<void> {
    const count = selectedItems.length - prices.pricedItems.length;
    const question = {
      title: t('catalog.starter.unpriced', { count }),
      confirmLabel: t('catalog.starter.addPriced'),
      cancelLabel: t('catalog.starter.keepTyping'),
    };
    if (count === 0 || (await confirm(question))) add.run();
    else startPricing();
  }

  return isPricing ? (
    <StarterPricing prices={prices} onEditSelection={() => setIsPricing(false)} onSubmit={() => void submitPrices()} />
  ) : (
    <StarterSelection selectedItems={selectedItems} onChange={setSelectedItems} onContinue={startPricing} />
  );
}
