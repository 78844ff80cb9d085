import { sumBy } from '@/shared/utils/decimal';

import type { PaperSize } from '../repositories/printerSettingsRepository';
import type { Printout } from './printout';
import { countQrModules, QUIET_ZONE_MODULES } from './qrMatrix';

/** Lengths are in millimetres. */
export interface PaperLayout {
  width: number;
  /** Absent for a roll, whose page is as long as its content. */
  height?: number;
  /** On a roll, the width of the print head. */
  contentWidth: number;
  verticalMargin: number;
  fontSize: number;
  qrModuleSize: number;
}

export const MILLIMETRES_PER_INCH = 25.4;
export const LINE_HEIGHT = 1.45;
/** One dot of a 203 dpi thermal printer. */
const DOT_SIZE = MILLIMETRES_PER_INCH / 203;
/** An upper estimate of the mean character width, relative to the font size. */
const CHARACTER_WIDTH = 0.55;

export const PAPER_LAYOUTS: Record<PaperSize, PaperLayout> = {
  '58mm': { width: 58, contentWidth: 48, verticalMargin: 3, fontSize: 2.7, qrModuleSize: 4 * DOT_SIZE },
  '80mm': { width: 80, contentWidth: 72, verticalMargin: 4, fontSize: 3.2, qrModuleSize: 5 * DOT_SIZE },
  a4: { width: 210, height: 297, contentWidth: 160, verticalMargin: 14, fontSize: 3.7, qrModuleSize: 4 * DOT_SIZE },
};

/** The PDF renderer needs a height before layout. The estimate is high: a low one would add a second page. */
export function estimatePageHeight(printout: Printout, paper: PaperLayout): number {
  const { title, storeName, headerLines, sections, qrPayload, footerCaptions = [], footer = '' } = printout;
  const texts = [
    ...Object.values(title),
    ...Object.values(storeName),
    ...[...headerLines, footerCaptions].map(line => line.join(' ')),
    ...sections
      .flat()
      .flatMap(({ label, value, details = [] }) => [`${label.ar} ${label.en} ${value}`, details.join(' ')]),
    ...footer.split('\n').map(line => line || ' '),
  ];
  const charactersPerLine = paper.contentWidth / (CHARACTER_WIDTH * paper.fontSize);
  const lineCount = sumBy(texts, text => Math.ceil(text.length / charactersPerLine)) + 2 * sections.length;
  const qrHeight = qrPayload ? (countQrModules(qrPayload) + 2 * QUIET_ZONE_MODULES) * paper.qrModuleSize : 0;
  return lineCount * LINE_HEIGHT * paper.fontSize + qrHeight + 2 * paper.verticalMargin;
}
