import { memo, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { layout } from '@/shared/theme/layout';

import { countQrModules, QR_ERROR_CORRECTION, QUIET_ZONE_MODULES } from '../services/qrMatrix';

const MAX_QR_SIZE = 224;

export function ReceiptQrCode({ payload }: { payload: string }): ReactNode {
  const { t } = useTranslation();
  // Computing the matrix is slow on a budget phone, so it follows the receipt's first paint.
  const drawnPayload = useDeferredValue(payload, '');
  return (
    <View accessible role="img" aria-label={t('sales.receipt.qrCode')} style={[layout.centered, styles.frame]}>
      {drawnPayload !== '' && <PixelAlignedQrCode payload={drawnPayload} />}
    </View>
  );
}

/** Every module covers the same whole number of physical pixels, because uneven modules scan poorly. */
const PixelAlignedQrCode = memo(function PixelAlignedQrCode({ payload }: { payload: string }): ReactNode {
  const moduleCount = countQrModules(payload);
  const paddedCount = moduleCount + 2 * QUIET_ZONE_MODULES;
  const modulePixels = Math.floor((MAX_QR_SIZE * PixelRatio.get()) / paddedCount);
  const size = (paddedCount * modulePixels) / PixelRatio.get();
  // QRCode measures quietZone in a coordinate system where the matrix alone is `size` wide.
  const quietZone = (QUIET_ZONE_MODULES * size) / moduleCount;
  return <QRCode value={payload} size={size} quietZone={quietZone} ecl={QR_ERROR_CORRECTION} />;
});

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: MAX_QR_SIZE, height: MAX_QR_SIZE },
});
