import type { ServiceContext } from '@/shared/context/ServiceContext';
import type { PrintablePage } from '@/shared/platform/PlatformServices';

import { getPrinterSettings } from '../repositories/printerSettingsRepository';
import { estimatePageHeight, MILLIMETRES_PER_INCH, PAPER_LAYOUTS } from './paperLayouts';
import { buildTextRow, type Printout, translateBilingual } from './printout';
import { buildPrintoutHtml } from './printoutHtml';
import { buildDeviceHeader } from './shiftPrintout';

const POINTS_PER_MILLIMETRE = 72 / MILLIMETRES_PER_INCH;

export async function sendToPrinter(context: ServiceContext, printout: Printout): Promise<void> {
  await context.platform.printing.printPage(await buildPrintablePage(context, printout));
}

export async function shareAsPdf(context: ServiceContext, printout: Printout): Promise<void> {
  await context.platform.printing.sharePdf(await buildPrintablePage(context, printout), `${printout.fileName}.pdf`);
}

export function printTestPage(context: ServiceContext): Promise<void> {
  const paperName = translateBilingual(`sales.printer.paperSizes.${getPrinterSettings(context.database).paperSize}`);
  return sendToPrinter(context, {
    ...buildDeviceHeader(context.database),
    fileName: 'test-page',
    title: translateBilingual('sales.printer.testPage'),
    sections: [[buildTextRow('sales.printer.paperSize', paperName.en)], [buildTextRow('sales.printer.testHint', '')]],
  });
}

export async function buildPrintablePage(
  { database, platform }: ServiceContext,
  printout: Printout
): Promise<PrintablePage> {
  const paper = PAPER_LAYOUTS[getPrinterSettings(database).paperSize];
  const [regular, semiBold] = await Promise.all([
    platform.printing.readFontBase64('regular'),
    platform.printing.readFontBase64('semiBold'),
  ]);
  return {
    html: buildPrintoutHtml(printout, paper, { regular, semiBold }),
    widthPoints: Math.round(paper.width * POINTS_PER_MILLIMETRE),
    heightPoints: Math.round((paper.height ?? estimatePageHeight(printout, paper)) * POINTS_PER_MILLIMETRE),
  };
}
