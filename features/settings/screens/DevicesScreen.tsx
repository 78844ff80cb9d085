import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '@/features/auth/hooks/useDevice';
import type { Schemas } from '@/shared/api/types';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconAction } from '@/shared/components/IconAction';
import { Notice } from '@/shared/components/Notice';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { StatusBadge } from '@/shared/components/StatusBadge';
import { useStackNavigation } from '@/shared/navigation/routes';
import { layout } from '@/shared/theme/layout';

import { DeviceSummary } from '../components/DeviceSummary';
import { useDevicesQuery } from '../hooks/useAdministrationQueries';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDevicesQuery();
  return (
    <Screen title={t('settings.menu.Devices')}>
      <Notice tone="info" text={t('settings.devices.addHint')} />
      <QueryView query={query}>
        {devices => devices.map(device => <DeviceCard key={device.id} device={device} />)}
      </QueryView>
    </Screen>
  );
}

function DeviceCard({ device }: { device: Schemas['DeviceResponse'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwnDevice = useDevice().id === device.id;
  return (
    <Card>
      <View style={layout.row}>
        <AppText role="heading" variant="subtitle" style={layout.fill}>
          {device.label}
        </AppText>
        {isOwnDevice && <StatusBadge tone="success" label={t('settings.sections.device')} />}
        {device.retired_at ? (
          <StatusBadge tone="neutral" label={t('settings.devices.retired')} />
        ) : (
          <IconAction
            icon="pencil-outline"
            label={`${t('common.edit')}, ${device.label}`}
            onPress={() => navigation.navigate('DeviceForm', { device })}
          />
        )}
      </View>
      <DeviceSummary device={device} />
    </Card>
  );
}
