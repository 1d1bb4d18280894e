import { accountData } from './account-data.ts';
import { auth } from './auth.ts';
import { chat } from './chat.ts';
import { checks } from './checks.ts';
import { coaches } from './coaches.ts';
import { common } from './common.ts';
import { consents } from './consents.ts';
import { diary } from './diary.ts';
import { errors } from './errors.ts';
import { home } from './home.ts';
import { labs } from './labs.ts';
import { mealPlans } from './meal-plans.ts';
import { meals } from './meals.ts';
import { photos } from './photos.ts';
import { profiles } from './profiles.ts';
import { recipeImports } from './recipe-imports.ts';
import { recipes } from './recipes.ts';
import { scans } from './scans.ts';
import { settings } from './settings.ts';
import { shopping } from './shopping.ts';
import { sources } from './sources.ts';
import { subscriptions } from './subscriptions.ts';

/** One namespace a feature. */
export const en = {
  accountData,
  auth,
  chat,
  checks,
  coaches,
  common,
  consents,
  diary,
  errors,
  home,
  labs,
  mealPlans,
  meals,
  photos,
  profiles,
  recipeImports,
  recipes,
  scans,
  settings,
  shopping,
  sources,
  subscriptions,
};
