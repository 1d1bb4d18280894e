import type { ScanQuestion } from '@photo-calorie/api-contract';
import {
  type EstimatedItem,
  ITEM_GRAMS_RANGE,
  mapNutrients,
  MAX_MEAL_ITEM_COUNT,
  MAX_MEAL_NAME_LENGTH,
  mealItemSchema,
} from '@photo-calorie/domain';
import { type } from 'arktype';
import type { CompletionClient } from './completion-client.ts';
import { parseReply } from './parse-reply.ts';
import {
  createPhotoCompletionRequest,
  PHOTO_REPLY_LIMITS,
  type PhotoRequest,
} from './photo-prompt.ts';

export interface IdentifiedMeal {
  status: 'done';
  dish: string;
  remark: string;
  items: EstimatedItem[];
}

export type PhotoAnalysis =
  IdentifiedMeal | { status: 'clarify'; question: ScanQuestion } | { status: 'noFood' };

const textSchema = type(/\S/);

// A missing figure or confidence is unknown, not an error: the checks then give no all-clear.
const itemSchema = type(mapNutrients(() => type('number | null')))
  .partial()
  .merge({
    name: mealItemSchema.get('name').and(textSchema),
    grams: type.number.atLeast(ITEM_GRAMS_RANGE.min).atMost(PHOTO_REPLY_LIMITS.itemGrams),
    'confidence?': '0 <= number <= 100 | null',
    'likelyIngredients?': mealItemSchema.get('likelyIngredients'),
  });

const replySchema = type.or(
  { status: "'noFood'" },
  {
    status: "'clarify'",
    question: textSchema.atMostLength(PHOTO_REPLY_LIMITS.questionLength),
    options: textSchema
      .atMostLength(PHOTO_REPLY_LIMITS.nameLength)
      .array()
      .atLeastLength(2)
      .atMostLength(PHOTO_REPLY_LIMITS.optionCount),
  },
  {
    status: "'done'",
    dish: textSchema.atMostLength(MAX_MEAL_NAME_LENGTH),
    'remark?': type.string.atMostLength(PHOTO_REPLY_LIMITS.remarkLength),
    items: itemSchema.array().atLeastLength(1).atMostLength(MAX_MEAL_ITEM_COUNT),
  },
);

function toEstimatedItem(item: typeof itemSchema.infer): EstimatedItem {
  const { name, grams, confidence = null, likelyIngredients = [] } = item;
  return {
    name: name.trim(),
    grams,
    confidence: confidence === null ? null : confidence / 100,
    likelyIngredients,
    nutrients: mapNutrients((key) => item[key] ?? null),
  };
}

export async function analyzePhoto(
  client: CompletionClient,
  request: PhotoRequest,
): Promise<PhotoAnalysis> {
  const replyText = await client.requestCompletion(createPhotoCompletionRequest(request));
  const reply = parseReply(replyText, replySchema);
  switch (reply.status) {
    case 'done':
      return {
        status: 'done',
        dish: reply.dish.trim(),
        remark: reply.remark ?? '',
        items: reply.items.map(toEstimatedItem),
      };
    case 'clarify':
      return { status: 'clarify', question: { text: reply.question, options: reply.options } };
    case 'noFood':
      return { status: 'noFood' };
  }
}
