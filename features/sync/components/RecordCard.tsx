import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { StatusBadge } from '@/shared/components/StatusBadge';
import { layout } from '@/shared/theme/layout';
import { spacing, type Tone } from '@/shared/theme/tokens';
import { formatDateTime, type Instant } from '@/shared/utils/dates';

interface RecordCardProps {
  label: string;
  tone: Tone;
  time: Instant;
  subject: string;
  explanation: string;
  children?: ReactNode;
}

export function RecordCard({ label, tone, time, subject, explanation, children }: RecordCardProps): ReactNode {
  return (
    <View style={styles.item}>
      <Card>
        <View style={[layout.wrappingRow, styles.heading]}>
          <StatusBadge tone={tone} label={label} />
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(time)}
          </AppText>
        </View>
        {subject ? <AppText variant="bodyStrong">{subject}</AppText> : null}
        <AppText>{explanation}</AppText>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  heading: { justifyContent: 'space-between' },
});
