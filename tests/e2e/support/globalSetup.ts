import { startPreviewServer } from '@/dev/scripts/previewServer';
import { startTemporaryServer } from '@/dev/scripts/temporaryServer';

export default async function startServers(): Promise<() => Promise<unknown>> {
  const preview = await startPreviewServer();
  const server = await startTemporaryServer({ hasDemoStore: true });
  process.env.TEST_PREVIEW_URL = preview.url;
  process.env.TEST_SERVER_URL = server.url;
  return () => Promise.all([preview.stop(), server.stop()]);
}
