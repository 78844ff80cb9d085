import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { Screen } from '@/shared/components/Screen';
import { SummaryRow } from '@/shared/components/SummaryRow';
import type { SyncStatus } from '@/shared/context/ServiceContext';
import { useServices } from '@/shared/context/useServices';
import { countUnsyncedRecords } from '@/shared/database/outbox';
import { outbox, syncState } from '@/shared/database/schema/sync';
import { findLastPullTime } from '@/shared/database/syncState';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { formatDateTime } from '@/shared/utils/dates';

import { ReviewLinks } from '../components/ReviewLinks';
import { type SyncCondition, SyncHeadline } from '../components/SyncHeadline';
import { countFailedRecords } from '../repositories/failedRecordRepository';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { events, syncStatus } = useServices();
  const status = useStore(syncStatus);
  const isManager = useHasRole('manager');
  const unsyncedCount = useLiveQuery([outbox], countUnsyncedRecords);
  const unsyncedSaleCount = useLiveQuery([outbox], countUnsyncedRecords, 'sale', 'credit_note');
  const failedCount = useLiveQuery([outbox], countFailedRecords);
  const lastPullTime = useLiveQuery([syncState], findLastPullTime);
  const footer = (
    <AppButton
      icon="sync"
      label={t('sync.syncNow')}
      isLoading={status.isSyncing}
      onPress={() => events.emit('syncRequested')}
    />
  );
  return (
    <Screen title={t('settings.menu.SyncStatus')} footer={footer}>
      <SyncHeadline condition={getCondition(status, unsyncedCount - failedCount, failedCount)} />
      <Card>
        <SummaryRow
          label={t('sync.connection')}
          value={t(status.isOnline ? 'sync.online' : 'sync.offline')}
          valueColor={status.isOnline ? 'primary' : 'warning'}
        />
        <SummaryRow label={t('sync.lastSync')} value={lastPullTime ? formatDateTime(lastPullTime) : t('sync.never')} />
        <SummaryRow label={t('sync.unsyncedSaleCount')} value={String(unsyncedSaleCount)} />
        <SummaryRow label={t('sync.unsyncedOtherCount')} value={String(unsyncedCount - unsyncedSaleCount)} />
      </Card>
      {isManager && <ReviewLinks failedCount={failedCount} />}
    </Screen>
  );
}

function getCondition(status: SyncStatus, pendingCount: number, failedCount: number): SyncCondition {
  if (!status.isOnline) return 'offline';
  if (status.error) return 'interrupted';
  if (pendingCount > 0) return 'uploading';
  return failedCount > 0 ? 'refused' : 'synced';
}
