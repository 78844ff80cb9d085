import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SyncBanner } from '@/shared/components/SyncBanner';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';

import { buttonRowStyles } from '../components/buttonRowStyles';
import { CatalogMenu } from '../components/CatalogMenu';
import { ProductList } from '../components/ProductList';
import { useDuplicateCodes, useProducts } from '../hooks/useCatalog';

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasProducts = useProducts().length > 0;
  const hasDuplicateCodes = useDuplicateCodes().length > 0;
  const titleBar = { title: t('common.tabs.products'), actions: <CatalogMenu /> };
  const addAction = { label: t('catalog.addProduct'), onPress: () => navigation.navigate('ProductForm') };

  if (!hasProducts)
    return (
      <Screen {...titleBar}>
        <EmptyState icon="basket-outline" title={t('catalog.empty')} message={t('catalog.emptyHint')}>
          <AppButton label={t('catalog.starter.open')} onPress={() => navigation.navigate('StarterCatalog')} />
          <AppButton variant="tonal" icon="plus" {...addAction} />
          <AppButton
            variant="text"
            label={t('catalog.importFile')}
            onPress={() => navigation.navigate('ProductImport')}
          />
        </EmptyState>
      </Screen>
    );

  const footer = (
    <View style={layout.row}>
      <AppButton
        variant="tonal"
        label={t('catalog.todaysPrices')}
        onPress={() => navigation.navigate('TodaysPrices')}
        style={buttonRowStyles.button}
      />
      <AppButton {...addAction} style={buttonRowStyles.button} />
    </View>
  );
  return (
    <Screen {...titleBar} isScrollable={false} footer={footer}>
      <ProductList />
      {hasDuplicateCodes && (
        <Notice
          isBanner
          tone="error"
          text={t('catalog.duplicates.notice')}
          onPress={() => navigation.navigate('DuplicateCodes')}
        />
      )}
      <SyncBanner />
    </Screen>
  );
}
