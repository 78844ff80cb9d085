import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/features/auth/hooks/useDevice';
import { useMember } from '@/features/auth/hooks/useMember';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { useBranch } from '@/features/stores/hooks/useStoreDetails';
import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import type { IconName } from '@/shared/components/Icon';
import { IconAction } from '@/shared/components/IconAction';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { useServices } from '@/shared/context/useServices';
import { type RouteName, useStackNavigation } from '@/shared/navigation/routes';
import { hasRole } from '@/shared/session/roles';

import { Avatar } from '../components/Avatar';
import { LanguageRow } from '../components/LanguageRow';
import { joinLabels } from '../services/labels';

const MENU_ICONS = {
  CurrentShift: 'cash-register',
  SalesHistory: 'receipt-text-outline',
  TaxStatus: 'shield-check-outline',
  Staff: 'account-group-outline',
  Branches: 'map-marker-multiple-outline',
  Devices: 'tablet-cellphone',
  StoreDetails: 'storefront-outline',
  StoreSettings: 'tune',
  LabelLayouts: 'barcode',
  AuditLog: 'history',
  PrinterSettings: 'printer-outline',
  SyncStatus: 'cloud-sync-outline',
  ChangePin: 'dialpad',
} satisfies Partial<Record<RouteName, IconName>>;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const navigation = useStackNavigation();
  const member = useMember();
  const branch = useBranch();
  const device = useDevice();
  const signOut = useSignOut();
  return (
    <Screen title={t('common.tabs.more')}>
      <Card isList>
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          description={joinLabels(t(`common.roles.${member.role}`), branch.name, device.label)}
          trailing={
            <IconAction
              isTonal
              icon="lock-outline"
              label={t('auth.lock.action')}
              onPress={() => void session.lockApp()}
            />
          }
        />
      </Card>
      <Card isList title={t('settings.sections.sales')}>
        <MenuRow route="CurrentShift" />
        <MenuRow route="SalesHistory" />
        {hasRole(member, 'manager') && <MenuRow route="TaxStatus" />}
        {member.role === 'manager' && (
          <ListRow
            icon="map-marker-outline"
            title={t('settings.branches.address')}
            onPress={() => navigation.navigate('BranchForm', { branchId: branch.id })}
          />
        )}
      </Card>
      {hasRole(member, 'owner') && (
        <Card isList title={t('settings.sections.store')}>
          <MenuRow route="Staff" />
          <MenuRow route="Branches" />
          <MenuRow route="Devices" />
          <MenuRow route="StoreDetails" />
          <MenuRow route="StoreSettings" />
          <MenuRow route="LabelLayouts" />
          <MenuRow route="AuditLog" />
        </Card>
      )}
      <Card isList title={t('settings.sections.device')}>
        <LanguageRow />
        <MenuRow route="PrinterSettings" />
        <MenuRow route="SyncStatus" />
        <MenuRow route="ChangePin" />
      </Card>
      <AppButton variant="danger" icon="logout" label={t('auth.signOut')} onPress={signOut.run} />
    </Screen>
  );
}

function MenuRow({ route }: { route: keyof typeof MENU_ICONS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListRow icon={MENU_ICONS[route]} title={t(`settings.menu.${route}`)} onPress={() => navigation.navigate(route)} />
  );
}
