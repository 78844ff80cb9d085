import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { AppDialog } from '@/shared/components/AppDialog';
import { AppText } from '@/shared/components/AppText';
import { Notice } from '@/shared/components/Notice';
import { useServices } from '@/shared/context/useServices';
import { clockWarnings } from '@/shared/database/schema/invoicing';
import { useAction } from '@/shared/hooks/useAction';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { layout } from '@/shared/theme/layout';
import { formatDateTime } from '@/shared/utils/dates';
import { logger } from '@/shared/utils/logger';

import { useServerTime } from '../hooks/useServerTime';
import { type ClockWarning, findClockWarning } from '../repositories/clockWarningRepository';
import { checkClock, confirmClock } from '../services/clockCheck';

export function ClockWarningBanner(): ReactNode {
  const context = useServices();
  const { actorId } = useActor();
  const serverTime = useServerTime();
  const warning = useLiveQuery([clockWarnings], findClockWarning);

  useEffect(() => {
    try {
      checkClock(context, { actorId });
    } catch (error) {
      // A full disk must not take the Checkout screen down.
      logger.error('Clock check failed', error);
    }
  }, [context, actorId, serverTime]);

  return warning && !warning.isConfirmed ? <ClockPrompt reason={warning.reason} /> : null;
}

function ClockPrompt({ reason }: Pick<ClockWarning, 'reason'>): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const actor = useActor();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const confirm = useAction(context => confirmClock(context, actor), { onSuccess: closeDialog });
  const openSettings = useAction(() => platform.app.openSettings(), { onSuccess: closeDialog });
  return (
    <>
      <Notice
        isBanner
        tone="warning"
        icon="clock-alert-outline"
        text={t('onboarding.clock.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog title={t('onboarding.clock.title')} onClose={closeDialog}>
          <View>
            <AppText variant="caption" color="textSecondary" align="center">
              {t('onboarding.clock.deviceTime')}
            </AppText>
            <AppText variant="title" align="center">
              {formatDateTime(platform.clock.getTime())}
            </AppText>
          </View>
          <AppText color="textSecondary">{`${t(`onboarding.clock.${reason}`)} ${t('onboarding.clock.advice')}`}</AppText>
          <View style={layout.stack}>
            <AppButton label={t('onboarding.clock.openSettings')} onPress={() => openSettings.run()} />
            <AppButton variant="text" label={t('onboarding.clock.confirm')} onPress={() => confirm.run()} />
          </View>
        </AppDialog>
      )}
    </>
  );
}
