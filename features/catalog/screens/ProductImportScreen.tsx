import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconAction } from '@/shared/components/IconAction';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useToast } from '@/shared/components/ToastProvider';
import { useAction } from '@/shared/hooks/useAction';
import { useStackNavigation } from '@/shared/navigation/routes';

import { ImportColumns } from '../components/ImportColumns';
import { ImportRows } from '../components/ImportRows';
import {
  type ColumnMapping,
  countChangedRows,
  exportProducts,
  type ImportPreview,
  importProducts,
  pickAndPreviewFile,
  previewImport,
} from '../services/productImport';

interface StepProps {
  onPreview: (preview: ImportPreview | undefined) => void;
}

export function ProductImportScreen(): ReactNode {
  const [preview, setPreview] = useState<ImportPreview>();
  return preview ? <PreviewStep preview={preview} onPreview={setPreview} /> : <FileStep onPreview={setPreview} />;
}

function FileStep({ onPreview }: StepProps): ReactNode {
  const { t } = useTranslation();
  const pickFile = useAction(pickAndPreviewFile, { onSuccess: onPreview, hasInlineError: true });
  const exportFile = useAction(exportProducts);
  const footer = (
    <>
      <AppButton
        icon="file-upload-outline"
        label={t('productImport.chooseFile')}
        isLoading={pickFile.isPending}
        onPress={pickFile.run}
      />
      <AppButton
        variant="tonal"
        icon="export-variant"
        label={t('productImport.export')}
        isLoading={exportFile.isPending}
        onPress={exportFile.run}
      />
    </>
  );
  return (
    <Screen title={t('productImport.title')} footer={footer}>
      <EmptyState icon="file-table-outline" title={t('productImport.heading')} message={t('productImport.intro')} />
      <Notice tone="error" text={pickFile.errorText} />
    </Screen>
  );
}

function PreviewStep({ preview, onPreview }: StepProps & { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { file, result } = preview;
  const hasMissingFields = result.missing_fields.length > 0;
  const changeCount = countChangedRows(result);
  const [isMapping, setIsMapping] = useState(hasMissingFields);
  const changeMapping = useAction((context, mapping: ColumnMapping) => previewImport(context, file, mapping), {
    onSuccess: onPreview,
  });
  const applyImport = useAction(importProducts, {
    onSuccess(productCount) {
      showToast(t('productImport.done', { productCount }));
      navigation.goBack();
    },
  });
  const changeFile = (
    <IconAction
      icon="file-replace-outline"
      label={t('productImport.changeFile')}
      onPress={() => onPreview(undefined)}
    />
  );

  if (isMapping) {
    const footer = (
      <AppButton
        label={t('productImport.showPreview')}
        disabled={hasMissingFields}
        isLoading={changeMapping.isPending}
        onPress={() => setIsMapping(false)}
      />
    );
    return (
      <Screen title={t('productImport.columns')} actions={changeFile} footer={footer}>
        <Notice tone={hasMissingFields ? 'warning' : 'neutral'} text={t('productImport.columnsHint')} />
        <ImportColumns result={result} onChange={changeMapping.run} />
      </Screen>
    );
  }

  const footer = (
    <AppButton
      label={t('productImport.submit')}
      detail={t('common.itemCount', { count: changeCount })}
      disabled={changeCount === 0}
      isLoading={applyImport.isPending}
      onPress={() => applyImport.run(preview)}
    />
  );
  return (
    <Screen title={t('productImport.title')} actions={changeFile} isScrollable={false} footer={footer}>
      <ListRow
        title={file.name}
        description={t('productImport.vatNote')}
        trailing={<Chip label={t('productImport.columns')} onPress={() => setIsMapping(true)} />}
      />
      <ImportRows rows={result.rows} />
    </Screen>
  );
}
