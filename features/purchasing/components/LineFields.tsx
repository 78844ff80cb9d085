import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes, spacing } from '@/shared/theme/tokens';
import { forceLeftToRight } from '@/shared/utils/text';

import { getFieldText, type LineEntry, type LineField, listFields } from '../services/lineEntry';

interface LineFieldsProps {
  entry: LineEntry;
  onSelect: (field: LineField) => void;
}

/** The values that the keypad edits, side by side so that they fit above it on a small phone. */
export function LineFields({ entry, onSelect }: LineFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { isByCarton, sellMode } = entry;
  const labels: Record<LineField, string> = {
    cartonCount: t('purchasing.line.cartons'),
    price: t(`purchasing.line.prices.${isByCarton ? 'carton' : sellMode}`),
    quantity: t(`purchasing.line.${isByCarton ? 'contents' : 'quantities'}.${sellMode}`),
  };

  function renderField(field: LineField): ReactNode {
    const text = getFieldText(entry, field) || '–';
    const isActive = field === entry.activeField;
    return (
      <Touchable
        key={field}
        aria-label={`${labels[field]}: ${text}`}
        aria-selected={isActive}
        onPress={() => onSelect(field)}
        style={[styles.field, isActive && styles.active]}
      >
        <AppText variant="caption" color="textSecondary" align="center" numberOfLines={1}>
          {labels[field]}
        </AppText>
        <AppText variant="title" color={entry.typedTexts[field] ? 'text' : 'textSecondary'} align="center" shrinksToFit>
          {forceLeftToRight(text)}
        </AppText>
      </Touchable>
    );
  }

  return <View style={layout.row}>{listFields(entry).map(renderField)}</View>;
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: sizes.activeBorder,
    borderColor: colors.outline,
  },
  active: { borderColor: colors.primary },
});
