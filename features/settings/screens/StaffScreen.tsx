import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveBranches } from '@/features/stores/hooks/useStoreDetails';
import type { Schemas } from '@/shared/api/types';
import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation/routes';

import { Avatar } from '../components/Avatar';
import { useStaffQuery } from '../hooks/useAdministrationQueries';
import { joinLabels } from '../services/labels';

const SECTION_ORDER: Schemas['MemberStatus'][] = ['active', 'invited', 'declined', 'deactivated'];

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactNode {
  const { t } = useTranslation();
  const query = useStaffQuery();
  const footer = (
    <AppButton icon="plus" label={t('settings.staff.add')} onPress={() => navigation.navigate('MemberForm', {})} />
  );
  return (
    <Screen title={t('settings.menu.Staff')} footer={footer}>
      <QueryView query={query}>
        {members =>
          SECTION_ORDER.map(status => (
            <StaffSection
              key={status}
              title={t(`settings.staff.statuses.${status}`)}
              members={members.filter(member => member.status === status)}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}

function StaffSection({ title, members }: { title: string; members: Schemas['MemberWithContact'][] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const branches = useActiveBranches();

  function listBranchNames({ role, branch_ids }: Schemas['MemberResponse']): string[] {
    if (role === 'owner') return [t('settings.branches.all')];
    const names = branches.filter(branch => branch_ids.includes(branch.id)).map(branch => branch.name);
    return names.length > 0 ? names : [t('settings.staff.noActiveBranch')];
  }

  if (members.length === 0) return null;
  return (
    <Card isList title={title}>
      {members.map(member => (
        <ListRow
          key={member.id}
          leading={<Avatar name={member.name} />}
          title={member.name}
          description={joinLabels(t(`common.roles.${member.role}`), ...listBranchNames(member))}
          onPress={() => navigation.navigate('MemberForm', { member })}
        />
      ))}
    </Card>
  );
}
