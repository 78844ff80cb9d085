import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordType } from '@/shared/api/types';
import syncTexts from '@/shared/locales/en/sync.json';

import type { FailedRecord } from '../repositories/failedRecordRepository';
import { RecordCard } from './RecordCard';

export function FailedRecordCard({ record, children }: { record: FailedRecord; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const type = findKey<RecordType>(syncTexts.recordTypes, record.type) ?? 'other';
  const errorCode = findKey(syncTexts.failureReasons, record.errorCode) ?? 'other';
  return (
    <RecordCard
      tone="error"
      label={t(`sync.recordTypes.${type}`)}
      time={record.occurredAt}
      subject={record.subject}
      explanation={t(`sync.failureReasons.${errorCode}`)}
    >
      {children}
    </RecordCard>
  );
}

/** A malformed record can have any type, and a newer server can answer with any code. */
function findKey<Key extends string>(texts: Record<Key, string>, key: string | null): Key | undefined {
  return key !== null && Object.hasOwn(texts, key) ? (key as Key) : undefined;
}
