import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../theme/layout';
import { colors, radius, sizes, spacing } from '../theme/tokens';
import type { KeypadKey } from '../utils/keypadInput';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LeftToRightRow } from './LeftToRightRow';
import { Touchable } from './Touchable';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];
/** Below this window height the keys are smaller, so that the whole keypad is visible without scrolling. */
const SHORT_WINDOW_HEIGHT = 740;

interface KeypadProps {
  onKeyPress: (key: KeypadKey) => void;
  hasDecimalPoint?: boolean;
}

export function Keypad({ onKeyPress, hasDecimalPoint = true }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const gap = isShortWindow ? spacing.xs : spacing.sm;
  const minHeight = isShortWindow ? sizes.touchTarget : sizes.largeTouchTarget;
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('common.keypad.decimalPoint'),
    backspace: t('common.keypad.backspace'),
  };

  function renderKey(key: KeypadKey): ReactNode {
    if (key === '.' && !hasDecimalPoint) return <View key={key} style={layout.fill} />;
    return (
      <Touchable
        key={key}
        aria-label={labels[key] ?? key}
        onPress={() => onKeyPress(key)}
        style={[layout.centered, styles.key, { minHeight }]}
      >
        {key === 'backspace' ? <Icon name="backspace-outline" /> : <AppText variant="title">{key}</AppText>}
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, { gap }]}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <LeftToRightRow key={rowIndex} style={{ gap }}>
          {keys.map(renderKey)}
        </LeftToRightRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // At the bottom of any free space, within reach of a thumb.
  keypad: { marginTop: 'auto' },
  key: { flex: 1, borderRadius: radius.md, backgroundColor: colors.surfaceMuted },
});
