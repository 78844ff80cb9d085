import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/shared/components/AppButton';
import { useAction } from '@/shared/hooks/useAction';
import { layout } from '@/shared/theme/layout';

import { sendToPrinter, shareAsPdf } from '../services/printing';
import type { Printout } from '../services/printout';

interface PrintActionsProps {
  printout: Printout;
  shouldPrintOnMount?: boolean;
}

export function PrintActions({ printout, shouldPrintOnMount = false }: PrintActionsProps): ReactNode {
  const { t } = useTranslation();
  const { run: startPrint, isPending: isPrinting } = useAction(context => sendToPrinter(context, printout));
  const shareAction = useAction(context => shareAsPdf(context, printout));
  const [isAutomatic] = useState(shouldPrintOnMount);

  useEffect(() => {
    if (isAutomatic) startPrint();
  }, [isAutomatic, startPrint]);

  return (
    <View style={layout.row}>
      <AppButton
        variant="tonal"
        icon="printer-outline"
        label={t('sales.receipt.print')}
        isLoading={isPrinting}
        onPress={startPrint}
        style={layout.fill}
      />
      <AppButton
        variant="tonal"
        icon="share-variant-outline"
        label={t('sales.receipt.share')}
        isLoading={shareAction.isPending}
        onPress={shareAction.run}
        style={layout.fill}
      />
    </View>
  );
}
