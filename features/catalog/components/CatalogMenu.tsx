import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconAction } from '@/shared/components/IconAction';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useStackNavigation } from '@/shared/navigation/routes';

const ENTRIES = [
  { route: 'StarterCatalog', icon: 'basket-outline', titleKey: 'catalog.starter.title' },
  { route: 'Categories', icon: 'shape-outline', titleKey: 'catalog.categories.title' },
  { route: 'QuickKeyOrder', icon: 'view-grid-outline', titleKey: 'catalog.order.title' },
  { route: 'ProductImport', icon: 'file-table-outline', titleKey: 'catalog.importAndExport' },
  { route: 'ArchivedProducts', icon: 'archive-outline', titleKey: 'catalog.archive.title' },
] as const;

export function CatalogMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(route: (typeof ENTRIES)[number]['route']): void {
    setIsOpen(false);
    navigation.navigate(route);
  }

  return (
    <>
      <IconAction icon="dots-vertical" label={t('catalog.menu')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <View>
            {ENTRIES.map(({ route, icon, titleKey }) => (
              <ListRow key={route} icon={icon} title={t(titleKey)} onPress={() => openRoute(route)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
