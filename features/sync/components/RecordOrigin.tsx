import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/features/settings/services/labels';
import { useAllBranches } from '@/features/stores/hooks/useStoreDetails';
import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { isolateText } from '@/shared/utils/text';

interface RecordOriginProps {
  entry: Pick<Schemas['FlagResponse'], 'branch_id' | 'device_label'>;
}

export function RecordOrigin({ entry }: RecordOriginProps): ReactNode {
  const { t } = useTranslation();
  const branch = useAllBranches().find(({ id }) => id === entry.branch_id);
  const deviceText = t('sync.origin', { device: isolateText(entry.device_label) });
  return (
    <AppText variant="caption" color="textSecondary">
      {branch ? joinLabels(deviceText, branch.name) : deviceText}
    </AppText>
  );
}
