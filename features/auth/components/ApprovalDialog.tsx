import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppDialog } from '@/shared/components/AppDialog';
import { AppText } from '@/shared/components/AppText';
import { Notice } from '@/shared/components/Notice';
import { useAction } from '@/shared/hooks/useAction';
import { hasRole } from '@/shared/session/roles';
import { layout } from '@/shared/theme/layout';

import { useEnrolledMembers } from '../hooks/useEnrolledMembers';
import { enrollApprover, type EnrolledMember } from '../services/enrollment';
import { CodeSignInForm } from './CodeSignInForm';
import { MemberChoice } from './MemberChoice';
import { NewPinPad } from './NewPinPad';
import { PinCheck } from './PinCheck';

interface ApprovalDialogProps {
  reason: string;
  onApprove: (memberId: string) => void;
  onCancel: () => void;
}

export function ApprovalDialog({ reason, onApprove, onCancel }: ApprovalDialogProps): ReactNode {
  const { t } = useTranslation();
  const managers = useEnrolledMembers().filter(member => hasRole(member, 'manager'));
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const [usesCode, setUsesCode] = useState(managers.length === 0);
  const manager = usesCode ? undefined : (managers.find(({ userId }) => userId === selectedUserId) ?? managers[0]);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <AppDialog title={t('auth.approval.title')} onClose={onCancel}>
      <View style={layout.stack}>
        <Notice tone="warning" icon="shield-lock-outline" text={reason} />
        {managers.length === 0 && <AppText color="textSecondary">{t('auth.approval.noManager')}</AppText>}
        {manager ? (
          <>
            <MemberChoice
              label={t('auth.approval.approver')}
              members={managers}
              selectedUserId={manager.userId}
              onSelect={setSelectedUserId}
            />
            <PinCheck key={manager.userId} userId={manager.userId} onVerified={() => onApprove(manager.id)} />
          </>
        ) : (
          <ApprovalByCode onApprove={onApprove} />
        )}
        <View style={[layout.wrappingRow, layout.centered]}>
          {manager && <AppButton variant="text" label={t('auth.approval.useCode')} onPress={() => setUsesCode(true)} />}
          <AppButton variant="text" label={t('common.cancel')} onPress={onCancel} />
        </View>
      </View>
    </AppDialog>
  );
}

/** The manager also chooses a PIN, so that their next approval needs no connection. */
function ApprovalByCode({ onApprove }: Pick<ApprovalDialogProps, 'onApprove'>): ReactNode {
  const [manager, setManager] = useState<EnrolledMember>();
  const verifyCode = useAction(enrollApprover, { onSuccess: member => setManager(member), hasInlineError: true });
  if (!manager) return <CodeSignInForm verifyCode={verifyCode} />;
  return <NewPinPad userId={manager.userId} onSaved={() => onApprove(manager.id)} />;
}
