import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { outbox } from '@/shared/database/schema/sync';
import { useAction } from '@/shared/hooks/useAction';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { ScreenProps } from '@/shared/navigation/routes';

import { FailedRecordCard } from '../components/FailedRecordCard';
import { listStyles } from '../components/ReviewList';
import { listFailedRecords } from '../repositories/failedRecordRepository';
import { retryFailedRecords } from '../services/review';

const PAGE_SIZE = 50;

export function FailedRecordsScreen({ navigation }: ScreenProps<'FailedRecords'>): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const records = useLiveQuery([outbox], listFailedRecords, limit);
  // The status screen shows the progress and the outcome of the retry.
  const retry = useAction(retryFailedRecords, { onSuccess: () => navigation.goBack() });
  const title = t('sync.titles.FailedRecords');
  if (records.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState icon="check" title={t('sync.failed.empty')} message={t('sync.failed.emptyHint')} />
      </Screen>
    );
  }
  const footer = <AppButton icon="refresh" label={t('sync.failed.retry')} onPress={retry.run} />;
  return (
    <Screen title={title} footer={footer} isScrollable={false}>
      <FlashList
        data={records}
        keyExtractor={record => record.id}
        renderItem={({ item }) => <FailedRecordCard record={item} />}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={<Notice isBanner tone="info" text={t('sync.failed.localHint')} />}
        onEndReached={() => setLimit(records.length + PAGE_SIZE)}
      />
    </Screen>
  );
}
