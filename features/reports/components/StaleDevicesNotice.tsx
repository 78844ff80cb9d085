import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { decodeInstant, formatDateTime } from '@/shared/utils/dates';

import { joinDetails } from '../services/formatting';

export function StaleDevicesNotice({ devices }: { devices: Schemas['StaleDevice'][] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (devices.length === 0) return null;
  const summary = t('reports.staleDevices.summary', { count: devices.length });
  return (
    <>
      <Notice tone="warning" icon="cloud-alert-outline" text={summary} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <AppText role="heading" variant="subtitle">
            {summary}
          </AppText>
          <AppText color="textSecondary">{t('reports.staleDevices.explanation')}</AppText>
          {devices.map(device => (
            <ListRow
              key={device.id}
              icon="cellphone"
              title={joinDetails(t, device.label, device.branch_name)}
              description={t('reports.staleDevices.lastSync', {
                time: formatDateTime(decodeInstant(device.last_synced_at)),
              })}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
