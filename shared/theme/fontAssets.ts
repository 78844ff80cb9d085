import { fonts } from './tokens';

export const fontAssets = {
  [fonts.regular]: require('@/assets/fonts/IBMPlexSansArabic-Regular.ttf') as number,
  [fonts.semiBold]: require('@/assets/fonts/IBMPlexSansArabic-SemiBold.ttf') as number,
};
