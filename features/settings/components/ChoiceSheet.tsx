import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconAction } from '@/shared/components/IconAction';
import { Sheet } from '@/shared/components/Sheet';
import { Touchable } from '@/shared/components/Touchable';
import { layout } from '@/shared/theme/layout';
import { sizes } from '@/shared/theme/tokens';

export interface ChoiceProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet onClose={onClose}>
      <View style={layout.row}>
        <AppText role="heading" variant="title" style={layout.fill}>
          {title}
        </AppText>
        <IconAction icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View role="radiogroup">
        {options.map(({ value, label }) => (
          <Touchable
            key={String(value)}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            onPress={() => selectValue(value)}
            style={[layout.row, styles.option]}
          >
            <Icon name={value === selectedValue ? 'radiobox-marked' : 'radiobox-blank'} color="primary" />
            <AppText style={layout.fill}>{label}</AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.touchTarget },
});
