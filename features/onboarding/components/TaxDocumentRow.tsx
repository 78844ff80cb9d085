import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { colors, spacing, tones } from '@/shared/theme/tokens';
import { decodeInstant, formatDateTime } from '@/shared/utils/dates';
import { decodeMoney, formatMoney } from '@/shared/utils/money';

import type { TaxDocument } from '../services/documentDetails';
import { listDocumentNotices } from './documentNotices';

export function TaxDocumentRow({ taxDocument }: { taxDocument: TaxDocument }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [notice] = listDocumentNotices(t, taxDocument);
  const amount = formatMoney(decodeMoney(taxDocument.total) * (taxDocument.is_credit_note ? -1 : 1));
  return (
    <Touchable
      aria-label={[taxDocument.invoice_number, amount, notice?.text].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RejectedInvoice', { saleId: taxDocument.sale_id })}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <View style={[layout.row, styles.spread]}>
          <AppText variant="bodyStrong">{taxDocument.invoice_number}</AppText>
          <AppText variant="bodyStrong">{amount}</AppText>
        </View>
        <View style={[layout.row, styles.spread]}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.deviceLabel}>
            {taxDocument.device_label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(decodeInstant(taxDocument.issued_at))}
          </AppText>
        </View>
        {notice && (
          <AppText variant="caption" color={tones[notice.tone].foreground} numberOfLines={2}>
            {notice.text}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, backgroundColor: colors.surface },
  spread: { justifyContent: 'space-between' },
  deviceLabel: { flexShrink: 1 },
});
