import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { layout } from '@/shared/theme/layout';
import { colors, radius, sizes } from '@/shared/theme/tokens';

export function Avatar({ name }: { name: string }): ReactNode {
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[layout.centered, styles.circle]}>
      <AppText variant="subtitle" color="onPrimaryContainer">
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryContainer,
  },
});
