export interface MealPlanTables {}
