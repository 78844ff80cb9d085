import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { type BilingualName, getPrimaryName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';
import { categoryColors, radius, sizes } from '@/shared/theme/tokens';

import { useImageSource } from '../hooks/useImageSource';
import type { Product } from '../repositories/productRepository';

interface ProductImageProps {
  product: BilingualName & Partial<Pick<Product, 'imageKey' | 'categoryId'>>;
  size?: number;
}

/** The product's picture, or its initial on the colour of its category. */
export function ProductImage({ product, size = sizes.thumbnail }: ProductImageProps): ReactNode {
  const [initial] = getPrimaryName(product, useLanguage());
  const dimensions = { width: size, height: size };
  const source = useImageSource(product.imageKey);
  if (source)
    return <Image source={source} recyclingKey={product.imageKey} style={[dimensions, { borderRadius: radius.sm }]} />;
  const colorIndex = parseInt(product.categoryId?.slice(0, 2) ?? '0', 16) % categoryColors.length;
  return (
    <View
      aria-hidden
      style={[layout.centered, dimensions, { borderRadius: size / 2, backgroundColor: categoryColors[colorIndex] }]}
    >
      <AppText variant="title" color="onPrimary">
        {initial}
      </AppText>
    </View>
  );
}
