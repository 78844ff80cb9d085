import { useTranslation } from 'react-i18next';

import { useApproval } from '@/features/auth/hooks/useApproval';
import { useActor } from '@/features/auth/hooks/useMember';
import type { Cart } from '@/features/sales/repositories/cartRepository';
import { applyApprovedEdit, DiscountApprovalError } from '@/features/sales/services/discountApproval';
import { useServices } from '@/shared/context/useServices';
import { describeError } from '@/shared/locales/describeError';

/**
 * Returns a function that applies a cart edit, and asks for a manager if the result exceeds the discount limit.
 * It resolves to false, with the cart unchanged, when the approval is cancelled.
 */
export function useApprovedEdit(): (edit: () => Cart) => Promise<boolean> {
  const { t } = useTranslation();
  const context = useServices();
  const actor = useActor();
  const requestApproval = useApproval();
  return async function applyEdit(edit) {
    try {
      applyApprovedEdit(context, actor, edit);
    } catch (error) {
      if (!(error instanceof DiscountApprovalError)) throw error;
      const approvedActor = await requestApproval(describeError(t, error));
      if (!approvedActor) return false;
      applyApprovedEdit(context, approvedActor, edit);
    }
    return true;
  };
}
