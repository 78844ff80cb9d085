import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  // Letter spacing would break the joins between Arabic letters.
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.onPrimaryContainer,
    secondary: colors.primary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.onPrimaryContainer,
    tertiary: colors.card,
    tertiaryContainer: colors.cardContainer,
    onTertiaryContainer: colors.card,
    error: colors.error,
    errorContainer: colors.errorContainer,
    onErrorContainer: colors.error,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceMuted,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outlineStrong,
    outlineVariant: colors.outline,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.primaryMuted,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
