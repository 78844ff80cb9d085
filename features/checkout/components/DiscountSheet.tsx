import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasRole } from '@/features/auth/hooks/useMember';
import type { Cart } from '@/features/sales/repositories/cartRepository';
import { setCartDiscount, setLineDiscount } from '@/features/sales/services/cartEditing';
import { computeLineTotal, getEnteredDiscount, sumLineTotals } from '@/features/sales/services/cartTotals';
import { useStoreDetails } from '@/features/stores/hooks/useStoreDetails';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Keypad } from '@/shared/components/Keypad';
import { RadioChips } from '@/shared/components/RadioChips';
import { Sheet } from '@/shared/components/Sheet';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { CartLine } from '@/shared/database/schema/carts';
import { useAction } from '@/shared/hooks/useAction';
import { useKeypadText } from '@/shared/hooks/useKeypadText';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { MONEY_FORMAT, type NumberFormat } from '@/shared/utils/keypadInput';
import { encodeMoney, formatMoney, type Halalas } from '@/shared/utils/money';
import { forceLeftToRight } from '@/shared/utils/text';

import { useApprovedEdit } from '../hooks/useApprovedEdit';
import { type DiscountMode, parseDiscount } from '../services/discountEntry';
import { EntryDisplay } from './EntryDisplay';
import { type Preset, PresetRow } from './PresetRow';

const PERCENT_FORMAT: NumberFormat = { wholeDigits: 3, fractionDigits: 2 };
const PRESET_PERCENTS = ['5', '10', '15', '20'];

interface DiscountSheetProps {
  cart: Cart;
  /** Without it, the discount applies to the cart. */
  line?: CartLine;
  onClose: () => void;
}

export function DiscountSheet({ cart, line, onClose }: DiscountSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isManager = useHasRole('manager');
  const limitPercent = useStoreDetails().cashierDiscountLimitPercent;
  const currentDiscount = getEnteredDiscount(line ?? cart);
  const base = line ? computeLineTotal(line) + currentDiscount : sumLineTotals(cart.lines);
  const [mode, setMode] = useState<DiscountMode>('amount');
  const fields = {
    amount: useKeypadText(MONEY_FORMAT, currentDiscount > 0 ? encodeMoney(currentDiscount) : ''),
    percent: useKeypadText(PERCENT_FORMAT),
  };
  const { text, pressKey } = fields[mode];
  const discount = parseDiscount(text, mode, base);
  const applyEdit = useApprovedEdit();
  const setDiscount = (context: ServiceContext, amount: Halalas) =>
    line ? setLineDiscount(context, line.id, amount) : setCartDiscount(context, amount);
  const applyDiscount = useAction(context => applyEdit(() => setDiscount(context, discount)), {
    onSuccess: isApplied => isApplied && onClose(),
  });
  const removeDiscount = useAction(context => setDiscount(context, 0), { onSuccess: onClose });

  const presets = PRESET_PERCENTS.map<Preset>(percent => ({
    label: forceLeftToRight(`${percent}%`),
    accessibilityLabel: `${percent}%`,
    isSelected: mode === 'percent' && text === percent,
    onPress() {
      setMode('percent');
      fields.percent.presetText(percent);
    },
  }));

  return (
    <Sheet onClose={onClose}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText role="heading" variant="subtitle" numberOfLines={1}>
            {line ? getPrimaryName(line, language) : t('checkout.discount.onCart')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('checkout.discount.base', { amount: formatMoney(base) })}
          </AppText>
        </View>
        <RadioChips
          values={['amount', 'percent']}
          selectedValue={mode}
          formatValue={value => t(`checkout.discount.${value}`)}
          onSelect={value => setMode(value)}
        />
      </View>
      {currentDiscount > 0 && (
        <AppButton variant="danger" label={t('checkout.discount.remove')} onPress={removeDiscount.run} />
      )}
      <EntryDisplay
        text={text}
        placeholder="0"
        unit={mode === 'percent' ? '%' : t('checkout.quantity.currency')}
        hint={isManager ? undefined : t('checkout.discount.limit', { percent: limitPercent })}
        errorText={discount > base ? t('checkout.errors.discountTooLarge') : undefined}
      />
      <PresetRow presets={presets} />
      <Keypad onKeyPress={pressKey} />
      <AppButton
        label={t('checkout.discount.apply')}
        detail={t('common.amount', { amount: formatMoney(discount) })}
        disabled={text === '' || discount > base}
        onPress={applyDiscount.run}
      />
    </Sheet>
  );
}
