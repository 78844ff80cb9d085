import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../context/useServices';
import { countUnsyncedRecords } from '../database/outbox';
import { outbox } from '../database/schema/sync';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { Notice } from './Notice';

/** An ordinary online sync ends within this delay, so the banner does not shift the screen after each sale. */
const SLOW_SYNC_DELAY_MS = 5000;

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useStore(useServices().syncStatus, status => status.isOnline);
  const count = useLiveQuery([outbox], countUnsyncedRecords, 'sale', 'credit_note');
  const isSlow = useIsSustained(count > 0, SLOW_SYNC_DELAY_MS);
  if (isOnline && !isSlow) return null;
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

/** Whether `condition` has been true without interruption for `durationMs`. */
function useIsSustained(condition: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [condition, durationMs]);
  return condition && hasElapsed;
}
