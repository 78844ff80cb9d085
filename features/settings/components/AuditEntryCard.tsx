import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { StatusBadge } from '@/shared/components/StatusBadge';
import { layout } from '@/shared/theme/layout';
import { spacing, type Tone } from '@/shared/theme/tokens';
import { decodeInstant, formatDateTime } from '@/shared/utils/dates';
import { isolateText } from '@/shared/utils/text';

import { describeAuditDetails } from '../services/auditDetails';
import { joinLabels } from '../services/labels';

/** In the order of the filter. */
export const ACTION_TONES: Record<Schemas['AuditAction'], Tone> = {
  sale_voided: 'error',
  sale_returned: 'error',
  discount_given: 'warning',
  price_changed: 'success',
  signed_in: 'neutral',
  member_invited: 'info',
  member_changed: 'info',
  invoice_resubmitted: 'warning',
  purchase_reversed: 'error',
  products_imported: 'success',
  store_changed: 'info',
  branch_added: 'info',
  branch_changed: 'info',
  device_registered: 'neutral',
  device_onboarded: 'neutral',
  device_renamed: 'neutral',
  device_retired: 'error',
  clock_warning: 'warning',
  clock_confirmed: 'warning',
};

interface AuditEntryCardProps {
  entry: Schemas['AuditEntryResponse'];
  /** The names of members and branches. */
  namesById: Map<string | null, string>;
}

export function AuditEntryCard({ entry, namesById }: AuditEntryCardProps): ReactNode {
  const { t } = useTranslation();
  const getMemberName = (id: string) => isolateText(namesById.get(id) ?? t('settings.audit.unknownMember'));
  const byline = t('settings.audit.actor', { name: getMemberName(entry.actor_id) });
  const subject =
    entry.action === 'products_imported' ? t('common.itemCount', { count: Number(entry.subject) }) : entry.subject;
  const branchName = namesById.get(entry.branch_id);
  return (
    <View accessible style={styles.item}>
      <Card style={styles.card}>
        <View style={[layout.wrappingRow, styles.heading]}>
          <StatusBadge tone={ACTION_TONES[entry.action]} label={t(`settings.audit.actions.${entry.action}`)} />
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(decodeInstant(entry.occurred_at))}
          </AppText>
        </View>
        {subject ? <AppText variant="bodyStrong">{subject}</AppText> : null}
        {describeAuditDetails(t, entry).map(line => (
          <AppText key={line}>{line}</AppText>
        ))}
        {entry.approved_by && (
          <AppText>{t('settings.audit.approver', { name: getMemberName(entry.approved_by) })}</AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {branchName ? joinLabels(byline, branchName) : byline}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  card: { gap: spacing.xs },
  heading: { justifyContent: 'space-between' },
});
