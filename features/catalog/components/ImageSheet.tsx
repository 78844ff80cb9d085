import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { IconAction } from '@/shared/components/IconAction';
import { Sheet } from '@/shared/components/Sheet';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';

import type { PhotoSource } from '../services/photos';
import { sortStarterItemsByMatch } from '../services/starterCatalog';
import { ImageTile } from './ImageTile';

const SUGGESTION_COUNT = 6;

interface ImageSheetProps {
  imageKey: string | null;
  /** The illustrations that match it come first. */
  productName: string;
  onSelectImage: (imageKey: string | null) => void;
  onSelectPhotoSource: (source: PhotoSource) => void;
  onClose: () => void;
}

export function ImageSheet({
  imageKey,
  productName,
  onSelectImage,
  onSelectPhotoSource,
  onClose,
}: ImageSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = sortStarterItemsByMatch(productName).slice(0, isExpanded ? undefined : SUGGESTION_COUNT);
  return (
    <Sheet onClose={onClose}>
      <View style={layout.row}>
        <AppText role="heading" variant="title" style={layout.fill}>
          {t('catalog.image.title')}
        </AppText>
        {imageKey !== null && (
          <IconAction
            icon="trash-can-outline"
            color="error"
            label={t('catalog.image.remove')}
            onPress={() => onSelectImage(null)}
          />
        )}
        <IconAction icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View style={layout.row}>
        <AppButton
          variant="tonal"
          icon="camera-outline"
          label={t('catalog.image.camera')}
          onPress={() => onSelectPhotoSource('camera')}
          style={layout.fill}
        />
        <AppButton
          variant="tonal"
          icon="image-outline"
          label={t('catalog.image.library')}
          onPress={() => onSelectPhotoSource('library')}
          style={layout.fill}
        />
      </View>
      <View role="radiogroup" aria-label={t('catalog.image.illustrations')} style={styles.grid}>
        {items.map(item => (
          <ImageTile
            key={item.imageKey}
            role="radio"
            product={item}
            isSelected={item.imageKey === imageKey}
            onPress={() => onSelectImage(item.imageKey)}
            style={styles.cell}
          />
        ))}
      </View>
      {!isExpanded && (
        <AppButton variant="text" label={t('catalog.image.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '33.33%' },
});
