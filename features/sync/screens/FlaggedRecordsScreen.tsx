import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { layout } from '@/shared/theme/layout';
import { decodeInstant } from '@/shared/utils/dates';

import { RecordCard } from '../components/RecordCard';
import { RecordOrigin } from '../components/RecordOrigin';
import { ReviewList } from '../components/ReviewList';
import { useReviewPages } from '../hooks/useReviewQueries';
import { fetchFlagPage, markFlagsReviewed } from '../services/review';

export function FlaggedRecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReviewPages('flags', fetchFlagPage);
  const flagIds = query.data?.map(flag => flag.id) ?? [];
  const footer = flagIds.length > 1 && <ReviewAllButton flagIds={flagIds} />;
  return (
    <Screen title={t('sync.titles.FlaggedRecords')} footer={footer} isScrollable={false}>
      <ReviewList
        query={query}
        emptyState={<EmptyState icon="check" title={t('sync.flagged.empty')} message={t('sync.flagged.emptyHint')} />}
        renderEntry={flag => (
          <RecordCard
            tone="warning"
            label={t(`sync.flags.${flag.code}.label`)}
            time={decodeInstant(flag.created_at)}
            subject={flag.subject}
            explanation={t(`sync.flags.${flag.code}.explanation`)}
          >
            <View style={layout.row}>
              <View style={layout.fill}>
                <RecordOrigin entry={flag} />
              </View>
              <ReviewButton flagId={flag.id} />
            </View>
          </RecordCard>
        )}
      />
    </Screen>
  );
}

function ReviewButton({ flagId }: { flagId: string }): ReactNode {
  const { t } = useTranslation();
  const { run, isPending } = useAction(context => markFlagsReviewed(context, [flagId]));
  return <AppButton variant="tonal" label={t('sync.flagged.review')} isLoading={isPending} onPress={run} />;
}

/** Marks only the loaded flags, so that none is dismissed without having been listed. */
function ReviewAllButton({ flagIds }: { flagIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isPending } = useAction(async context => {
    const isConfirmed = await confirm({
      title: t('sync.flagged.confirmTitle'),
      message: t('sync.flagged.confirmMessage'),
      confirmLabel: t('common.confirm'),
    });
    if (isConfirmed) await markFlagsReviewed(context, flagIds);
  });
  return (
    <AppButton
      label={t('sync.flagged.reviewAll')}
      detail={String(flagIds.length)}
      isLoading={isPending}
      onPress={run}
    />
  );
}
