import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/shared/components/Notice';
import { useServices } from '@/shared/context/useServices';

export function OfflineNotice({ isBanner }: { isBanner?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useStore(useServices().syncStatus, status => status.isOnline);
  return (
    <Notice
      isBanner={isBanner}
      tone="warning"
      icon="cloud-off-outline"
      text={isOnline ? undefined : t('purchasing.offline')}
    />
  );
}
