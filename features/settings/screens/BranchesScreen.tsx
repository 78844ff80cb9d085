import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllBranches } from '@/features/stores/hooks/useStoreDetails';
import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';

export function BranchesScreen({ navigation }: ScreenProps<'Branches'>): ReactNode {
  const { t } = useTranslation();
  const branches = useAllBranches();
  const footer = (
    <AppButton icon="plus" label={t('settings.branches.add')} onPress={() => navigation.navigate('BranchForm', {})} />
  );
  return (
    <Screen title={t('settings.menu.Branches')} footer={footer}>
      <Card isList>
        {branches.map(branch => (
          <ListRow
            key={branch.id}
            icon={branch.isActive ? 'map-marker-outline' : 'map-marker-off-outline'}
            title={branch.name}
            description={`${branch.district} · ${branch.city}`}
            value={branch.isActive ? undefined : t('settings.branches.isActive.false')}
            valueColor="textSecondary"
            onPress={() => navigation.navigate('BranchForm', { branchId: branch.id })}
          />
        ))}
      </Card>
    </Screen>
  );
}
