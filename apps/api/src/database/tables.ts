import type { UserTables } from '../features/accounts/user-tables.ts';
import type { AuthTables } from '../features/auth/auth-tables.ts';
import type { CoachTables } from '../features/coaches/coach-tables.ts';
import type { DiaryTables } from '../features/diary/diary-tables.ts';
import type { LabTables } from '../features/labs/lab-tables.ts';
import type { MealPlanTables } from '../features/meal-plans/meal-plan-tables.ts';
import type { ProfileTables } from '../features/profiles/profile-tables.ts';
import type { RecipeTables } from '../features/recipes/recipe-tables.ts';
import type { ScanTables } from '../features/scans/scan-tables.ts';
import type { ShoppingTables } from '../features/shopping/shopping-tables.ts';
import type { SubscriptionTables } from '../features/subscriptions/subscription-tables.ts';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = UserTables &
  AuthTables &
  ProfileTables &
  ScanTables &
  DiaryTables &
  RecipeTables &
  MealPlanTables &
  ShoppingTables &
  LabTables &
  SubscriptionTables &
  CoachTables;
