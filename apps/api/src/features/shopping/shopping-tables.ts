import type { ShoppingItem } from '@photo-calorie/api-contract';
import type { GeneratedAlways } from 'kysely';

export interface ShoppingTables {
  /** The nullable columns are null in the tombstone of a deleted item. */
  shoppingItems: {
    userId: string;
    id: string;
    sequence: GeneratedAlways<number>;
    updatedAt: Date | null;
    item: ShoppingItem | null;
  };
}
