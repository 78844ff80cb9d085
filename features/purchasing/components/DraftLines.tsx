import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { useToast } from '@/shared/components/ToastProvider';

import { useEditDraft } from '../hooks/usePurchase';
import type { Purchase, PurchaseLine } from '../repositories/purchaseRepository';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';

export function DraftLines({ draft }: { draft: Purchase }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [editedLine, setEditedLine] = useState<PurchaseLine>();
  const edit = useEditDraft(draft.id);

  function removeLine(line: PurchaseLine): void {
    setEditedLine(undefined);
    edit.run({ removedLineIds: [line.id] });
    showToast(t('purchasing.line.removed'), {
      label: t('purchasing.line.undo'),
      onPress: () => edit.run({ savedLines: [line] }),
    });
  }

  if (draft.lines.length === 0) return <Notice tone="neutral" text={t('purchasing.draft.empty')} />;
  return (
    <Card isList>
      {draft.lines.map(line => (
        <LineRow key={line.id} line={line} onPress={() => setEditedLine(line)} />
      ))}
      {editedLine && (
        <LineSheet
          productId={editedLine.productId}
          vatMode={draft.vatMode}
          line={editedLine}
          onSave={line => edit.run({ savedLines: [line] })}
          onRemove={() => removeLine(editedLine)}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </Card>
  );
}
