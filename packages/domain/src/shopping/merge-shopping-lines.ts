import { sortBySeverity } from '../checks/check-level.ts';
import { type Aisle, AISLES } from '../foods/food.ts';
import { type ShoppingAmount, sumShoppingAmounts } from './shopping-amounts.ts';
import type { ShoppingLine } from './shopping-line.ts';
import type { ProductResolver, ShoppingProduct } from './shopping-product.ts';

/** What the list shows as one row. */
export interface ShoppingEntry<Line extends ShoppingLine = ShoppingLine> extends ShoppingProduct {
  isChecked: boolean;
  amounts: ShoppingAmount[];
  recipeTitles: string[];
  lines: [Line, ...Line[]];
}

function createEntry<Line extends ShoppingLine>(
  key: string,
  lines: [Line, ...Line[]],
  resolveProduct: ProductResolver,
): ShoppingEntry<Line> {
  // The line with the largest quantity is the most likely to have its name in the plural.
  const mainLine = lines.reduce((largest, line) =>
    (line.quantity ?? 0) > (largest.quantity ?? 0) ? line : largest,
  );
  const allergyResults = lines.flatMap((line) => resolveProduct(line).allergyResult ?? []);
  return {
    ...resolveProduct(mainLine),
    key,
    allergyResult: sortBySeverity(allergyResults)[0] ?? null,
    isChecked: mainLine.isChecked,
    amounts: sumShoppingAmounts(lines),
    recipeTitles: [...new Set(lines.flatMap(({ recipe }) => recipe?.title ?? []))],
    lines,
  };
}

/** Checked and unchecked lines stay apart, so that a newly added amount is still to buy. */
export function mergeShoppingLines<Line extends ShoppingLine>(
  lines: readonly Line[],
  resolveProduct: ProductResolver,
): ShoppingEntry<Line>[] {
  const linesByKey = new Map<string, [Line, ...Line[]]>();
  for (const line of lines) {
    const key = `${line.isChecked ? 'checked' : 'unchecked'}/${resolveProduct(line).key}`;
    const mergedLines = linesByKey.get(key);
    if (mergedLines) mergedLines.push(line);
    else linesByKey.set(key, [line]);
  }
  // Sorting by key puts the varieties of one food next to each other.
  return [...linesByKey]
    .map(([key, mergedLines]) => createEntry(key, mergedLines, resolveProduct))
    .sort((left, right) => (left.key < right.key ? -1 : 1));
}

/** Returns the aisles that have unchecked entries, in the order of a walk through the shop. */
export function groupUncheckedEntries<Entry extends ShoppingEntry>(
  entries: readonly Entry[],
): { aisle: Aisle; entries: Entry[] }[] {
  return AISLES.map((aisle) => ({
    aisle,
    entries: entries.filter((entry) => entry.aisle === aisle && !entry.isChecked),
  })).filter((group) => group.entries.length > 0);
}
