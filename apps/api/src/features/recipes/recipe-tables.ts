export interface RecipeTables {}
