import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../context/useServices';
import { countUnsyncedRecords } from '../database/outbox';
import { outbox } from '../database/schema/sync';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { Notice } from './Notice';

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useStore(useServices().syncStatus, status => status.isOnline);
  const count = useLiveQuery([outbox], countUnsyncedRecords, 'sale');
  const parts = [!isOnline && t('sync.offline'), count > 0 && t('sync.unsyncedSales', { count })];
  return (
    <Notice
      isBanner
      tone="warning"
      icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
      text={parts.filter(Boolean).join(' · ')}
    />
  );
}
