import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createOfflineDevice } from '@/dev/standIns/offlineDevice';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

import { ServicesProvider } from '../context/useServices';
import { createTranslator } from '../locales/i18n';
import { SyncBanner } from './SyncBanner';

afterEach(() => jest.useRealTimers());

test('while online, an unsynced sale shows only after the sync has become slow', async () => {
  const device = await createOfflineDevice();
  sellProduct(device, addProduct(device));
  jest.useFakeTimers();
  await render(
    <ServicesProvider value={device}>
      <I18nextProvider i18n={createTranslator('en')}>
        <SyncBanner />
      </I18nextProvider>
    </ServicesProvider>
  );
  expect(screen.queryByRole('alert')).toBeNull();

  await act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByText('1 sale waiting to sync')).toBeOnTheScreen();
});
