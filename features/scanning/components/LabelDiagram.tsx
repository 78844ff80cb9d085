import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LeftToRightRow } from '@/shared/components/LeftToRightRow';
import { colors, radius, spacing, type Tone, tones } from '@/shared/theme/tokens';

import { type LabelLayout, type LabelSegment, splitLabel } from '../services/scaleLabel';

const SEGMENT_TONES: Partial<Record<LabelSegment['name'], Tone>> = { plu: 'info', weight: 'success', price: 'warning' };

/** Shows how `layout` divides the digits of `code`. */
export function LabelDiagram({ code, layout }: { code: string; layout: LabelLayout }): ReactNode {
  const { t } = useTranslation();

  function renderSegment({ name, digits }: LabelSegment): ReactNode {
    const { background, foreground } = tones[SEGMENT_TONES[name] ?? 'neutral'];
    const label = t(`scanning.segments.${name}`);
    return (
      <View
        key={name}
        accessible
        aria-label={`${label}: ${digits}`}
        style={[styles.segment, { flexGrow: digits.length, backgroundColor: colors[background] }]}
      >
        <AppText variant="bodyStrong" color={foreground}>
          {digits}
        </AppText>
        <AppText variant="caption" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    );
  }

  return <LeftToRightRow style={styles.diagram}>{splitLabel(code, layout).map(renderSegment)}</LeftToRightRow>;
}

const styles = StyleSheet.create({
  diagram: { gap: spacing.xs },
  segment: { flexShrink: 1, alignItems: 'center', padding: spacing.xs, borderRadius: radius.sm },
});
