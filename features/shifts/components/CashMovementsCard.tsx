import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { formatTime } from '@/shared/utils/dates';
import { formatMoney } from '@/shared/utils/money';

import { useCashMovements } from '../hooks/useShiftHistory';

const DIRECTIONS = ['paid_in', 'paid_out'] as const;
const ICONS = { paid_in: 'cash-plus', paid_out: 'cash-minus' } as const;

export function CashMovementsCard({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const movements = useCashMovements(shiftId);
  return (
    <Card isList title={t('shifts.movement.title')}>
      {movements.map(({ id, direction, amount, reason, occurredAt }) => (
        <ListRow
          key={id}
          title={reason}
          description={`${t(`shifts.directions.${direction}`)} · ${formatTime(occurredAt)}`}
          value={formatMoney(direction === 'paid_in' ? amount : -amount)}
        />
      ))}
      <View style={[layout.row, styles.actions]}>
        {DIRECTIONS.map(direction => (
          <AppButton
            key={direction}
            variant="tonal"
            icon={ICONS[direction]}
            label={t(`shifts.directions.${direction}`)}
            onPress={() => navigation.navigate('CashMovement', { direction })}
            style={layout.fill}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { padding: spacing.md, paddingTop: spacing.sm },
});
