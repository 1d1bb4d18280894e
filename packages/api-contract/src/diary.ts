import { calendarDateSchema, entryContentSchemas, mealSchema } from '@photo-calorie/domain';
import { type } from 'arktype';
import { idParamsSchema, idSchema, type Route, timestampSchema } from './route.ts';

export const MAX_DAY_ENTRY_COUNT = 100;
export const MAX_FAVORITE_MEAL_COUNT = 50;

const recordSchema = type({
  id: idSchema,
  /** The client's time of the last edit. Of two versions of a record, the later one wins. */
  updatedAt: timestampSchema,
});

const entryBaseSchema = recordSchema.merge({ date: calendarDateSchema });

/** Holds its own copy of the meal, so that later changes to a scan do not rewrite history. */
const mealEntrySchema = entryBaseSchema
  .merge(entryContentSchemas.meal)
  .merge({ scanId: idSchema.or('null') });

const weightEntrySchema = entryBaseSchema.merge(entryContentSchemas.weight);

export const diaryEntrySchema = mealEntrySchema
  .or(entryBaseSchema.merge(entryContentSchemas.quickAdd))
  .or(entryBaseSchema.merge(entryContentSchemas.water))
  .or(entryBaseSchema.merge(entryContentSchemas.exercise))
  .or(weightEntrySchema);

const diaryDaySchema = type({
  date: calendarDateSchema,
  /** The target that applied on that date; null without a profile. */
  targetKcal: 'number | null',
  /** In the order of their creation. */
  entries: diaryEntrySchema.array(),
});

const dailyIntakeSchema = type({
  date: calendarDateSchema,
  kcal: { amount: 'number', isComplete: 'boolean' },
  targetKcal: 'number | null',
});

const favoriteMealSchema = recordSchema.merge({ meal: mealSchema, scanId: idSchema.or('null') });

export type MealEntry = typeof mealEntrySchema.infer;
export type WeightEntry = typeof weightEntrySchema.infer;
export type DiaryEntry = typeof diaryEntrySchema.infer;
export type DiaryDay = typeof diaryDaySchema.infer;
export type DailyIntake = typeof dailyIntakeSchema.infer;
export type FavoriteMeal = typeof favoriteMealSchema.infer;

export const getDiaryDayRoute = {
  method: 'GET',
  path: '/v1/diary/days/:date',
  summary: 'Read the entries and the calorie target of one day',
  access: 'consentingMember',
  params: type({ date: calendarDateSchema }),
  response: diaryDaySchema,
} satisfies Route;

export const saveDiaryEntryRoute = {
  method: 'POST',
  path: '/v1/diary/entries',
  summary:
    'Create or replace the entry with that id, unless it is deleted, of another type, or stored in a later version',
  access: 'consentingMember',
  body: diaryEntrySchema,
} satisfies Route;

export const deleteDiaryEntryRoute = {
  method: 'DELETE',
  path: '/v1/diary/entries/:id',
  summary: 'Delete an entry; its id cannot be used again',
  access: 'consentingMember',
  params: idParamsSchema,
} satisfies Route;

export const listWeightsRoute = {
  method: 'GET',
  path: '/v1/diary/weights',
  summary: 'List the weight entries of the last 365 days, oldest first',
  access: 'consentingMember',
  response: type({ entries: weightEntrySchema.array() }),
} satisfies Route;

export const listDailyIntakesRoute = {
  method: 'GET',
  path: '/v1/diary/intakes',
  summary: 'List the calories and the target of those of the last 365 days that have food entries',
  access: 'consentingMember',
  response: type({ days: dailyIntakeSchema.array() }),
} satisfies Route;

export const listRecentMealsRoute = {
  method: 'GET',
  path: '/v1/diary/recent-meals',
  summary: 'List the last entry of each recently logged meal, oldest first',
  access: 'consentingMember',
  response: type({ entries: mealEntrySchema.array() }),
} satisfies Route;

export const listFavoriteMealsRoute = {
  method: 'GET',
  path: '/v1/diary/favorites',
  summary: 'List the favorite meals',
  access: 'consentingMember',
  response: type({ favorites: favoriteMealSchema.array() }),
} satisfies Route;

export const saveFavoriteMealRoute = {
  method: 'POST',
  path: '/v1/diary/favorites',
  summary: 'Create a favorite meal, unless its id has been used',
  access: 'consentingMember',
  body: favoriteMealSchema,
} satisfies Route;

export const deleteFavoriteMealRoute = {
  method: 'DELETE',
  path: '/v1/diary/favorites/:id',
  summary: 'Delete a favorite meal; its id cannot be used again',
  access: 'consentingMember',
  params: idParamsSchema,
} satisfies Route;
