import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName } from '@/shared/locales/names';
import type { ScreenProps } from '@/shared/navigation/routes';
import { formatMoney } from '@/shared/utils/money';
import { forceLeftToRight } from '@/shared/utils/text';

import { ProductImage } from '../components/ProductImage';
import { useDuplicateCodes } from '../hooks/useCatalog';

export function DuplicateCodesScreen({ navigation }: ScreenProps<'DuplicateCodes'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const duplicates = useDuplicateCodes();
  return (
    <Screen title={t('catalog.duplicates.title')}>
      {duplicates.length === 0 ? (
        <EmptyState icon="check-all" title={t('catalog.duplicates.empty')} />
      ) : (
        <AppText color="textSecondary">{t('catalog.duplicates.explanation')}</AppText>
      )}
      {duplicates.map(({ field, code, products }) => (
        <Card key={`${field}/${code}`} isList title={`${t(`catalog.${field}`)} ${forceLeftToRight(code)}`}>
          {products.map((product, index) => (
            <ListRow
              key={product.id}
              leading={<ProductImage product={product} />}
              title={getPrimaryName(product, language)}
              description={index === 0 ? t('catalog.duplicates.scanResult') : undefined}
              value={formatMoney(product.price)}
              onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
