import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { useProduct } from '@/features/catalog/hooks/useCatalog';
import { useActiveBranches, useStoreDetails } from '@/features/stores/hooks/useStoreDetails';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useLanguage } from '@/shared/hooks/useLanguage';
import { getPrimaryName, getSecondaryName } from '@/shared/locales/names';
import { useStackNavigation } from '@/shared/navigation/routes';

interface CorrectionsCardProps {
  branchId: string;
  /** Without them, one row leads to the product list. */
  productIds?: string[];
}

/** The data that a replacement takes from the store, each row leading to its form. */
export function CorrectionsCard({ branchId, productIds }: CorrectionsCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useHasRole('owner');
  const store = useStoreDetails();
  const branch = useActiveBranches().find(({ id }) => id === branchId);
  return (
    <Card isList title={t('onboarding.corrections.title')}>
      <ListRow
        icon="map-marker-outline"
        title={t('onboarding.corrections.address')}
        description={
          branch && `${branch.street} ${branch.buildingNumber}، ${branch.district}، ${branch.city} ${branch.postalCode}`
        }
        onPress={() => navigation.navigate('BranchForm', { branchId })}
      />
      <ListRow
        icon="card-account-details-outline"
        title={t('onboarding.corrections.legalDetails')}
        description={isOwner ? store.legalNameAr : t('onboarding.corrections.ownerOnly')}
        onPress={isOwner ? () => navigation.navigate('StoreDetails') : undefined}
      />
      {productIds?.map(productId => <ProductRow key={productId} productId={productId} />) ?? (
        <ListRow
          icon="tag-outline"
          title={t('onboarding.corrections.itemNames')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Products' })}
        />
      )}
    </Card>
  );
}

function ProductRow({ productId }: { productId: string }): ReactNode {
  const navigation = useStackNavigation();
  const language = useLanguage();
  const product = useProduct(productId);
  if (!product) return null;
  return (
    <ListRow
      icon="tag-outline"
      title={getPrimaryName(product, language)}
      description={getSecondaryName(product, language)}
      onPress={() => navigation.navigate('ProductForm', { productId })}
    />
  );
}
