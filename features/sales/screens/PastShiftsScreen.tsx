import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useMemberById } from '@/features/auth/hooks/useMember';
import { useClosedShifts } from '@/features/shifts/hooks/useShiftHistory';
import type { ClosedShift } from '@/features/shifts/repositories/shiftRepository';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { tones } from '@/shared/theme/tokens';
import { formatDateTime } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';

import { classifyCashCount, COUNT_TONES } from '../components/CashDifference';
import { computeCashDifference } from '../services/closeShift';

const PAGE_SIZE = 30;

export function PastShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const shifts = useClosedShifts(limit);
  return (
    <Screen title={t('shifts.past.title')} background="surface" isScrollable={false}>
      <View style={layout.fill}>
        <FlashList
          data={shifts}
          keyExtractor={shift => shift.id}
          renderItem={({ item }) => <ClosedShiftRow shift={item} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState icon="history" title={t('shifts.past.empty')} message={t('shifts.past.emptyHint')} />
          }
          onEndReached={() => shifts.length === limit && setLimit(limit + PAGE_SIZE)}
        />
      </View>
    </Screen>
  );
}

function ClosedShiftRow({ shift }: { shift: ClosedShift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const cashier = useMemberById(shift.cashierId);
  const outcome = classifyCashCount(shift.closing);
  return (
    <ListRow
      title={cashier?.name ?? t('common.roles.cashier')}
      description={`${formatDateTime(shift.closedAt)} · ${t(`shifts.outcomes.${outcome}`)}`}
      value={formatMoney(computeCashDifference(shift.closing))}
      valueColor={tones[COUNT_TONES[outcome]].foreground}
      onPress={() => navigation.navigate('ShiftSummary', { shiftId: shift.id })}
    />
  );
}
