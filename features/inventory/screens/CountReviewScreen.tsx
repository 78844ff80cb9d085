import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { Screen } from '@/shared/components/Screen';
import { useToast } from '@/shared/components/ToastProvider';
import { useAction } from '@/shared/hooks/useAction';
import type { ScreenProps } from '@/shared/navigation/routes';

import { VarianceList } from '../components/VarianceList';
import { useDraftVariances } from '../hooks/useCountDraft';
import { submitCount } from '../services/counts';

export function CountReviewScreen({ navigation }: ScreenProps<'CountReview'>): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const showToast = useToast();
  const lines = useDraftVariances();
  const submit = useAction(context => submitCount(context, actor), {
    onSuccess() {
      showToast(t('inventory.count.submitted'));
      navigation.popTo('Tabs');
    },
  });
  return (
    <Screen
      title={t('inventory.count.review')}
      isScrollable={false}
      footer={<AppButton label={t('inventory.count.submit')} onPress={submit.run} />}
    >
      <VarianceList lines={lines} note={t('inventory.count.reviewNote')} />
    </Screen>
  );
}
