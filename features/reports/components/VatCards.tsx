import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { SummaryRow } from '@/shared/components/SummaryRow';

import { formatAmount } from '../services/formatting';
import { ScrollingCards } from './ReportContent';

const SECTIONS = [
  { title: 'sales', rowNames: ['invoices', 'credit_notes'], totalName: 'output_vat' },
  {
    title: 'purchases',
    rowNames: ['taxed_purchases', 'untaxed_purchases'],
    totalName: 'input_vat',
  },
] as const;

export function VatCards({ report, isInProgress }: { report: Schemas['VatReport']; isInProgress: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollingCards>
      <Card>
        <SummaryRow isTotal label={t('reports.vat.net_vat')} value={formatAmount(report.net_vat)} />
        <AppText variant="caption" color="textSecondary">
          {t('reports.vat.explanation')} {isInProgress && t('reports.vat.inProgress')}
        </AppText>
      </Card>
      {SECTIONS.map(({ title, rowNames, totalName }) => (
        <Card key={title} title={t(`reports.vat.${title}`)}>
          {rowNames.map(name => (
            <View key={name}>
              <SummaryRow
                label={`${t(`reports.vat.${name}`)} (${report[name].document_count})`}
                value={formatAmount(report[name].vat)}
              />
              <AppText variant="caption" color="textSecondary">
                {t('reports.vat.subtotal', { amount: formatAmount(report[name].subtotal) })}
              </AppText>
            </View>
          ))}
          <Divider />
          <SummaryRow isTotal label={t(`reports.vat.${totalName}`)} value={formatAmount(report[totalName])} />
        </Card>
      ))}
    </ScrollingCards>
  );
}
