import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ScannerInput } from '@/features/scanning/components/ScannerInput';
import { CameraScan } from '@/shared/components/CameraScan';
import { useIsWideLayout } from '@/shared/hooks/useIsWideLayout';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { colors, sizes, spacing } from '@/shared/theme/tokens';

import { useIsSelling } from '../hooks/useIsSelling';
import { useItemEntry } from '../hooks/useItemEntry';
import { AddItemSheet } from './AddItemSheet';
import { CartArea } from './CartArea';
import { CheckoutHeader } from './CheckoutHeader';
import { EntryNotices } from './EntryNotices';
import { HeldCartsChip } from './HeldCartsChip';
import { QuickKeys } from './QuickKeys';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';

const CART_PANEL_WIDTH = 360;
const MIN_TILE_WIDTH = 118;

/** Does not observe the cart, so a cart edit renders only the cart and the tile of the affected product. */
export function SaleSurface(): ReactNode {
  const navigation = useStackNavigation();
  const isSelling = useIsSelling();
  const isWide = useIsWideLayout();
  const gridWidth = useWindowDimensions().width - (isWide ? CART_PANEL_WIDTH : 0);
  const entry = useItemEntry();
  const [query, setQuery] = useState('');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const gridProps = {
    columnCount: Math.floor(gridWidth / MIN_TILE_WIDTH),
    onSelect: entry.selectProduct,
    onLongPress: entry.requestQuantity,
  };

  // A camera left open would add the last item again on return from the payment screen.
  useEffect(() => navigation.addListener('blur', () => setIsCameraOpen(false)), [navigation]);
  useEffect(() => navigation.addListener('blur', entry.clearFailure), [navigation, entry.clearFailure]);

  /** A scan during payment reopens the cart, and a scan on the receipt starts the next sale. */
  function handleScan(code: string): void {
    if (!navigation.isFocused()) navigation.popTo('Tabs');
    entry.scanCode(code);
  }

  return (
    <View style={[layout.fill, isWide && styles.columns]}>
      <View style={layout.fill}>
        <CheckoutHeader actions={<HeldCartsChip />}>
          <SearchBar
            query={query}
            onChangeQuery={setQuery}
            onSubmit={entry.submitSearch}
            onToggleCamera={() => setIsCameraOpen(!isCameraOpen)}
          />
        </CheckoutHeader>
        {isCameraOpen && (
          <View style={styles.camera}>
            <CameraScan onScan={handleScan} onClose={() => setIsCameraOpen(false)} />
          </View>
        )}
        {query.trim() === '' ? (
          <QuickKeys {...gridProps} />
        ) : (
          <SearchResults {...gridProps} query={query} onChangeQuery={setQuery} />
        )}
        <EntryNotices lastScan={entry.lastScan} failure={entry.failure} onDismissFailure={entry.clearFailure} />
      </View>
      <View style={[styles.cart, isWide && styles.cartPanel]}>
        <CartArea isPanel={isWide} />
      </View>
      {entry.pendingItem && (
        <AddItemSheet key={entry.pendingItem.id} product={entry.pendingItem.product} onClose={entry.closePendingItem} />
      )}
      {isSelling && (
        // Outside the navigator, whose covered screens cannot hold the focus.
        <Portal>
          <ScannerInput onScan={handleScan} />
        </Portal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  camera: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  cart: { backgroundColor: colors.surface },
  cartPanel: { width: CART_PANEL_WIDTH, borderStartWidth: sizes.border, borderColor: colors.outline },
});
