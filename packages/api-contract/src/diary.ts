import { calendarDateSchema, MEAL_SLOTS, mealSchema } from '@photo-calorie/domain';
import { type } from 'arktype';
import { idParamsSchema, idSchema, type Route, timestampSchema } from './route.ts';

const entryBaseSchema = type({
  id: idSchema,
  date: calendarDateSchema,
  /** The client's time of the last edit. Of two versions of an entry, the later one wins. */
  updatedAt: timestampSchema,
});

/** Holds its own copy of the meal, so that later changes to a scan do not rewrite history. */
const mealEntrySchema = entryBaseSchema.merge({
  type: "'meal'",
  slot: type.enumerated(...MEAL_SLOTS),
  meal: mealSchema,
  scanId: idSchema.or('null'),
});

export const diaryEntrySchema = mealEntrySchema;

const diaryDaySchema = type({
  date: calendarDateSchema,
  /** The target that applied on that date; null without a profile. */
  targetKcal: 'number | null',
  entries: diaryEntrySchema.array(),
});

export type MealEntry = typeof mealEntrySchema.infer;
export type DiaryEntry = typeof diaryEntrySchema.infer;
export type DiaryDay = typeof diaryDaySchema.infer;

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
    'Create or replace the entry with that id, unless it is deleted or stored in a later version',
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
