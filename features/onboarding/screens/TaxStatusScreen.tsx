import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaxAlert } from '@/features/invoicing/hooks/useTaxAlert';
import { NetworkError } from '@/shared/api/errors';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { QueryStatus } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';

import { DeviceTaxRow } from '../components/DeviceTaxRow';
import { DocumentCountTiles } from '../components/DocumentCountTiles';
import { LocalDocumentCounts } from '../components/LocalDocumentCounts';
import { TaxActionsCard } from '../components/TaxActionsCard';
import { useTaxStatus } from '../hooks/useTaxStatus';

export function TaxStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTaxStatus();
  const alert = useTaxAlert();
  // Figures from before the connection was lost would hide what has become pending since.
  const status = query.isError ? undefined : query.data;

  if (!status) {
    return (
      <Screen title={t('onboarding.status.title')}>
        {query.error instanceof NetworkError ? (
          <Notice
            tone="neutral"
            icon="cloud-off-outline"
            text={t('onboarding.status.offline')}
            onPress={() => query.refetch()}
          />
        ) : (
          <QueryStatus query={query} />
        )}
        {query.isError && (
          <>
            <Notice tone="warning" text={alert && t(`onboarding.alerts.${alert}`)} />
            <LocalDocumentCounts />
            <TaxActionsCard />
          </>
        )}
      </Screen>
    );
  }
  return (
    <Screen title={t('onboarding.status.title')}>
      <DocumentCountTiles counts={status.counts} />
      <Card isList title={t('onboarding.status.devices')}>
        {status.devices.map(device => (
          <DeviceTaxRow key={device.id} device={device} />
        ))}
      </Card>
      <TaxActionsCard />
    </Screen>
  );
}
