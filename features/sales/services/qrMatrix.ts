import { create } from 'qrcode';

/** At level L the longest payload has 89 modules, which at four dots each fit the 384 dots of a 58 mm printer. */
export const QR_ERROR_CORRECTION = 'L';
export const QUIET_ZONE_MODULES = 4;

/** Returns the number of modules along one side, without the quiet zone. */
export function countQrModules(payload: string): number {
  // The mask does not affect the size, and naming one skips the search for the best.
  return create(payload, { errorCorrectionLevel: QR_ERROR_CORRECTION, maskPattern: 0 }).modules.size;
}

/** Returns an SVG element in which a module is exactly `modulePixels` CSS pixels wide. */
export function buildQrSvg(payload: string, modulePixels: number): string {
  const { size, data } = create(payload, { errorCorrectionLevel: QR_ERROR_CORRECTION }).modules;
  const rowPaths = Array.from({ length: size }, (_, row) => {
    const darkRuns = data
      .subarray(row * size, (row + 1) * size)
      .join('')
      .matchAll(/1+/g);
    return Array.from(darkRuns, run => `M${run.index} ${row}h${run[0].length}v1H${run.index}z`).join('');
  });
  // A viewBox would rescale the modules when the layout rounds the element to whole pixels.
  const side = Math.ceil((size + 2 * QUIET_ZONE_MODULES) * modulePixels);
  const transform = `scale(${modulePixels}) translate(${QUIET_ZONE_MODULES} ${QUIET_ZONE_MODULES})`;
  return `<svg width="${side}" height="${side}" shape-rendering="crispEdges"><path transform="${transform}" d="${rowPaths.join('')}"/></svg>`;
}
