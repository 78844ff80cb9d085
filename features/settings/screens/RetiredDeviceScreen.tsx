import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutAction } from '@/features/auth/components/SignOutAction';
import { AppButton } from '@/shared/components/AppButton';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { countUnsyncedRecords, listPendingRecords } from '@/shared/database/outbox';
import { outbox } from '@/shared/database/schema/sync';
import { useAction } from '@/shared/hooks/useAction';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';

import { resetInstall, type SyncRecords } from '../services/resetInstall';

export function RetiredDeviceScreen({ syncRecords }: { syncRecords: SyncRecords }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const action = useAction(async context => {
    const isConfirmed = await confirm({
      title: t('settings.retired.confirmTitle'),
      message: t('settings.retired.confirmMessage'),
      confirmLabel: t('settings.retired.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await resetInstall(context, syncRecords);
  });
  const footer = <AppButton label={t('settings.retired.reset')} isLoading={action.isPending} onPress={action.run} />;
  return (
    <Screen title={t('common.appName')} actions={<SignOutAction />} footer={footer}>
      <EmptyState
        tone="warning"
        icon="cellphone-off"
        title={t('settings.retired.title')}
        message={t('settings.retired.message')}
      >
        <UploadStatus />
      </EmptyState>
    </Screen>
  );
}

function UploadStatus(): ReactNode {
  const { t } = useTranslation();
  const recordCount = useLiveQuery([outbox], countUnsyncedRecords);
  const isUploading = useLiveQuery([outbox], listPendingRecords, 1).length > 0;
  if (recordCount === 0) return <Notice tone="success" text={t('settings.retired.uploaded')} />;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      text={t(isUploading ? 'settings.retired.uploading' : 'settings.retired.refused', { recordCount })}
    />
  );
}
