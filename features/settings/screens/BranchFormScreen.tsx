import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useHasRole } from '@/features/auth/hooks/useMember';
import { BranchFields, EMPTY_BRANCH } from '@/features/stores/components/BranchFields';
import { useAllBranches } from '@/features/stores/hooks/useStoreDetails';
import type { Branch } from '@/features/stores/repositories/storeRepository';
import {
  createBranch,
  encodeBranchDetails,
  setBranchActivation,
  updateBranch,
} from '@/features/stores/services/branches';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useServices } from '@/shared/context/useServices';
import type { ScreenProps } from '@/shared/navigation/routes';

import { OnlineFormScreen, type StatusChange } from '../components/OnlineFormScreen';
import { branchFormSchema } from '../services/settingsFields';

export function BranchFormScreen({ route }: ScreenProps<'BranchForm'>): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const isOwner = useHasRole('owner');
  const branch = useAllBranches().find(({ id }) => id === route.params.branchId);
  const [newBranchId] = useState(() => platform.crypto.generateId());
  const form = useForm({
    resolver: zodResolver(branchFormSchema),
    defaultValues: { branch: branch ? encodeBranchDetails(branch) : EMPTY_BRANCH },
  });
  return (
    <OnlineFormScreen
      title={branch?.name ?? t('settings.branches.new')}
      form={form}
      saveValues={(context, values) =>
        branch
          ? updateBranch(context, branch.id, values.branch)
          : createBranch(context, { ...values.branch, id: newBranchId })
      }
      statusChange={branch && isOwner ? buildStatusChange(t, branch) : undefined}
    >
      <AppText color="textSecondary">{t('settings.store.detailsIntro')}</AppText>
      <Card>
        <BranchFields hasNameField={isOwner} />
      </Card>
    </OnlineFormScreen>
  );
}

function buildStatusChange(t: TFunction, { id, isActive }: Branch): StatusChange {
  return {
    label: t(isActive ? 'settings.branches.deactivate' : 'settings.branches.activate'),
    warning: isActive ? t('settings.branches.deactivateWarning') : undefined,
    sendChange: context => setBranchActivation(context, id, !isActive),
  };
}
