import { randomUUID } from 'node:crypto';

import { fetchLatestDocument } from '@/features/onboarding/services/taxStatus';
import { findSyncState, saveSyncState } from '@/shared/database/syncState';
import { createOnlineDevice } from '@/tests/helpers/onlineDevice';
import { applyDocumentState, waitForDecision } from '@/tests/helpers/reporting';
import { addProduct, sellProduct } from '@/tests/helpers/selling';

test('a restored server does not send ZATCA a document that the device knows as reported', async () => {
  const device = await createOnlineDevice();
  // The fake ZATCA would reject this total if it received the document.
  const receipt = sellProduct(device, addProduct(device, { price: 5_13 }), 1000);
  applyDocumentState(device, receipt.document, { state: 'reported' });
  saveSyncState(device.database, { ...findSyncState(device.database)!, epoch: randomUUID() });

  await waitForDecision(device, sellProduct(device, addProduct(device)).sale.id);

  expect(await fetchLatestDocument(device, receipt.sale.id)).toMatchObject({ state: 'reported' });
});
