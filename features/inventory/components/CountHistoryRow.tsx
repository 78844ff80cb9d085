import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberById } from '@/features/auth/hooks/useMember';
import type { Schemas } from '@/shared/api/types';
import { ListRow } from '@/shared/components/ListRow';
import { useStackNavigation } from '@/shared/navigation/routes';
import { decodeInstant, formatDateTime } from '@/shared/utils/dates';
import { decodeMoney } from '@/shared/utils/money';

import { useCountTitle } from '../hooks/useCountDraft';
import { formatCostChange, getVarianceColor } from './stockFormatting';

export function CountHistoryRow({ count }: { count: Schemas['CountSummaryResponse'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const title = useCountTitle(count.category_id);
  const member = useMemberById(count.member_id);
  const varianceCost = decodeMoney(count.variance_cost);
  return (
    <ListRow
      title={`${title} · ${t('common.itemCount', { count: count.line_count })}`}
      description={[formatDateTime(decodeInstant(count.submitted_at)), member?.name].filter(Boolean).join('\n')}
      value={formatCostChange(t, varianceCost)}
      valueColor={getVarianceColor(varianceCost)}
      onPress={() => navigation.navigate('CountResult', { countId: count.id })}
    />
  );
}
