import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../context/useServices';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { layout } from '../theme/layout';
import { colors, radius, sizes, spacing } from '../theme/tokens';
import { createRepeatFilter } from '../utils/repeatFilter';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconAction } from './IconAction';

const PANEL_HEIGHT = 184;

interface CameraScanProps {
  /** Called once each time a code comes into view. The caller plays the haptic feedback, since it knows the outcome. */
  onScan: (code: string) => void;
  onClose: () => void;
}

/** An inline camera panel. Render it in a screen's content: a Sheet or AppDialog has no navigation context. */
export function CameraScan({ onScan, onClose }: CameraScanProps): ReactNode {
  const { t } = useTranslation();
  const { views, clock } = useServices().platform;
  const permission = useCameraPermission();
  // Only one camera preview can be active, and screens stay mounted under the focused one.
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewAppearance] = useState(createRepeatFilter);
  const closeAction = <IconAction isTonal icon="close" label={t('scanning.camera.close')} onPress={onClose} />;

  function handleDetection(code: string): void {
    if (isNewAppearance(code, clock.getTime())) onScan(code);
  }

  if (permission.status === 'denied')
    return (
      <Card>
        <View style={layout.row}>
          <Icon name="camera-off-outline" color="warning" />
          <AppText role="heading" variant="subtitle" style={layout.fill}>
            {t('scanning.camera.deniedTitle')}
          </AppText>
          {closeAction}
        </View>
        <AppText color="textSecondary">{t('scanning.camera.deniedMessage')}</AppText>
        <AppButton variant="tonal" label={t('scanning.camera.openSettings')} onPress={permission.openSettings} />
      </Card>
    );

  return (
    <View style={[layout.centered, styles.panel]}>
      {permission.status === 'granted' && isFocused ? (
        <>
          <views.CameraScanner isTorchOn={isTorchOn} onScan={handleDetection} />
          <View style={styles.viewfinder} />
          <AppText variant="caption" color="surface" align="center" style={styles.hint}>
            {t('scanning.camera.hint')}
          </AppText>
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.surface} />
      )}
      <View style={[layout.stack, styles.actions]}>
        {closeAction}
        <IconAction
          isTonal
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'scanning.camera.torchOff' : 'scanning.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: PANEL_HEIGHT,
    gap: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.text,
    overflow: 'hidden',
  },
  viewfinder: {
    width: '60%',
    height: '60%',
    borderRadius: radius.md,
    borderWidth: sizes.activeBorder,
    borderColor: colors.surface,
    pointerEvents: 'none',
  },
  hint: { paddingHorizontal: spacing.sm, borderRadius: radius.sm, backgroundColor: colors.backdrop },
  actions: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
