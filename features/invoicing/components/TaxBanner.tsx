import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { useServices } from '@/shared/context/useServices';
import { documents } from '@/shared/database/schema/invoicing';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { HOUR_MS } from '@/shared/utils/dates';

import { findOldestPendingTime } from '../repositories/documentRepository';

const OVERDUE_AGE_MS = 20 * HOUR_MS;

export function TaxBanner(): ReactNode {
  const { t } = useTranslation();
  const now = useServices().platform.clock.getTime();
  const oldestPendingTime = useLiveQuery([documents], findOldestPendingTime) ?? now;
  if (now - oldestPendingTime < OVERDUE_AGE_MS) return null;
  return <Notice isBanner tone="warning" text={t('onboarding.banner.overdue')} />;
}
