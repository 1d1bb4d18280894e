import type {
  ClientPlanEntry,
  DiaryEntry,
  getClientDayRoute,
  listClientScansRoute,
  RouteOutput,
} from '@photo-calorie/api-contract';
import {
  type CalendarDate,
  type CheckResult,
  createPlannedMealRater,
  evaluateChecks,
  type Meal,
  type Profile,
} from '@photo-calorie/domain';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getDay } from '../diary/diary-repository.ts';
import { readMealPlan } from '../meal-plans/meal-plan-repository.ts';
import { findProfile } from '../profiles/profile-repository.ts';
import { listFinishedScans } from '../scans/scan-repository.ts';
import type { LinkedClient } from './coach-tables.ts';

// Access control has admitted the coach to one category. These functions remove from it whatever
// would reveal another category that the client has not granted.

async function findSharedProfile(
  database: Database,
  client: LinkedClient,
): Promise<Profile | null> {
  return client.grants.includes('profileConditions') ? findProfile(database, client) : null;
}

/** A note is free text, such as "no nuts, I am allergic". */
function redactMeal(meal: Meal, { grants }: LinkedClient): Meal {
  return grants.includes('profileConditions') ? meal : { ...meal, notes: [] };
}

function redactEntry(entry: DiaryEntry, client: LinkedClient): DiaryEntry | null {
  switch (entry.type) {
    case 'meal':
      return { ...entry, meal: redactMeal(entry.meal, client) };
    case 'exercise':
      // The suggested calories are the weight multiplied by known factors.
      return client.grants.includes('weight') ? entry : { ...entry, kcalBurned: 0 };
    case 'quickAdd':
    case 'water':
      return entry;
    case 'weight':
      return null;
  }
}

async function getChecksById(
  { database, catalog }: Dependencies,
  client: LinkedClient,
  records: { id: string; meal: Meal }[],
): Promise<Record<string, CheckResult[]>> {
  const profile = await findSharedProfile(database, client);
  if (!profile) return {};
  return Object.fromEntries(
    records.map(({ id, meal }) => [id, evaluateChecks(meal, profile, catalog)]),
  );
}

export async function getClientDay(
  dependencies: Dependencies,
  client: LinkedClient,
  date: CalendarDate,
): Promise<RouteOutput<typeof getClientDayRoute>> {
  const { entries } = await getDay(dependencies.database, client.id, date);
  const mealEntries = entries.filter((entry) => entry.type === 'meal');
  return {
    entries: entries.flatMap((entry) => redactEntry(entry, client) ?? []),
    checksById: await getChecksById(dependencies, client, mealEntries),
  };
}

export async function listClientScans(
  dependencies: Dependencies,
  client: LinkedClient,
  cursor: string | undefined,
): Promise<RouteOutput<typeof listClientScansRoute>> {
  const { scans, nextCursor } = await listFinishedScans(dependencies.database, client.id, cursor);
  return {
    scans: scans.map((scan) => ({ ...scan, meal: redactMeal(scan.meal, client) })),
    nextCursor,
    checksById: await getChecksById(dependencies, client, scans),
  };
}

export async function listClientPlanEntries(
  dependencies: Dependencies,
  client: LinkedClient,
  weekStart: CalendarDate,
): Promise<ClientPlanEntry[]> {
  const { meals } = await readMealPlan(dependencies, client.id, weekStart);
  const profile = await findSharedProfile(dependencies.database, client);
  const rateMeal = createPlannedMealRater(profile, dependencies.catalog);

  return meals.map((meal) => {
    const { date, slot, recipe } = meal;
    const isPortionShared = client.grants.includes('weight');
    // A substitute answers a finding, and its effect on the calories would identify it.
    const { kcal } = rateMeal({
      ...meal,
      portion: isPortionShared ? meal.portion : 1,
      substitutions: profile ? meal.substitutions : [],
    });

    const entry: ClientPlanEntry = { date, slot, recipe, kcal };
    if (isPortionShared) entry.portion = meal.portion;
    // A reason states nutrient amounts, from which the portion follows.
    if (profile) entry.checks = rateMeal(meal).checks.map((check) => ({ ...check, reasons: [] }));
    return entry;
  });
}
