export interface ShoppingTables {}
