import { type ReactNode, useCallback, useState } from 'react';

import type { Actor } from '@/shared/database/outbox';

import { ApprovalContext, type RequestApproval } from '../hooks/useApproval';
import { useActor, useHasRole } from '../hooks/useMember';
import { ApprovalDialog } from './ApprovalDialog';

export function ApprovalProvider({ children }: { children: ReactNode }): ReactNode {
  const { actorId } = useActor();
  const isManager = useHasRole('manager');
  const [request, setRequest] = useState<{ reason: string; resolve: (actor: Actor | null) => void }>();
  const requestApproval = useCallback<RequestApproval>(
    reason => (isManager ? Promise.resolve({ actorId }) : new Promise(resolve => setRequest({ reason, resolve }))),
    [actorId, isManager]
  );

  function answerRequest(actor: Actor | null): void {
    request?.resolve(actor);
    setRequest(undefined);
  }

  return (
    <ApprovalContext value={requestApproval}>
      {children}
      {request && (
        <ApprovalDialog
          reason={request.reason}
          onApprove={approvedBy => answerRequest({ actorId, approvedBy })}
          onCancel={() => answerRequest(null)}
        />
      )}
    </ApprovalContext>
  );
}
