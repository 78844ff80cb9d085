import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAllMembers } from '@/features/auth/hooks/useMember';
import { useAllBranches } from '@/features/stores/hooks/useStoreDetails';
import type { Schemas } from '@/shared/api/types';
import { AppButton } from '@/shared/components/AppButton';
import { ChipBar } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { QueryStatus } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { describeError } from '@/shared/locales/describeError';

import { ACTION_TONES, AuditEntryCard } from '../components/AuditEntryCard';
import { ChoiceChip } from '../components/ChoiceChip';
import { useAuditQuery } from '../hooks/useAdministrationQueries';
import type { AuditFilter } from '../services/auditLog';

const ACTIONS = Object.keys(ACTION_TONES) as Schemas['AuditAction'][];

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AuditFilter>({});
  const query = useAuditQuery(filter);
  const actions = ACTIONS.map(id => ({ id, name: t(`settings.audit.actions.${id}`) }));
  const members = useAllMembers();
  const branches = useAllBranches();
  const namesById = new Map([...members, ...branches].map(({ id, name }) => [id, name]));

  function renderFilter(field: keyof AuditFilter, choices: { id: string; name: string }[]): ReactNode {
    return (
      <ChoiceChip
        title={t(`settings.audit.filters.${field}.title`)}
        options={[
          { value: undefined, label: t(`settings.audit.filters.${field}.all`) },
          ...choices.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        selectedValue={filter[field]}
        onSelect={value => setFilter({ ...filter, [field]: value })}
      />
    );
  }

  function renderEntries(): ReactNode {
    if (!query.data) return <QueryStatus query={query} />;
    if (query.data.length === 0) {
      return <EmptyState icon="history" title={t('settings.audit.empty')} message={t('settings.audit.emptyHint')} />;
    }
    return (
      <FlashList
        data={query.data}
        keyExtractor={entry => String(entry.id)}
        renderItem={({ item }) => <AuditEntryCard entry={item} namesById={namesById} />}
        refreshing={query.isRefetching}
        onRefresh={query.refetch}
        // New entries must come into view after a refresh.
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={
          query.hasNextPage ? (
            <AppButton
              variant="text"
              label={t('settings.audit.showOlder')}
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          ) : null
        }
      />
    );
  }

  return (
    <Screen title={t('settings.menu.AuditLog')} isScrollable={false}>
      {query.data && query.error && <Notice isBanner tone="warning" text={describeError(t, query.error)} />}
      <View>
        <ChipBar>
          {renderFilter('action', actions)}
          {renderFilter('actor_id', members)}
          {branches.length > 1 && renderFilter('branch_id', branches)}
        </ChipBar>
      </View>
      {renderEntries()}
    </Screen>
  );
}
