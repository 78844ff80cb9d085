import { createHash } from 'node:crypto';

import { requireValue } from '@/shared/utils/errors';

/** A pseudorandom sequence that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns a generator whose sequence does not depend on the draws from this one. */
  createChild(name: string | number): Random {
    return new Random(`${this.seed}/${name}`);
  }

  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number {
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return minimum + (digest.readUIntBE(0, 6) % (maximum - minimum + 1));
  }

  drawBoolean(truePercent = 50): boolean {
    return this.drawInteger(1, 100) <= truePercent;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return requireValue(this.drawOptionalItem(items), 'an item to draw');
  }

  /** Returns undefined if `items` is empty. */
  drawOptionalItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length === 0 ? undefined : items[this.drawInteger(0, items.length - 1)];
  }

  /** Draws without replacement. */
  drawItems<Item>(items: readonly Item[], itemCount: number): Item[] {
    const remainingItems = [...items];
    return items
      .slice(0, itemCount)
      .flatMap(() => remainingItems.splice(this.drawInteger(0, remainingItems.length - 1), 1));
  }
}
