import { randomUUID } from 'node:crypto';
import type { DiaryEntry } from '@photo-calorie/api-contract';
import {
  addCalendarDays,
  createTypedMeal,
  type EntryContent,
  estimateBurnedKcal,
  type FoodCatalog,
  getCalendarDate,
  type Meal,
  MEAL_SLOTS,
  type MealSlot,
  type Profile,
  roundToDigits,
  scaleMeal,
  toSystemDate,
} from '@photo-calorie/domain';
import type { Dependencies } from '../src/dependencies.ts';
import type { User } from '../src/features/accounts/user-tables.ts';
import { saveDiaryEntry } from '../src/features/diary/diary-service.ts';
import { insertFavorite } from '../src/features/diary/favorite-repository.ts';
import { saveProfile } from '../src/features/profiles/profile-service.ts';

const HISTORY_DAY_COUNT = 90;
const DAILY_LOSS_KG = 0.035;

// The lists differ in length, so that their combinations rarely repeat.
const WEIGHT_NOISE_KG = [0, 0.3, -0.2, 0.1, 0.5, 0.2, -0.3, -0.1, 0.4, -0.4, 0.1];
const PORTION_FACTORS = [1, 1.1, 0.9, 1, 1.25, 1, 0.95];
const WATER_AMOUNTS_ML = [
  [500, 250, 750],
  [250, 500],
  [500, 500, 750],
  [750, 500],
];
const ACTIVITIES = ['walking', null, 'cycling', null, null, 'yoga', null] as const;

const MENUS: Record<MealSlot, [name: string, text: string][]> = {
  breakfast: [
    ['Porridge with blueberries', '60 g rolled oats, 250 ml milk, 80 g blueberries, 10 g walnuts'],
    ['Yogurt with banana', '250 g yogurt, 1 banana, 30 g almonds'],
    ['Eggs with avocado', '3 eggs, 80 g avocado, 100 g tomatoes'],
  ],
  lunch: [
    ['Chicken with rice', '220 g rice, 150 g chicken breast, 150 g broccoli, 15 g olive oil'],
    ['Quinoa bowl', '200 g quinoa, 150 g chickpeas, 100 g cucumber, 50 g feta, 10 g olive oil'],
    ['Tofu stir-fry', '200 g rice, 180 g tofu, 150 g bell pepper, 15 g tamari, 10 g rapeseed oil'],
    ['Lentil salad', '300 g lentils, 100 g carrots, 60 g mozzarella, 15 g olive oil'],
    ['Potatoes with quark', '400 g potatoes, 200 g quark, 15 g linseed oil'],
  ],
  dinner: [
    ['Salmon with potatoes', '150 g salmon, 250 g potatoes, 150 g spinach, 10 g butter'],
    ['Mushroom omelette', '3 eggs, 150 g mushrooms, 40 g gouda, 200 g potatoes'],
    ['Turkey with sweet potato', '160 g turkey breast, 250 g sweet potato, 15 g olive oil'],
    ['Cod with rice', '200 g cod, 200 g rice, 150 g zucchini, 15 g olive oil'],
  ],
  snack: [
    ['Apple and almonds', '1 apple, 25 g almonds'],
    ['Dark chocolate', '30 g dark chocolate'],
  ],
};

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function createDemoMeal(slot: MealSlot, dayIndex: number, catalog: FoodCatalog): Meal {
  const [name, text] = getCyclicItem(MENUS[slot], dayIndex);
  const result = createTypedMeal(text, catalog);
  if (result.status !== 'parsed') throw new Error(`Parsing "${text}" gave ${result.status}`);
  return scaleMeal({ ...result.meal, name }, getCyclicItem(PORTION_FACTORS, dayIndex));
}

function listDayContents(dayIndex: number, startKg: number, catalog: FoodCatalog): EntryContent[] {
  const isToday = dayIndex === HISTORY_DAY_COUNT;
  const trendKg = startKg - dayIndex * DAILY_LOSS_KG;
  const kg = roundToDigits(trendKg + getCyclicItem(WEIGHT_NOISE_KG, dayIndex), 1);
  const contents: EntryContent[] = [{ type: 'weight', kg }];

  for (const slot of isToday ? MEAL_SLOTS.slice(0, 1) : MEAL_SLOTS) {
    contents.push({ type: 'meal', slot, meal: createDemoMeal(slot, dayIndex, catalog) });
  }
  for (const ml of isToday ? [500] : getCyclicItem(WATER_AMOUNTS_ML, dayIndex)) {
    contents.push({ type: 'water', ml });
  }
  const activity = getCyclicItem(ACTIVITIES, dayIndex);
  if (activity) {
    const minutes = 45;
    const kcalBurned = estimateBurnedKcal(activity, minutes, kg);
    contents.push({ type: 'exercise', activity, minutes, kcalBurned, isKcalEstimated: true });
  }
  return contents;
}

/** Replays three months with the clock on each day, so that every day gets its own target. */
export async function seedDemoDiary(
  dependencies: Dependencies,
  member: User,
  startProfile: Profile,
): Promise<void> {
  const { database, catalog, clock } = dependencies;
  const now = clock.getTime();
  const firstDate = addCalendarDays(getCalendarDate(now, member.timeZone), -HISTORY_DAY_COUNT);

  for (let dayIndex = 0; dayIndex <= HISTORY_DAY_COUNT; dayIndex += 1) {
    const date = addCalendarDays(firstDate, dayIndex);
    const time = dayIndex === HISTORY_DAY_COUNT ? now : toSystemDate(date);
    const dayDependencies = { ...dependencies, clock: { ...clock, getTime: () => time } };
    if (dayIndex === 0) await saveProfile(dayDependencies, member, startProfile);

    for (const content of listDayContents(dayIndex, startProfile.weightKg, catalog)) {
      const fields = { id: randomUUID(), date, updatedAt: time.toISOString(), ...content };
      const entry: DiaryEntry = fields.type === 'meal' ? { ...fields, scanId: null } : fields;
      await saveDiaryEntry(dayDependencies, member, entry);
    }
  }

  for (const slot of MEAL_SLOTS) {
    await insertFavorite(database, member.id, {
      id: randomUUID(),
      updatedAt: now.toISOString(),
      meal: createDemoMeal(slot, 0, catalog),
      scanId: null,
    });
  }
}
