import { useEffect } from 'react';

import { useActor } from '@/features/auth/hooks/useMember';
import { useServices } from '@/shared/context/useServices';
import { purchases } from '@/shared/database/schema/purchasing';
import { type Action, useAction } from '@/shared/hooks/useAction';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useStackNavigation } from '@/shared/navigation/routes';

import { findPurchase, type Purchase } from '../repositories/purchaseRepository';
import { deleteDraftIfEmpty, type DraftEdit, editDraft } from '../services/drafts';

export function usePurchase(purchaseId: string): Purchase | undefined {
  return useLiveQuery([purchases], findPurchase, purchaseId);
}

export function useEditDraft(purchaseId: string, onSuccess?: () => void): Action<DraftEdit> {
  const actor = useActor();
  return useAction((context, edit: DraftEdit) => editDraft(context, actor, purchaseId, edit), { onSuccess });
}

/** Deletes the draft if the user leaves its screen without having entered anything. */
export function useEmptyDraftCleanup(purchaseId: string, isEnabled: boolean): void {
  const context = useServices();
  const navigation = useStackNavigation();
  const { actorId } = useActor();
  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('beforeRemove', () => deleteDraftIfEmpty(context, { actorId }, purchaseId));
  }, [context, navigation, actorId, purchaseId, isEnabled]);
}
