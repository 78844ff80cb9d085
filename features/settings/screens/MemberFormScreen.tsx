import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/features/auth/hooks/useDevice';
import { useMember } from '@/features/auth/hooks/useMember';
import { inviteMember, setMemberActivation, updateMember } from '@/features/stores/services/members';
import type { Schemas } from '@/shared/api/types';
import { Card } from '@/shared/components/Card';
import { FormChoice } from '@/shared/components/FormChoice';
import { FormTextField } from '@/shared/components/FormTextField';
import { Notice } from '@/shared/components/Notice';
import type { ScreenProps } from '@/shared/navigation/routes';
import { ROLES_BY_RANK } from '@/shared/session/roles';

import { BranchChecklist } from '../components/BranchChecklist';
import { OnlineFormScreen, type StatusChange } from '../components/OnlineFormScreen';
import { memberFormSchema } from '../services/settingsFields';

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>): ReactNode {
  const { t } = useTranslation();
  const { member } = route.params;
  const isSelf = useMember().id === member?.id;
  const { branchId } = useDevice();
  const form = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues: member ?? { name: '', contact: '', role: 'cashier' as const, branch_ids: [branchId] },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <OnlineFormScreen
      title={member?.name ?? t('settings.staff.new')}
      form={form}
      submitLabel={member ? undefined : t('settings.staff.invite')}
      saveValues={(context, { contact, ...details }) =>
        member ? updateMember(context, member.id, details) : inviteMember(context, { contact, ...details })
      }
      statusChange={member && buildStatusChange(t, member)}
    >
      <Card>
        <FormTextField
          form={form}
          name="name"
          nextName={member ? undefined : 'contact'}
          label={t('settings.staff.name')}
        />
        <FormTextField
          form={form}
          name="contact"
          label={t('auth.contact')}
          hint={t(member ? 'settings.staff.contactLocked' : 'settings.staff.contactHint')}
          editable={!member}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <FormChoice
          form={form}
          name="role"
          label={t('settings.staff.role')}
          hint={t(`settings.staff.roleHints.${role}`)}
          options={ROLES_BY_RANK.map(value => ({ value, label: t(`common.roles.${value}`) }))}
        />
        {isSelf && role !== 'owner' && <Notice tone="warning" text={t('settings.staff.ownRoleWarning')} />}
        {role !== 'owner' && <BranchChecklist />}
      </Card>
    </OnlineFormScreen>
  );
}

function buildStatusChange(t: TFunction, { id, status }: Schemas['MemberResponse']): StatusChange {
  if (status === 'declined' || status === 'deactivated') {
    return { label: t('settings.staff.inviteAgain'), sendChange: context => setMemberActivation(context, id, true) };
  }
  return {
    label: t(`settings.staff.removal.${status}.label`),
    warning: t(`settings.staff.removal.${status}.warning`),
    sendChange: context => setMemberActivation(context, id, false),
  };
}
