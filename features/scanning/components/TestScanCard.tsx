import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { CameraScan } from '@/shared/components/CameraScan';
import { Card } from '@/shared/components/Card';
import { TextField } from '@/shared/components/TextField';
import { useServices } from '@/shared/context/useServices';

import { normalizeCode } from '../services/resolveScan';
import type { LabelLayout } from '../services/scaleLabel';
import { ScannerInput } from './ScannerInput';
import { TestScanResult } from './TestScanResult';

interface TestScanCardProps {
  code: string;
  layouts: LabelLayout[];
  onChangeCode: (code: string) => void;
}

export function TestScanCard({ code, layouts, onChangeCode }: TestScanCardProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function handleScan(text: string): void {
    haptics.playFeedback('success');
    setIsCameraOpen(false);
    onChangeCode(normalizeCode(text));
  }

  return (
    <Card title={t('scanning.test.title')}>
      <ScannerInput onScan={handleScan} />
      <TextField
        isLeftToRight
        selectTextOnFocus
        label={t('scanning.test.code')}
        hint={t('scanning.test.hint')}
        keyboardType="number-pad"
        returnKeyType="done"
        value={code}
        onChangeText={text => onChangeCode(normalizeCode(text))}
      />
      {code !== '' && <TestScanResult code={code} layouts={layouts} />}
      {isCameraOpen ? (
        <CameraScan onScan={handleScan} onClose={() => setIsCameraOpen(false)} />
      ) : (
        <AppButton
          variant="tonal"
          icon="barcode-scan"
          label={t('scanning.camera.open')}
          onPress={() => setIsCameraOpen(true)}
        />
      )}
    </Card>
  );
}
