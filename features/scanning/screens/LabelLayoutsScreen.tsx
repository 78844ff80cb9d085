import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStoreDetails } from '@/features/stores/hooks/useStoreDetails';
import { updateStoreSettings } from '@/features/stores/services/storeSettings';
import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useToast } from '@/shared/components/ToastProvider';
import { useServices } from '@/shared/context/useServices';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { LayoutSheet } from '../components/LayoutSheet';
import { TestScanCard } from '../components/TestScanCard';
import {
  areLayoutsEqual,
  getLayout,
  LABEL_PREFIXES,
  type LabelLayout,
  parseScaleLabel,
  replaceLayout,
} from '../services/scaleLabel';

export function LabelLayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useStore(useServices().syncStatus, status => status.isOnline);
  const savedLayouts = useStoreDetails().labelLayouts;
  const [draftLayouts, setDraftLayouts] = useState<LabelLayout[]>();
  const [editedPrefix, setEditedPrefix] = useState<string>();
  const [testCode, setTestCode] = useState('');
  const layouts = draftLayouts ?? savedLayouts;
  const hasChanges = !areLayoutsEqual(layouts, savedLayouts);
  const closeScreen = useDiscardGuard(hasChanges);
  const saveLayouts = useAction(context => updateStoreSettings(context, { label_layouts: layouts }), {
    hasInlineError: true,
    onSuccess() {
      showToast(t('scanning.layouts.saved'));
      closeScreen();
    },
  });

  function renderPrefix(prefix: string): ReactNode {
    const layout = getLayout(layouts, prefix);
    return (
      <ListRow
        key={prefix}
        title={t('scanning.layouts.prefixTitle', { prefix })}
        description={t('scanning.layouts.summary', { pluLength: layout.plu_length, valueLength: layout.value_length })}
        value={t(`scanning.segments.${layout.value_type}`)}
        valueColor={layout.value_type === 'price' ? 'warning' : 'onPrimaryContainer'}
        onPress={() => setEditedPrefix(prefix)}
      />
    );
  }

  const footer = (
    <>
      <Notice tone="error" text={saveLayouts.errorText} />
      <AppButton
        label={t('common.save')}
        disabled={!hasChanges}
        isLoading={saveLayouts.isPending}
        onPress={saveLayouts.run}
      />
    </>
  );
  return (
    <Screen title={t('scanning.layouts.title')} footer={footer}>
      {!isOnline && <Notice tone="warning" icon="cloud-off-outline" text={t('scanning.layouts.offline')} />}
      <AppText color="textSecondary">{t('scanning.layouts.introduction')}</AppText>
      <TestScanCard code={testCode} layouts={layouts} onChangeCode={setTestCode} />
      <Card isList title={t('scanning.layouts.listTitle')}>
        {LABEL_PREFIXES.map(renderPrefix)}
      </Card>
      {editedPrefix && (
        <LayoutSheet
          layout={getLayout(layouts, editedPrefix)}
          sampleCode={parseScaleLabel(testCode, layouts)?.layout.prefix === editedPrefix ? testCode : undefined}
          onChange={layout => setDraftLayouts(replaceLayout(layouts, layout))}
          onClose={() => setEditedPrefix(undefined)}
        />
      )}
    </Screen>
  );
}
