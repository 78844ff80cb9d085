import { createContext, use } from 'react';

import type { Actor } from '@/shared/database/outbox';
import { requireValue } from '@/shared/utils/errors';

/** `reason` tells the approver, in their language, what they approve. Resolves to null when cancelled. */
export type RequestApproval = (reason: string) => Promise<Actor | null>;

export const ApprovalContext = createContext<RequestApproval | null>(null);

/** A manager's request resolves at once. Anyone else's opens the approval dialog, and its actor has `approvedBy`. */
export function useApproval(): RequestApproval {
  return requireValue(use(ApprovalContext), 'ApprovalProvider');
}
