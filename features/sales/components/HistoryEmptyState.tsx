import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { useStackNavigation } from '@/shared/navigation/routes';

import type { SearchResult } from '../services/searchSales';

interface HistoryEmptyStateProps {
  result: SearchResult;
  isSearching: boolean;
}

export function HistoryEmptyState({ result: { issuer, reference }, isSearching }: HistoryEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isManager = useHasRole('manager');
  const role = isManager ? 'manager' : 'cashier';

  if (!isSearching) {
    return (
      <EmptyState
        icon="receipt-text-outline"
        title={t('sales.history.empty')}
        message={t(`sales.history.emptyHints.${role}`)}
      />
    );
  }
  if (!issuer || !reference) {
    const hint = t(`sales.history.notFoundHints.${reference?.type === 'qr' ? 'qr' : role}`);
    return <EmptyState tone="neutral" icon="magnify" title={t('sales.history.notFound')} message={hint} />;
  }
  const names = { device: issuer.label, branch: issuer.branchName };
  return (
    <EmptyState
      tone="info"
      icon="cellphone-link"
      title={t('sales.history.otherDevice', names)}
      message={t(issuer.isRetired ? 'sales.history.retiredDeviceHint' : 'sales.history.otherDeviceHint', names)}
    >
      {issuer.isRetired && isManager && (
        <AppButton
          label={t('sales.history.refundHere')}
          onPress={() => navigation.navigate('OrphanedRefund', { reference })}
        />
      )}
    </EmptyState>
  );
}
