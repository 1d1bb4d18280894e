import {
  type FoodCatalog,
  type Language,
  type LocalizedText,
  toFoodReference,
} from '@photo-calorie/domain';
import sharp from 'sharp';
import type { CompletionRequest } from '../src/adapters/vision-model/completion-client.ts';
import { LANGUAGE_NAMES } from '../src/adapters/vision-model/language-names.ts';
import type { Clarification } from '../src/adapters/vision-model/photo-prompt.ts';
import { SAMPLE_MEALS, SAMPLE_QUESTION, type SampleMeal } from './sample-meals.ts';

const MIN_SHARPNESS = 0.3;

const SAMPLE_PREFIX: LocalizedText = { de: 'Beispiel', en: 'Sample' };

const SAMPLE_NOTICE: LocalizedText = {
  de: 'Das ist ein Beispiel, nicht dein Foto: Es ist kein Modell verbunden. Echte Ergebnisse liefert „Mahlzeit eintippen“.',
  en: 'This is a sample, not your photo: no model is connected. “Type a meal” gives real results.',
};

async function isBlurred(jpegImage: Buffer | undefined): Promise<boolean> {
  const thumbnail = await sharp(jpegImage).resize(320, 320, { fit: 'inside' }).toBuffer();
  const { sharpness } = await sharp(thumbnail).stats();
  return sharpness < MIN_SHARPNESS;
}

function createQuestionReply(language: Language): object {
  return {
    status: 'clarify',
    question: `${SAMPLE_PREFIX[language]}: ${SAMPLE_QUESTION.text[language]}`,
    options: SAMPLE_QUESTION.options.map((option) => option.text[language]),
  };
}

function createMealReply(
  { dish, items }: SampleMeal,
  language: Language,
  catalog: FoodCatalog,
): object {
  return {
    status: 'done',
    dish: `${SAMPLE_PREFIX[language]}: ${dish[language]}`,
    remark: SAMPLE_NOTICE[language],
    items: items.map(({ foodId, grams, confidence }) => ({
      name: toFoodReference(catalog.getFood(foodId)).name[language],
      grams,
      confidence,
    })),
  };
}

/** Answers with the samples in turn, and with the sample question for every blurred photo. */
export function createFakePhotoAnalysis(
  catalog: FoodCatalog,
): (request: CompletionRequest) => Promise<object> {
  let sharpPhotoCount = 0;

  return async ({ userText, jpegImages }) => {
    const userData = JSON.parse(userText) as { language: string; clarifications: Clarification[] };
    const language = userData.language === LANGUAGE_NAMES.de ? 'de' : 'en';

    const [clarification] = userData.clarifications;
    if (clarification) {
      const { options } = SAMPLE_QUESTION;
      const option =
        options.find(({ text }) => text[language] === clarification.answer) ?? options[0];
      return createMealReply(option.meal, language, catalog);
    }
    if (await isBlurred(jpegImages[0])) return createQuestionReply(language);

    const meal = SAMPLE_MEALS[sharpPhotoCount % (SAMPLE_MEALS.length + 1)];
    sharpPhotoCount += 1;
    return meal ? createMealReply(meal, language, catalog) : createQuestionReply(language);
  };
}
