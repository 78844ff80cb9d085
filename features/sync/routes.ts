import type { RouteTable } from '@/shared/navigation/routes';

import { FailedRecordsScreen } from './screens/FailedRecordsScreen';
import { FlaggedRecordsScreen } from './screens/FlaggedRecordsScreen';
import { RemoteFailedRecordsScreen } from './screens/RemoteFailedRecordsScreen';
import { SyncStatusScreen } from './screens/SyncStatusScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    SyncStatus: undefined;
    FailedRecords: undefined;
    RemoteFailedRecords: undefined;
    FlaggedRecords: undefined;
  }
}

export const syncRoutes: RouteTable = {
  SyncStatus: { screen: SyncStatusScreen, role: 'cashier' },
  FailedRecords: { screen: FailedRecordsScreen, role: 'manager' },
  RemoteFailedRecords: { screen: RemoteFailedRecordsScreen, role: 'manager' },
  FlaggedRecords: { screen: FlaggedRecordsScreen, role: 'manager' },
};
