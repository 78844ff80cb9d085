import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/shared/components/SearchField';
import { colors, spacing } from '@/shared/theme/tokens';

interface SearchHeaderProps {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
  /** Filters, shown under the search field. */
  children?: ReactNode;
}

export function SearchHeader({ placeholder, query, onChangeQuery, children }: SearchHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.search}>
        <SearchField placeholder={placeholder} value={query} onChangeText={onChangeQuery} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm, backgroundColor: colors.surface },
  search: { paddingHorizontal: spacing.md },
});
