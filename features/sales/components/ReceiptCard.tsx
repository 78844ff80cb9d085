import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import type { Printout, PrintoutRow } from '../services/printout';
import { ReceiptQrCode } from './ReceiptQrCode';

const TEXT_VARIANTS = { total: 'title', caption: 'caption', none: 'body' } as const;

export const ReceiptCard = memo(function ReceiptCard({ printout }: { printout: Printout }): ReactNode {
  const { title, storeName, headerLines, sections, qrPayload, footerCaptions = [], footer } = printout;
  return (
    <Card style={styles.card}>
      <View>
        <View style={[styles.texts, styles.centered]}>
          <AppText variant="captionStrong">{title.ar}</AppText>
          <Captions texts={[title.en]} />
        </View>
        <AppText variant="subtitle" align="center">
          {storeName.ar}
        </AppText>
        {[[storeName.en], ...headerLines].map((texts, index) => (
          <View key={index} style={[styles.texts, styles.centered]}>
            <Captions texts={texts} />
          </View>
        ))}
      </View>
      {sections.map((rows, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <Divider />
          <View>
            {rows.map((row, index) => (
              <ReceiptRow key={index} {...row} />
            ))}
          </View>
        </Fragment>
      ))}
      {qrPayload ? <ReceiptQrCode payload={qrPayload} /> : null}
      <View style={[styles.texts, styles.centered, styles.details]}>
        <Captions texts={footerCaptions} />
      </View>
      {footer ? <AppText align="center">{footer}</AppText> : null}
    </Card>
  );
});

function ReceiptRow({ label, value, details = [], emphasis }: PrintoutRow): ReactNode {
  const variant = TEXT_VARIANTS[emphasis ?? 'none'];
  return (
    <View>
      <View accessible aria-label={`${label.ar} ${label.en}: ${value}`} style={layout.row}>
        <View style={[styles.texts, layout.fill]}>
          <AppText variant={emphasis === 'total' ? 'subtitle' : variant} style={styles.text}>
            {label.ar}
          </AppText>
          <Captions texts={[label.en]} />
        </View>
        <AppText variant={variant} align="end" style={styles.value}>
          {value}
        </AppText>
      </View>
      <View style={[styles.texts, styles.details]}>
        <Captions texts={details} />
      </View>
    </View>
  );
}

function Captions({ texts }: { texts: string[] }): ReactNode {
  return texts.map((text, index) => (
    <AppText key={index} variant="caption" color="textSecondary" style={styles.text}>
      {text}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  centered: { justifyContent: 'center' },
  details: { columnGap: spacing.md },
  text: { flexShrink: 1 },
  value: { maxWidth: '55%' },
});
