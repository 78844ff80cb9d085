import type { Product } from '@/features/catalog/repositories/productRepository';
import { findProductByBarcode, findProductByPlu } from '@/features/catalog/services/productLookup';
import { convertAmountToWeight, type LineQuantity } from '@/features/sales/services/cartLines';
import type { Database } from '@/shared/database/database';
import { normalizeDigits } from '@/shared/utils/decimal';
import { RuleError } from '@/shared/utils/errors';
import { QUANTITY_SCALE } from '@/shared/utils/quantity';

import { type LabelLayout, parseScaleLabel, type ScaleLabel } from './scaleLabel';

/** The symbology identifier, such as "]E0", that a scanner can be set to send first. */
const SYMBOLOGY_PATTERN = /^\][A-Za-z]\d/;

export interface ScannedItem {
  product: Product;
  /** Set for a scale label. */
  labelQuantity?: LineQuantity;
}

/** A scanner types through the phone's keyboard layout, which can produce Arabic-Indic digits and direction marks. */
export function normalizeCode(text: string): string {
  return normalizeDigits(text)
    .replace(/[\p{Cc}\p{Cf}]/gu, '')
    .trim()
    .replace(SYMBOLOGY_PATTERN, '');
}

/** A product's own barcode takes precedence over `layouts`. Throws RuleError if `text` identifies nothing to sell. */
export function resolveScan(database: Database, text: string, layouts: readonly LabelLayout[]): ScannedItem {
  const code = normalizeCode(text);
  const barcodeProduct = findProductByBarcode(database, code);
  if (barcodeProduct) return { product: barcodeProduct };
  const label = parseScaleLabel(code, layouts);
  const product = label && findProductByPlu(database, label.plu);
  if (!product) throw new RuleError('scanning.errors.notFound', `No product matches code=${code}`);
  return { product, labelQuantity: computeLabelQuantity(product, label) };
}

function computeLabelQuantity({ sellMode, price }: Product, { layout, value }: ScaleLabel): LineQuantity {
  const isPriceLabel = layout.value_type === 'price';
  if (sellMode === 'weight') return isPriceLabel ? convertAmountToWeight(price, value) : { quantity: value };
  const unitCount = value / price;
  if (isPriceLabel && Number.isInteger(unitCount)) return { quantity: unitCount * QUANTITY_SCALE };
  throw new RuleError(
    'scanning.errors.soldByUnit',
    `${layout.value_type}=${value} is not a whole number of units at price=${price}`
  );
}
