import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useStackNavigation } from '@/shared/navigation/routes';
import { forceLeftToRight } from '@/shared/utils/text';

import { useReviewCounts } from '../hooks/useReviewQueries';

/** The server stops counting just above this. */
const MAX_EXACT_COUNT = 999;

const LINKS = {
  FailedRecords: { icon: 'cellphone-remove', color: 'error' },
  RemoteFailedRecords: { icon: 'tablet-cellphone', color: 'error' },
  FlaggedRecords: { icon: 'flag-outline', color: 'warning' },
} as const;

export function ReviewLinks({ failedCount }: { failedCount: number }): ReactNode {
  const { t } = useTranslation();
  const { data: counts, isError } = useReviewCounts();
  return (
    <>
      <Card isList>
        <ReviewLink route="FailedRecords" count={failedCount} />
        <ReviewLink route="RemoteFailedRecords" count={counts?.failed_record_count} />
        <ReviewLink route="FlaggedRecords" count={counts?.flag_count} />
      </Card>
      {isError && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('sync.countsUnavailable')}
        </AppText>
      )}
    </>
  );
}

function ReviewLink({ route, count }: { route: keyof typeof LINKS; count: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListRow
      icon={LINKS[route].icon}
      title={t(`sync.titles.${route}`)}
      value={count && count > MAX_EXACT_COUNT ? forceLeftToRight(`${MAX_EXACT_COUNT}+`) : count?.toString()}
      valueColor={count ? LINKS[route].color : 'textSecondary'}
      onPress={() => navigation.navigate(route)}
    />
  );
}
