import { type } from 'arktype';
import { AISLES, ANIMAL_SOURCES, FOOD_UNITS } from '../src/foods/food.ts';
import { TRIGGERS } from '../src/foods/triggers.ts';
import { nutrientsPer100gSchema } from '../src/nutrients/nutrients.ts';

const idSchema = type(/^[a-z0-9]+(?:-[a-z0-9]+)*$/);
const namesSchema = type(/^\S(?:.*\S)?$/)
  .array()
  .atLeastLength(1);
const triggersSchema = type.enumerated(...TRIGGERS).array();

const compositionSchema = type({
  nutrientsPer100g: nutrientsPer100gSchema,
  vitaminKUg: 'number >= 0 | null',
  nutrientSource: /^(?:(?:bls|swiss|usda|fndds):\w+|estimate)$/,
});

/** The `Food` type as a runtime schema. The tests apply it, so the app loads the catalog unchecked. */
export const foodSchema = compositionSchema
  .merge({
    id: idSchema,
    names: { de: namesSchema, en: namesSchema },
    'cooked?': compositionSchema,
    triggers: triggersSchema,
    possibleTriggers: triggersSchema,
    'absentTriggers?': triggersSchema,
    ingredientIds: idSchema.array(),
    'possibleIngredientIds?': idSchema.array(),
    'servedWithIds?': idSchema.array(),
    'groupIds?': idSchema.array(),
    hasVariableRecipe: 'boolean',
    'lookalikeId?': idSchema,
    substituteIds: idSchema.array(),
    gramsPerUnit: type.Record(type.enumerated(...FOOD_UNITS), 'number > 0').partial(),
    defaultPortionGrams: 'number > 0',
    aisle: type.enumerated(...AISLES),
    isPackaged: 'boolean',
    animalSources: type.enumerated(...ANIMAL_SOURCES).array(),
  })
  .onDeepUndeclaredKey('reject');
