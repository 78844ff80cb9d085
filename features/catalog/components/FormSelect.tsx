import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { Icon } from '@/shared/components/Icon';
import { Sheet } from '@/shared/components/Sheet';
import { FieldFrame } from '@/shared/components/TextField';
import { Touchable } from '@/shared/components/Touchable';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';

import type { ProductForm } from '../hooks/useProductForm';

interface FormSelectProps {
  form: ProductForm;
  name: 'categoryId' | 'supplierId';
  label: string;
  hint?: string;
  options: { id: string; name: string }[];
  addAction?: { label: string; onPress: () => void };
}

/** An optional choice, made in a sheet. A value that is not among `options`, such as a deleted row, shows as none. */
export function FormSelect({ form, name, label, hint, options, addAction }: FormSelectProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const emptyOption = { id: null, name: t('catalog.none') };
  const selected = options.find(option => option.id === field.value) ?? emptyOption;

  function closeAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <FieldFrame label={label} hint={hint}>
      <Touchable
        aria-label={`${label}: ${selected.name}`}
        onPress={() => setIsOpen(true)}
        style={[layout.row, styles.field]}
      >
        <AppText numberOfLines={1} style={layout.fill}>
          {selected.name}
        </AppText>
        <Icon name="menu-down" />
      </Touchable>
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <AppText role="heading" variant="title">
            {label}
          </AppText>
          <View role="radiogroup" aria-label={label} style={layout.wrappingRow}>
            {[emptyOption, ...options].map(option => (
              <Chip
                key={option.id}
                label={option.name}
                isSelected={option === selected}
                onPress={() => closeAndRun(() => field.onChange(option.id))}
              />
            ))}
          </View>
          {addAction && (
            <AppButton
              variant="text"
              icon="plus"
              label={addAction.label}
              onPress={() => closeAndRun(addAction.onPress)}
            />
          )}
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: sizes.border,
    borderColor: colors.outlineStrong,
  },
});
