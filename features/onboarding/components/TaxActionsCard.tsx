import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/features/auth/hooks/useDevice';
import { useSigningState } from '@/features/invoicing/hooks/useIsOnboarded';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useStackNavigation } from '@/shared/navigation/routes';
import { formatDate } from '@/shared/utils/dates';
import { forceLeftToRight } from '@/shared/utils/text';

export function TaxActionsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const signingState = useSigningState();
  const { certificateExpiresAt } = useDevice();
  const date = certificateExpiresAt === null ? undefined : forceLeftToRight(formatDate(certificateExpiresAt));
  return (
    <Card isList>
      {signingState === 'ready' ? (
        <ListRow
          icon="certificate-outline"
          title={t('onboarding.renewal.title')}
          description={date && t('onboarding.renewal.expiry', { date })}
          onPress={() => navigation.navigate('CertificateRenewal')}
        />
      ) : (
        <ListRow
          icon="shield-key-outline"
          title={t('onboarding.title')}
          description={t(`onboarding.errors.${signingState}`)}
          onPress={() => navigation.navigate('DeviceOnboarding')}
        />
      )}
      <ListRow
        icon="folder-zip-outline"
        title={t('onboarding.archive.title')}
        description={t('onboarding.archive.description')}
        onPress={() => navigation.navigate('TaxArchive')}
      />
    </Card>
  );
}
