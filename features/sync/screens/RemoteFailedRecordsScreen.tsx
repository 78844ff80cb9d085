import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { decodeInstant } from '@/shared/utils/dates';

import { FailedRecordCard } from '../components/FailedRecordCard';
import { RecordOrigin } from '../components/RecordOrigin';
import { ReviewList } from '../components/ReviewList';
import { useReviewPages } from '../hooks/useReviewQueries';
import { fetchFailedRecordPage } from '../services/review';

export function RemoteFailedRecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReviewPages('failedRecords', fetchFailedRecordPage);
  return (
    <Screen title={t('sync.titles.RemoteFailedRecords')} isScrollable={false}>
      {query.data?.length ? <Notice isBanner tone="info" text={t('sync.failed.remoteHint')} /> : null}
      <ReviewList
        query={query}
        emptyState={<EmptyState icon="check" title={t('sync.failed.empty')} message={t('sync.failed.emptyHint')} />}
        renderEntry={entry => (
          <FailedRecordCard
            record={{ ...entry, errorCode: entry.error_code, occurredAt: decodeInstant(entry.occurred_at) }}
          >
            <RecordOrigin entry={entry} />
          </FailedRecordCard>
        )}
      />
    </Screen>
  );
}
