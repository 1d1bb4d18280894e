import {
  addCalendarDays,
  type CalendarDate,
  getAgeYears,
  getCalendarDate,
  getEatenKcal,
  mapNutrients,
  type NutrientTotal,
  sumBurnedKcal,
  sumEatenNutrients,
  sumWaterMl,
} from '@photo-calorie/domain';
import type { ChatContext, ChatDay } from '../../adapters/vision-model/chat-prompt.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { User } from '../accounts/user-tables.ts';
import { getDay } from '../diary/diary-repository.ts';
import { findProfile } from '../profiles/profile-repository.ts';

const CONTEXT_DAY_COUNT = 7;

function formatTotal({ amount, isComplete }: NutrientTotal): number | string {
  return isComplete ? amount : `at least ${amount}`;
}

async function summarizeDay(
  database: Database,
  userId: string,
  date: CalendarDate,
): Promise<ChatDay> {
  const { entries, targetKcal } = await getDay(database, userId, date);
  const totals = sumEatenNutrients(entries);
  const hasFood = entries.some((entry) => getEatenKcal(entry) !== null);
  return {
    date,
    targetKcal,
    eaten: hasFood ? mapNutrients((key) => formatTotal(totals[key])) : null,
    waterMl: sumWaterMl(entries),
    exerciseKcal: sumBurnedKcal(entries),
  };
}

export async function getChatContext(
  { database, clock }: Dependencies,
  user: User,
): Promise<ChatContext> {
  const profile = await findProfile(database, user);
  if (!profile) throw new ApiError('notFound', 'The member has no profile');

  const today = getCalendarDate(clock.getTime(), user.timeZone);
  const days: ChatDay[] = [];
  // In sequence, so that one question takes one connection of the pool.
  for (let dayOffset = 1 - CONTEXT_DAY_COUNT; dayOffset <= 0; dayOffset += 1) {
    days.push(await summarizeDay(database, user.id, addCalendarDays(today, dayOffset)));
  }

  return {
    profile: {
      sex: profile.sex,
      ageYears: getAgeYears(profile.birthDate, today),
      heightCm: profile.heightCm,
      weightKg: profile.weightKg,
      activityFactor: profile.activityFactor,
      goal: profile.goal,
      allergens: profile.allergens,
      conditions: profile.conditions,
      medications: profile.medications,
      diets: profile.diets,
      dislikes: profile.dislikes,
    },
    days,
  };
}
