import { setUpNewStore } from '../e2e/flows/account';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const FILE_TEXT = 'Name,Price,Barcode\nطماطم,8.50\nخيار,5.00\nموز,6.95\nتمر سكري,20,6.28E+12\nنعناع\n';

test('product import', async ({ app }) => {
  const { t } = app;
  await setUpNewStore(app);
  await app.pressControl(t('common.tabs.products'));
  await app.pressControl(t('catalog.importFile'));
  await captureScreen(app, 'import-start');
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControl(t('productImport.chooseFile')),
  ]);
  await chooser.setFiles({ name: 'items.csv', mimeType: 'text/csv', buffer: Buffer.from(FILE_TEXT) });
  await app.getByText('items.csv').waitFor();
  await captureScreen(app, 'import-preview');
  await app.pressControl(`${t('productImport.actions.skip')} 2`);
  await captureScreen(app, 'import-skipped');
  await app.pressControl(t('productImport.columns'));
  await captureScreen(app, 'import-columns');
});
