import { createNodeServices } from '@/dev/standIns/createNodeServices';

import { applyLayoutDirection, resolveLanguage } from './language';

test.each([
  ['device', ['en-GB', 'ar-SA'], 'en'],
  ['device', ['ur-PK', 'en-US'], 'en'],
  ['device', ['bn-BD'], 'ar'],
  ['ar', ['en-US'], 'ar'],
] as const)('preference %s on a device with %j gives %s', (preference, deviceLanguages, expectedLanguage) => {
  const platform = createNodeServices();
  platform.app.getDeviceLanguages = () => [...deviceLanguages];
  expect(resolveLanguage(platform, preference)).toBe(expectedLanguage);
});

test('a host that ignores the layout direction is reloaded only once', async () => {
  const platform = createNodeServices();
  const reload = jest.spyOn(platform.app, 'reload');
  await applyLayoutDirection(platform, 'ar');
  await applyLayoutDirection(platform, 'ar');
  expect(reload).toHaveBeenCalledTimes(1);
});
