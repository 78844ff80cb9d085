import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { fontAssets } from '@/shared/theme/fontAssets';
import { fonts } from '@/shared/theme/tokens';

import type { PlatformServices, PrintablePage } from '../PlatformServices';
import { sharing } from './files';

/** iOS rejects with this code when the user dismisses the dialog. Android resolves. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

function buildPrintOptions(page: PrintablePage): Print.FilePrintOptions {
  return { html: page.html, width: page.widthPoints, height: page.heightPoints };
}

export const printing: PlatformServices['printing'] = {
  async printPage(page) {
    try {
      await Print.printAsync(buildPrintOptions(page));
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLATION_CODE) throw error;
    }
  },

  async sharePdf(page, fileName) {
    const file = new File((await Print.printToFileAsync(buildPrintOptions(page))).uri);
    const bytes = await file.bytes();
    file.delete();
    await sharing.shareFile({ name: fileName, mimeType: 'application/pdf', bytes });
  },

  async readFontBase64(weight) {
    const asset = await Asset.fromModule(fontAssets[fonts[weight]]).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },
};
