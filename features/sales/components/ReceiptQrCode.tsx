import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { spacing } from '@/shared/theme/tokens';

const QR_SIZE = 240;

export function ReceiptQrCode({ payload }: { payload: string }): ReactNode {
  const { t } = useTranslation();
  // Computing the matrix is slow on a budget phone, so it follows the receipt's first paint.
  const drawnPayload = useDeferredValue(payload, '');
  return (
    <View accessible role="img" aria-label={t('sales.receipt.qrCode')} style={styles.frame}>
      {drawnPayload !== '' && <QRCode value={drawnPayload} size={QR_SIZE} quietZone={spacing.md} ecl="L" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: QR_SIZE, height: QR_SIZE },
});
