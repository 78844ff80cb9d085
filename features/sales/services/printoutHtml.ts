import { escapeMarkup } from '@/shared/utils/text';

import { LINE_HEIGHT, MILLIMETRES_PER_INCH, type PaperLayout } from './paperLayouts';
import type { Printout, PrintoutRow } from './printout';
import { buildQrSvg } from './qrMatrix';

const CSS_PIXELS_PER_MILLIMETRE = 96 / MILLIMETRES_PER_INCH;

/** Base64 of each TrueType font. */
interface PrintFonts {
  regular: string;
  semiBold: string;
}

export function buildPrintoutHtml(printout: Printout, paper: PaperLayout, fonts: PrintFonts): string {
  const { fileName, title, storeName, headerLines, sections, qrPayload, footerCaptions = [], footer } = printout;
  return `<!DOCTYPE html>
<html lang="ar" dir="rtl">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeMarkup(fileName)}</title>
<style>${buildStyles(paper, fonts)}</style>
</head>
<body>
<header>
${buildTexts('title', [title.ar, title.en])}
${buildTexts('store', [storeName.ar])}
${buildTexts('', [storeName.en])}
${headerLines.map(texts => buildTexts('caption', texts)).join('')}
</header>
${sections.map(rows => `<section>${rows.map(buildRow).join('')}</section>`).join('\n')}
${qrPayload ? `<figure>${buildQrSvg(qrPayload, paper.qrModuleSize * CSS_PIXELS_PER_MILLIMETRE)}</figure>` : ''}
<footer>${buildTexts('caption details', footerCaptions)}${footer ? `<p>${escapeMarkup(footer)}</p>` : ''}</footer>
</body>
</html>`;
}

function buildRow({ label, value, details = [], emphasis }: PrintoutRow): string {
  const mainLine = `<div class="line">${buildTexts('label', [label.ar, label.en])}<bdi class="value">${escapeMarkup(value)}</bdi></div>`;
  return `<div class="row ${emphasis ?? ''}">${mainLine}${buildTexts('caption details', details)}</div>`;
}

/** Each text is a bidirectional isolate, so user text cannot reorder its neighbours. */
function buildTexts(className: string, texts: string[]): string {
  return `<div class="texts ${className}">${texts.map(text => `<bdi>${escapeMarkup(text)}</bdi>`).join('')}</div>`;
}

/**
 * Everything is black, because a thermal printer dithers grey. `@page` has no size: the print dialog chooses the paper,
 * and would scale the QR code to fit a page of another size.
 */
function buildStyles(paper: PaperLayout, fonts: PrintFonts): string {
  return `
@font-face { font-family: Receipt; font-weight: 400; src: url(data:font/ttf;base64,${fonts.regular}); }
@font-face { font-family: Receipt; font-weight: 600; src: url(data:font/ttf;base64,${fonts.semiBold}); }
@page { margin: ${paper.verticalMargin}mm 0; }
body { max-width: ${paper.contentWidth}mm; margin: 0 auto; font: ${paper.fontSize}mm/${LINE_HEIGHT} Receipt, sans-serif;
  color: black; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
header, footer { text-align: center; }
header .texts, footer .texts { justify-content: center; }
section { margin-top: 0.5em; padding-top: 0.5em; border-top: 1px dashed; }
figure { display: flex; justify-content: center; margin: 0.5em 0 0; overflow: hidden; }
svg { flex: none; }
footer p { margin: 0.5em 0 0; white-space: pre-line; unicode-bidi: plaintext; }
figure, .row { break-inside: avoid; }
.texts { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 0.5em; }
.details { column-gap: 1em; }
.line { display: flex; align-items: baseline; gap: 0.5em; }
.label { flex: 1; }
.label bdi + bdi { font-size: 0.9em; font-weight: 400; }
.value { max-width: 55%; }
.caption { font-size: 0.9em; }
.title { font-weight: 600; }
.store, .total { font-size: 1.2em; font-weight: 600; }`;
}
