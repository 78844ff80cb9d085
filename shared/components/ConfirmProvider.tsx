import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../theme/layout';
import { requireValue } from '../utils/errors';
import { AppButton } from './AppButton';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  return requireValue(use(ConfirmContext), 'ConfirmProvider');
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmOptions & { resolve: (isConfirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>(options => new Promise(resolve => setRequest({ ...options, resolve })), []);

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <AppDialog title={request.title} onClose={() => answerRequest(false)}>
          {request.message ? <AppText color="textSecondary">{request.message}</AppText> : null}
          <View style={layout.stack}>
            <AppButton
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => answerRequest(true)}
            />
            <AppButton
              variant="text"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={() => answerRequest(false)}
            />
          </View>
        </AppDialog>
      )}
    </ConfirmContext>
  );
}
