import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppButton } from '@/shared/components/AppButton';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { useToast } from '@/shared/components/ToastProvider';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';

import { TaxDocumentRow } from '../components/TaxDocumentRow';
import { useTaxDocuments } from '../hooks/useTaxStatus';
import { canResubmit } from '../services/documentDetails';
import { requestAllResubmissions } from '../services/taxStatus';

export function TaxDocumentsScreen({ route }: ScreenProps<'TaxDocuments'>): ReactNode {
  const { t } = useTranslation();
  const { category } = route.params;
  const query = useTaxDocuments(category);
  const resubmittableCount = query.data?.filter(canResubmit).length ?? 0;
  return (
    <Screen
      isScrollable={false}
      title={t(`onboarding.categories.${category}`)}
      footer={resubmittableCount > 1 && <ResubmitAllButton />}
    >
      <QueryView query={query}>
        {documents =>
          documents.length === 0 ? (
            <EmptyState
              icon="file-check-outline"
              title={t(`onboarding.empty.${category}`)}
              message={t('onboarding.empty.message')}
            />
          ) : (
            <FlashList
              data={documents}
              keyExtractor={item => item.document_id}
              renderItem={({ item }) => <TaxDocumentRow taxDocument={item} />}
              ItemSeparatorComponent={Divider}
              onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ResubmitAllButton(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const action = useAction(requestAllResubmissions, {
    onSuccess: amount => showToast(t('onboarding.resubmitAll.done', { amount })),
  });

  async function confirmResubmission(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('onboarding.resubmitAll.title'),
      message: t('onboarding.resubmitAll.message'),
      confirmLabel: t('onboarding.document.resubmit'),
    });
    if (isConfirmed) action.run();
  }

  return (
    <AppButton label={t('onboarding.resubmitAll.label')} isLoading={action.isPending} onPress={confirmResubmission} />
  );
}
