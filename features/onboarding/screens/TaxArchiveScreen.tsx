import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { useServerTime } from '@/features/invoicing/hooks/useServerTime';
import { type ArchiveSelection, shareArchive, summarizeArchive } from '@/features/invoicing/services/archiveExport';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { SummaryRow } from '@/shared/components/SummaryRow';
import { useServices } from '@/shared/context/useServices';
import { useAction } from '@/shared/hooks/useAction';
import { layout } from '@/shared/theme/layout';
import { formatDate } from '@/shared/utils/dates';

const SOURCES = ['store', 'device'] as const;

export function TaxArchiveScreen(): ReactNode {
  const { t } = useTranslation();
  const context = useServices();
  const { DatePicker } = context.platform.views;
  const isOwner = useHasRole('owner');
  const today = formatDate(useServerTime());
  const [selection, setSelection] = useState<ArchiveSelection>({
    source: isOwner && context.syncStatus.getState().isOnline ? 'store' : 'device',
    startDate: today.replace(/\d\d$/, '01'),
    endDate: today,
  });
  const [partNumber, setPartNumber] = useState(1);
  const query = useQuery({ queryKey: ['taxArchive', selection], queryFn: () => summarizeArchive(context, selection) });
  const partCount = query.data?.part_count ?? 0;
  const action = useAction(shareArchive, {
    onSuccess: () => setPartNumber(partNumber < partCount ? partNumber + 1 : 1),
  });

  function changeSelection(change: Partial<ArchiveSelection>): void {
    const next = { ...selection, ...change };
    const changedDate = change.startDate ?? next.endDate;
    setSelection(next.startDate <= next.endDate ? next : { ...next, startDate: changedDate, endDate: changedDate });
    setPartNumber(1);
  }

  const footer = (
    <AppButton
      icon="export-variant"
      label={
        partCount > 1 ? t('onboarding.archive.exportPart', { partNumber, partCount }) : t('onboarding.archive.export')
      }
      disabled={partCount === 0}
      isLoading={action.isPending}
      onPress={() => action.run({ ...selection, partNumber })}
    />
  );
  return (
    <Screen title={t('onboarding.archive.title')} footer={footer}>
      {isOwner && (
        <View style={layout.wrappingRow}>
          {SOURCES.map(source => (
            <Chip
              key={source}
              label={t(`onboarding.archive.sources.${source}`)}
              isSelected={selection.source === source}
              onPress={() => changeSelection({ source })}
            />
          ))}
        </View>
      )}
      <AppText color="textSecondary">{t(`onboarding.archive.hints.${selection.source}`)}</AppText>
      <Card isList>
        <DatePicker
          label={t('onboarding.archive.from')}
          date={selection.startDate}
          maximumDate={today}
          onChange={startDate => changeSelection({ startDate })}
        />
        <DatePicker
          label={t('onboarding.archive.to')}
          date={selection.endDate}
          maximumDate={today}
          onChange={endDate => changeSelection({ endDate })}
        />
      </Card>
      <QueryView query={query}>
        {({ document_count }) =>
          document_count === 0 ? (
            <Notice tone="neutral" text={t('onboarding.archive.empty')} />
          ) : (
            <Card>
              <SummaryRow label={t('onboarding.archive.documentCount')} value={String(document_count)} />
              {partCount > 1 && <PartChips partCount={partCount} partNumber={partNumber} onChange={setPartNumber} />}
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}

interface PartChipsProps {
  partCount: number;
  partNumber: number;
  onChange: (partNumber: number) => void;
}

function PartChips({ partCount, partNumber, onChange }: PartChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="textSecondary">{t('onboarding.archive.parts')}</AppText>
      <View style={layout.wrappingRow}>
        {Array.from({ length: partCount }, (_, index) => (
          <Chip
            key={index}
            label={String(index + 1)}
            isSelected={index + 1 === partNumber}
            onPress={() => onChange(index + 1)}
          />
        ))}
      </View>
    </>
  );
}
