import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { layout } from '@/shared/theme/layout';

import { usePrinterSettings } from '../hooks/usePrinterSettings';
import { PAPER_SIZES, type PrinterSettings, updatePrinterSettings } from '../repositories/printerSettingsRepository';
import { printTestPage } from '../services/printing';

export function PrinterSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = usePrinterSettings();
  const saveAction = useAction(({ database }, change: Partial<PrinterSettings>) =>
    updatePrinterSettings(database, change)
  );
  const testAction = useAction(printTestPage);
  return (
    <Screen
      title={t('sales.printer.title')}
      footer={
        <AppButton
          icon="printer-outline"
          label={t('sales.printer.printTestPage')}
          isLoading={testAction.isPending}
          onPress={testAction.run}
        />
      }
    >
      <Card title={t('sales.printer.paperSize')}>
        <View role="radiogroup" aria-label={t('sales.printer.paperSize')} style={layout.wrappingRow}>
          {PAPER_SIZES.map(paperSize => (
            <Chip
              key={paperSize}
              label={t(`sales.printer.paperSizes.${paperSize}`)}
              isSelected={paperSize === settings.paperSize}
              onPress={() => saveAction.run({ paperSize })}
            />
          ))}
        </View>
      </Card>
      <Card isList>
        <ListRow
          title={t('sales.printer.autoPrint')}
          description={t('sales.printer.autoPrintHint')}
          trailing={
            <Switch
              aria-label={t('sales.printer.autoPrint')}
              value={settings.isAutoPrintEnabled}
              onValueChange={isAutoPrintEnabled => saveAction.run({ isAutoPrintEnabled })}
            />
          }
        />
      </Card>
      <Notice tone="info" text={t('sales.printer.connectionHint')} />
    </Screen>
  );
}
