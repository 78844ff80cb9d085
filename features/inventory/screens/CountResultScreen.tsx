import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import type { ScreenProps } from '@/shared/navigation/routes';

import { VarianceList } from '../components/VarianceList';
import { useCountVariances } from '../hooks/useStockHistory';

export function CountResultScreen({ route }: ScreenProps<'CountResult'>): ReactNode {
  const { t } = useTranslation();
  const query = useCountVariances(route.params.countId);
  return (
    <Screen title={t('inventory.count.result')} isScrollable={false}>
      <QueryView query={query}>{lines => <VarianceList lines={lines} />}</QueryView>
    </Screen>
  );
}
