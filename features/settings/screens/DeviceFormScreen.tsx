import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/features/auth/hooks/useDevice';
import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';
import type { ScreenProps } from '@/shared/navigation/routes';

import { DeviceSummary } from '../components/DeviceSummary';
import { OnlineFormScreen } from '../components/OnlineFormScreen';
import { renameDevice, retireDevice } from '../services/devices';
import { deviceFormSchema } from '../services/settingsFields';

export function DeviceFormScreen({ route }: ScreenProps<'DeviceForm'>): ReactNode {
  const { t } = useTranslation();
  const { device } = route.params;
  const isOwnDevice = useDevice().id === device.id;
  const form = useForm({ resolver: zodResolver(deviceFormSchema), defaultValues: { label: device.label } });
  return (
    <OnlineFormScreen
      title={device.label}
      form={form}
      saveValues={(context, { label }) => renameDevice(context, device.id, label)}
      statusChange={{
        label: t('settings.devices.retire'),
        warning: t(isOwnDevice ? 'settings.devices.retireOwnWarning' : 'settings.devices.retireWarning'),
        sendChange: context => retireDevice(context, device.id),
      }}
    >
      <Card>
        <FormTextField form={form} name="label" label={t('stores.device.label')} hint={t('stores.device.labelHint')} />
      </Card>
      <Card>
        <DeviceSummary device={device} />
      </Card>
    </OnlineFormScreen>
  );
}
