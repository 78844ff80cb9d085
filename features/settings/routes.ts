import type { Schemas } from '@/shared/api/types';
import type { RouteTable } from '@/shared/navigation/routes';

import { AuditLogScreen } from './screens/AuditLogScreen';
import { BranchesScreen } from './screens/BranchesScreen';
import { BranchFormScreen } from './screens/BranchFormScreen';
import { ChangePinScreen } from './screens/ChangePinScreen';
import { DeviceFormScreen } from './screens/DeviceFormScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { MemberFormScreen } from './screens/MemberFormScreen';
import { StaffScreen } from './screens/StaffScreen';
import { StoreDetailsScreen } from './screens/StoreDetailsScreen';
import { StoreSettingsScreen } from './screens/StoreSettingsScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    ChangePin: undefined;
    StoreDetails: undefined;
    StoreSettings: undefined;
    Branches: undefined;
    BranchForm: { branchId?: string };
    Staff: undefined;
    MemberForm: { member?: Schemas['MemberWithContact'] };
    Devices: undefined;
    DeviceForm: { device: Schemas['DeviceResponse'] };
    AuditLog: undefined;
  }
}

export const settingsRoutes: RouteTable = {
  ChangePin: { screen: ChangePinScreen, role: 'cashier' },
  StoreDetails: { screen: StoreDetailsScreen, role: 'owner' },
  StoreSettings: { screen: StoreSettingsScreen, role: 'owner' },
  Branches: { screen: BranchesScreen, role: 'owner' },
  BranchForm: { screen: BranchFormScreen, role: 'manager' },
  Staff: { screen: StaffScreen, role: 'owner' },
  MemberForm: { screen: MemberFormScreen, role: 'owner' },
  Devices: { screen: DevicesScreen, role: 'owner' },
  DeviceForm: { screen: DeviceFormScreen, role: 'owner' },
  AuditLog: { screen: AuditLogScreen, role: 'owner' },
};
