export const colors = {
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F1E4',
  onPrimaryContainer: '#1B5E20',
  primaryMuted: '#A5D6A7',
  card: '#1565C0',
  cardContainer: '#E3F2FD',
  warning: '#8A4B00',
  warningContainer: '#FFF3E0',
  error: '#B00020',
  errorContainer: '#FDECEE',
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEFEF',
  outline: '#E0E0E0',
  outlineStrong: '#8C8C8C',
  text: '#212121',
  textSecondary: '#616161',
  backdrop: 'rgba(0, 0, 0, 0.45)',
} as const;

export type ColorName = keyof typeof colors;

/** Backgrounds for the initial of a product without an image, all dark enough for white text. */
export const categoryColors = [
  '#2E7D32',
  '#B23C17',
  '#00695C',
  '#AD1457',
  '#8A4B00',
  '#1565C0',
  '#5D4037',
  '#455A64',
] as const;

export const tones = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  success: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  info: { background: 'cardContainer', foreground: 'card' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 8, md: 16, lg: 24 } as const;

export const sizes = {
  touchTarget: 48,
  largeTouchTarget: 56,
  icon: 24,
  smallIcon: 18,
  largeIcon: 40,
  thumbnail: 40,
  border: 1,
  activeBorder: 2,
  /** Forms and sheets stop growing at this width. */
  contentWidth: 560,
  /** The window width from which the tablet layout applies. */
  wideLayout: 720,
} as const;

export const fonts = { regular: 'IBMPlexSansArabic-Regular', semiBold: 'IBMPlexSansArabic-SemiBold' } as const;

/** Line heights are about 1.5 times the size, which Arabic ascenders and dots need to avoid clipping. */
export const typography = {
  display: { fontFamily: fonts.semiBold, fontSize: 42, lineHeight: 56 },
  headline: { fontFamily: fonts.semiBold, fontSize: 28, lineHeight: 40 },
  title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 30 },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 26 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const;

export const MAX_FONT_SCALE = 1.5;
