import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/types';
import { Chip, ChipBar } from '@/shared/components/Chip';
import { ListRow } from '@/shared/components/ListRow';
import { translateKey } from '@/shared/locales/describeError';

type ImportedRow = Schemas['ImportedRow'];

const ACTIONS = ['create', 'update', 'skip', 'unchanged'] as const;

export function ImportRows({ rows }: { rows: ImportedRow[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedAction, setSelectedAction] = useState<ImportedRow['action']>();
  const groups = ACTIONS.map(action => ({ action, rows: rows.filter(row => row.action === action) })).filter(
    group => group.rows.length > 0
  );
  const selectedGroup = groups.find(group => group.action === selectedAction) ?? groups[0];
  return (
    <>
      <ChipBar>
        {groups.map(group => (
          <Chip
            key={group.action}
            label={`${t(`productImport.actions.${group.action}`)} ${group.rows.length}`}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedAction(group.action)}
          />
        ))}
      </ChipBar>
      <FlashList
        key={selectedGroup?.action}
        data={selectedGroup?.rows}
        keyExtractor={row => String(row.row_number)}
        renderItem={({ item }) => <ImportRow row={item} />}
      />
    </>
  );
}

function ImportRow({ row }: { row: ImportedRow }): ReactNode {
  const { t } = useTranslation();
  const reason = row.skip_reason;
  const details = [
    t('productImport.row', { number: row.row_number }),
    row.previous_price && t('productImport.previousPrice', { price: row.previous_price }),
    reason && translateKey(t, `productImport.skipReasons.${reason.code}`, { value: reason.value }),
  ];
  return (
    <ListRow
      title={row.name || t('productImport.unnamed')}
      description={details.filter(Boolean).join(' · ')}
      descriptionColor={reason ? 'error' : undefined}
      value={row.price ?? undefined}
    />
  );
}
