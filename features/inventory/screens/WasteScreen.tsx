import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActor } from '@/features/auth/hooks/useMember';
import { ProductPicker } from '@/features/catalog/components/ProductPicker';
import { useProduct } from '@/features/catalog/hooks/useCatalog';
import { AppButton } from '@/shared/components/AppButton';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import type { ScreenProps } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';

import { formatCost, formatStock } from '../components/stockFormatting';
import { WasteSheet } from '../components/WasteSheet';
import { useStockLevels } from '../hooks/useStockLevels';
import { reverseWaste, type Waste } from '../services/waste';

export function WasteScreen({ route }: ScreenProps<'Waste'>): ReactNode {
  const { t } = useTranslation();
  const levels = useStockLevels();
  const [productId, setProductId] = useState(route.params?.productId);
  const [lastWaste, setLastWaste] = useState<Waste>();
  const selectedProduct = useProduct(productId);

  function showRecordedWaste(waste: Waste): void {
    setLastWaste(waste);
    setProductId(undefined);
  }

  return (
    <Screen
      title={t('inventory.waste.title')}
      isScrollable={false}
      footer={lastWaste && <RecordedWaste waste={lastWaste} onReversed={() => setLastWaste(undefined)} />}
    >
      <ProductPicker
        onSelect={product => setProductId(product.id)}
        formatValue={product => formatStock(t, levels.get(product.id)?.quantity ?? 0, product.sellMode)}
      />
      {selectedProduct && (
        <WasteSheet product={selectedProduct} onRecorded={showRecordedWaste} onClose={() => setProductId(undefined)} />
      )}
    </Screen>
  );
}

function RecordedWaste({ waste, onReversed }: { waste: Waste; onReversed: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const actor = useActor();
  const product = useProduct(waste.productId);
  const reverse = useAction(context => reverseWaste(context, actor, waste), { onSuccess: onReversed });
  if (!product) return null;
  const text = t('inventory.waste.recorded', {
    name: getPrimaryName(product, language),
    quantity: formatStock(t, waste.quantity, product.sellMode),
    cost: formatCost(t, waste.cost),
  });
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Notice tone="success" text={text} />
      </View>
      <AppButton variant="text" label={t('inventory.waste.undo')} onPress={reverse.run} />
    </View>
  );
}
