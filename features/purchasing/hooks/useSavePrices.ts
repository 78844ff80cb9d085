import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { changePrices, type PriceScope } from '@/features/catalog/services/changePrices';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { useToast } from '@/shared/components/ToastProvider';
import { type Action, useAction } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { formatMoney } from '@/shared/utils/money';

import { isOutlier, type PriceEdit } from '../services/priceList';

/** Saves price edits in `scope`, after a confirmation if any looks like a misplaced decimal point. */
export function useSavePrices(scope: PriceScope, onSaved: () => void): Action<PriceEdit[]> {
  const { t } = useTranslation();
  const language = useLanguage();
  const actor = useActor();
  const confirm = useConfirm();
  const showToast = useToast();

  function describeEdit({ product, newPrice }: PriceEdit): string {
    const prices = { oldPrice: formatMoney(product.price), newPrice: formatMoney(newPrice) };
    return t('purchasing.prices.outlier', { name: getPrimaryName(product, language), ...prices });
  }

  return useAction(async (context, edits: PriceEdit[]) => {
    const message = edits.filter(isOutlier).map(describeEdit).join('\n');
    const question = { title: t('purchasing.prices.outlierTitle'), message, confirmLabel: t('common.save') };
    if (message && !(await confirm(question))) return;
    changePrices(context, actor, edits, scope);
    onSaved();
    showToast(t('purchasing.prices.saved'));
  });
}
