import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Cart } from '@/features/sales/repositories/cartRepository';
import { removeCartLine, setLineQuantity } from '@/features/sales/services/cartEditing';
import { computeCartTotals, computeLineTotal } from '@/features/sales/services/cartTotals';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconAction } from '@/shared/components/IconAction';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { Touchable } from '@/shared/components/Touchable';
import type { CartLine } from '@/shared/database/schema/carts';
import { useAction } from '@/shared/hooks/useAction';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';
import { formatMoney } from '@/shared/utils/money';
import { formatQuantity } from '@/shared/utils/quantity';
import { forceLeftToRight } from '@/shared/utils/text';

import { QuantitySheet } from './QuantitySheet';

export function CartBar({ cart }: { cart: Cart }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [editedLine, setEditedLine] = useState<CartLine>();
  const removeLine = useAction(removeCartLine);
  const saveLine = useAction((context, { id, quantity }: CartLine) => setLineQuantity(context, id, { quantity }), {
    onSuccess: () => setEditedLine(undefined),
  });

  function renderLine(line: CartLine): ReactNode {
    const name = getPrimaryName(line, language);
    const description = forceLeftToRight(
      `${formatQuantity(line.quantity, line.sellMode)} × ${formatMoney(line.unitPrice)}`
    );
    return (
      <View key={line.id} style={layout.row}>
        <View style={layout.fill}>
          <ListRow
            title={name}
            description={description}
            value={formatMoney(computeLineTotal(line))}
            trailing={null}
            onPress={() => setEditedLine(line)}
          />
        </View>
        <IconAction
          icon="trash-can-outline"
          color="error"
          label={t('checkout.removeLine', { name })}
          onPress={() => removeLine.run(line.id)}
        />
      </View>
    );
  }

  return (
    <View style={layout.row}>
      <Touchable aria-label={t('checkout.openCart')} onPress={() => setIsOpen(true)} style={[layout.row, layout.fill]}>
        <Icon name="chevron-up" />
        <View>
          <AppText variant="caption" color="textSecondary">
            {t('common.itemCount', { count: cart.lines.length })}
          </AppText>
          <AppText variant="title">
            {t('common.amount', { amount: formatMoney(computeCartTotals(cart).total) })}
          </AppText>
        </View>
      </Touchable>
      <AppButton label={t('checkout.pay')} onPress={() => navigation.navigate('Payment')} style={layout.fill} />
      {isOpen && <Sheet onClose={() => setIsOpen(false)}>{cart.lines.map(renderLine)}</Sheet>}
      {editedLine && (
        <QuantitySheet
          product={{ ...editedLine, price: editedLine.unitPrice }}
          initialQuantity={editedLine.quantity}
          onSubmit={quantity => saveLine.run({ ...editedLine, quantity })}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </View>
  );
}
