import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { useStackNavigation } from '@/shared/navigation/routes';

import { useMemberBranches } from '../hooks/useMemberBranches';
import type { ReportFilter } from '../services/reportApi';

const LINKS = [
  { name: 'profit', route: 'ProfitReport', icon: 'trending-up' },
  { name: 'waste', route: 'WasteReport', icon: 'trash-can-outline' },
  { name: 'shifts', route: 'ShiftsReport', icon: 'account-clock-outline' },
  { name: 'branches', route: 'BranchesReport', icon: 'storefront-outline' },
  { name: 'vat', route: 'VatReport', icon: 'file-percent-outline' },
] as const;

interface ReportLinksProps {
  filter: ReportFilter;
  negativeStockCount: number;
}

export function ReportLinks({ filter, negativeStockCount }: ReportLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasSeveralBranches = useMemberBranches().length > 1;
  return (
    <>
      {negativeStockCount > 0 && (
        <Notice
          tone="error"
          text={t('reports.negativeStock.summary', { count: negativeStockCount })}
          onPress={() => navigation.navigate('NegativeStockReport', filter)}
        />
      )}
      <Card isList title={t('reports.moreReports')}>
        {LINKS.filter(({ name }) => name !== 'branches' || hasSeveralBranches).map(({ name, route, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`reports.${name}.link`)}
            onPress={() => navigation.navigate(route, filter)}
          />
        ))}
      </Card>
    </>
  );
}
