import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { Notice } from '@/shared/components/Notice';
import { Touchable } from '@/shared/components/Touchable';
import { useServices } from '@/shared/context/useServices';
import { layout } from '@/shared/theme/layout';
import { sizes } from '@/shared/theme/tokens';

import { useImageSource } from '../hooks/useImageSource';
import type { PhotoUpload } from '../hooks/usePhotoUpload';
import type { ProductForm } from '../hooks/useProductForm';
import type { PhotoSource } from '../services/photos';
import { ImageSheet } from './ImageSheet';
import { ProductImage } from './ProductImage';

export function ImageField({ form, upload }: { form: ProductForm; upload: PhotoUpload }): ReactNode {
  const { t } = useTranslation();
  const { views } = useServices().platform;
  const { field } = useController({ control: form.control, name: 'imageKey' });
  const [nameAr, nameEn] = useWatch({ control: form.control, name: ['nameAr', 'nameEn'] });
  const [overlay, setOverlay] = useState<'sheet' | 'viewer'>();
  const imageKey = field.value;
  const source = useImageSource(imageKey);
  const closeOverlay = () => setOverlay(undefined);

  function selectImage(selectedKey: string | null): void {
    closeOverlay();
    upload.clearError();
    field.onChange(selectedKey);
  }

  function selectPhotoSource(photoSource: PhotoSource): void {
    closeOverlay();
    upload.choosePhoto(photoSource);
  }

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        {source !== undefined && (
          <Touchable aria-label={t('catalog.image.view')} onPress={() => setOverlay('viewer')}>
            <ProductImage product={{ nameAr, nameEn, imageKey }} size={sizes.largeTouchTarget} />
          </Touchable>
        )}
        <AppButton
          variant="tonal"
          icon="image-edit-outline"
          label={t(imageKey ? 'catalog.image.change' : 'catalog.image.add')}
          isLoading={upload.isPending}
          onPress={() => setOverlay('sheet')}
          style={layout.fill}
        />
      </View>
      <Notice
        tone="error"
        text={upload.errorText && t('catalog.image.uploadFailed', { reason: upload.errorText })}
        onPress={upload.retryUpload}
      />
      {overlay === 'viewer' && source !== undefined && <views.ImageViewer source={source} onClose={closeOverlay} />}
      {overlay === 'sheet' && (
        <ImageSheet
          imageKey={imageKey}
          productName={nameAr || nameEn}
          onSelectImage={selectImage}
          onSelectPhotoSource={selectPhotoSource}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}
