import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';

import { RuleError } from '@/shared/utils/errors';

import { checkFileSize } from '../fileSize';
import type { PlatformServices } from '../PlatformServices';

const JPEG_QUALITY = 0.8;
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] };

export const sharing: PlatformServices['sharing'] = {
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType });
  },
};

export const pickers: PlatformServices['pickers'] = {
  async pickDocument(maxBytes) {
    // No type filter: Android apps label a CSV file with several different MIME types.
    const asset = (await DocumentPicker.getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    checkFileSize(file.size, maxBytes);
    return { name: asset.name, mimeType: asset.mimeType ?? 'application/octet-stream', bytes: await file.bytes() };
  },

  async pickPhoto(source, maxSide) {
    const result = await (source === 'camera' ? launchCamera() : ImagePicker.launchImageLibraryAsync(PHOTO_OPTIONS));
    const asset = result.assets?.[0];
    if (!asset) return null;
    const longerSide = asset.width >= asset.height ? 'width' : 'height';
    const image = await ImageManipulator.manipulate(asset.uri)
      .resize({ [longerSide]: maxSide })
      .renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { name: 'photo.jpg', mimeType: 'image/jpeg', bytes: await new File(uri).bytes() };
  },
};

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new RuleError('common.errors.cameraDenied', 'The camera permission is denied');
  return ImagePicker.launchCameraAsync(PHOTO_OPTIONS);
}
