import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useMember } from '@/features/auth/hooks/useMember';
import { CameraScan } from '@/shared/components/CameraScan';
import { IconAction } from '@/shared/components/IconAction';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { SyncBanner } from '@/shared/components/SyncBanner';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import { HistoryEmptyState } from '../components/HistoryEmptyState';
import { HistoryRow } from '../components/HistoryRow';
import { useIssuerRefresh } from '../hooks/useOtherDevices';
import { useSalesSearch } from '../hooks/useSalesSearch';
import { searchSales } from '../services/searchSales';

const PAGE_SIZE = 50;

export function SalesHistoryScreen({ navigation }: ScreenProps<'SalesHistory'>): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isScanning, setIsScanning] = useState(false);
  const result = useSalesSearch(searchText, limit);
  useIssuerRefresh();

  const scanAction = useAction(({ database, platform }, code: string) => {
    const [match] = searchSales(database, member.id, code, 1).entries;
    platform.haptics.playFeedback(match ? 'success' : 'error');
    setIsScanning(false);
    setSearchText(match ? '' : code);
    if (match) navigation.navigate('Receipt', { saleId: match.sale.id, isReprint: true });
  });

  return (
    <Screen title={t('sales.history.title')} background="surface" isScrollable={false}>
      <SyncBanner />
      <View style={layout.fill}>
        <View style={[layout.stack, styles.search]}>
          <View style={layout.row}>
            <View style={layout.fill}>
              <SearchField placeholder={t('sales.history.search')} value={searchText} onChangeText={setSearchText} />
            </View>
            <IconAction
              isTonal
              icon="qrcode-scan"
              label={t('sales.history.scan')}
              onPress={() => setIsScanning(!isScanning)}
            />
          </View>
          {isScanning && <CameraScan onScan={scanAction.run} onClose={() => setIsScanning(false)} />}
        </View>
        <FlashList
          data={result.entries}
          keyExtractor={entry => entry.sale.id}
          renderItem={({ item }) => <HistoryRow entry={item} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<HistoryEmptyState result={result} isSearching={searchText.trim() !== ''} />}
          keyboardShouldPersistTaps="handled"
          // A new credit note is inserted at the top and must not be hidden above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => result.entries.length === limit && setLimit(limit + PAGE_SIZE)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
