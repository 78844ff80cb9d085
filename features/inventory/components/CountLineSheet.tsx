import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Product } from '@/features/catalog/repositories/productRepository';
import { AppButton } from '@/shared/components/AppButton';
import { IconAction } from '@/shared/components/IconAction';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { layout } from '@/shared/theme/layout';
import type { Thousandths } from '@/shared/utils/quantity';

import { useQuantityEntry } from '../hooks/useQuantityEntry';
import { addToCountLine, removeCountLine, saveCountLine } from '../services/counts';
import { QuantityPad } from './QuantityPad';
import { formatStock } from './stockFormatting';

interface CountLineSheetProps {
  product: Product;
  /** Set if the product has been counted. */
  countedQuantity: Thousandths | undefined;
  /** Opens the next uncounted product, if there is one. */
  onNext: (() => void) | undefined;
  onClose: () => void;
}

export function CountLineSheet(props: CountLineSheetProps): ReactNode {
  // The key resets the entry for the next product while the sheet stays open.
  return (
    <Sheet onClose={props.onClose}>
      <CountLineEditor key={props.product.id} {...props} />
    </Sheet>
  );
}

function CountLineEditor({ product, countedQuantity, onNext, onClose }: CountLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const entry = useQuantityEntry(product.sellMode);
  const line = { productId: product.id, quantity: entry.quantity };
  const save = useAction(context => saveCountLine(context, line), { onSuccess: onClose });
  const saveAndContinue = useAction(context => saveCountLine(context, line), { onSuccess: onNext });
  const add = useAction(context => addToCountLine(context, line), { onSuccess: onClose });
  const remove = useAction(context => removeCountLine(context, product.id), { onSuccess: onClose });
  const isEmpty = entry.text === '';

  if (countedQuantity === undefined) {
    return (
      <>
        <QuantityPad product={product} entry={entry} />
        <View style={layout.row}>
          <AppButton
            variant={onNext ? 'tonal' : 'primary'}
            label={t('common.save')}
            disabled={isEmpty}
            onPress={save.run}
            style={styles.button}
          />
          {onNext && (
            <AppButton
              label={t(isEmpty ? 'inventory.count.skip' : 'inventory.count.next')}
              onPress={isEmpty ? onNext : saveAndContinue.run}
              style={styles.button}
            />
          )}
        </View>
      </>
    );
  }
  return (
    <>
      <QuantityPad
        product={product}
        entry={entry}
        caption={t('inventory.count.countedSoFar', { quantity: formatStock(t, countedQuantity, product.sellMode) })}
        action={<IconAction icon="delete-outline" label={t('inventory.count.removeLine')} onPress={remove.run} />}
      />
      <View style={layout.row}>
        <AppButton
          variant="tonal"
          label={t('inventory.count.addToLine')}
          disabled={entry.quantity === 0}
          onPress={add.run}
          style={styles.button}
        />
        <AppButton
          label={t('inventory.count.replaceLine')}
          disabled={isEmpty}
          onPress={save.run}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch' },
});
