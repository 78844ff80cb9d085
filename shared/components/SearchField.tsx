import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { layout } from '../theme/layout';
import { colors, MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../theme/tokens';
import { Icon } from './Icon';
import { IconAction } from './IconAction';

interface SearchFieldProps extends ComponentProps<typeof TextInput> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.container]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconAction icon="close" label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingStart: spacing.md, borderRadius: radius.lg, backgroundColor: colors.surfaceMuted },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    textAlign: 'start',
  },
});
