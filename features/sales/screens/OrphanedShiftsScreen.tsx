import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/types';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { decodeInstant, formatDateTime } from '@/shared/utils/dates';

import { OrphanedShiftSheet } from '../components/OrphanedShiftSheet';
import { useOrphanedShifts } from '../hooks/useOtherDevices';

type OrphanedShift = Schemas['OrphanedShiftResponse'];

/** The shifts that were still open when their device was retired. */
export function OrphanedShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOrphanedShifts();
  const [selectedShift, setSelectedShift] = useState<OrphanedShift>();

  function renderShifts(shifts: OrphanedShift[]): ReactNode {
    if (shifts.length === 0) return <EmptyState icon="check-circle-outline" title={t('shifts.orphaned.empty')} />;
    return (
      <>
        <Notice tone="info" text={t('shifts.orphaned.intro')} />
        <Card isList>
          {shifts.map(shift => (
            <ListRow
              key={shift.id}
              icon="cellphone-off"
              title={shift.device_label}
              description={`${shift.cashier_name} · ${formatDateTime(decodeInstant(shift.opened_at))}`}
              onPress={() => setSelectedShift(shift)}
            />
          ))}
        </Card>
      </>
    );
  }

  return (
    <Screen title={t('shifts.orphaned.title')}>
      <QueryView query={query}>{renderShifts}</QueryView>
      {selectedShift && <OrphanedShiftSheet shift={selectedShift} onClose={() => setSelectedShift(undefined)} />}
    </Screen>
  );
}
