import type { Trigger } from '../foods/triggers.ts';
import type { FoodMatch } from '../matching/match-foods.ts';
import type { Doubt } from './check-result.ts';
import { hasLowConfidence, type MatchedMeal, type Mention } from './mentions.ts';

function listUnrecognizedWords({ origin, text, textMatch }: Mention): string[] {
  // An item such as "hausgemacht" has no unknown word, but names no food either.
  const namesNoFood = origin === 'item' && textMatch.matches.length === 0;
  return namesNoFood ? [text] : textMatch.unrecognizedWords;
}

export function findRecognitionDoubts({ mentions }: MatchedMeal): Doubt[] {
  const wordsBySubject = new Map<string, Set<string>>();
  for (const mention of mentions) {
    for (const word of listUnrecognizedWords(mention)) {
      const words = wordsBySubject.get(mention.subject) ?? new Set();
      wordsBySubject.set(mention.subject, words.add(word));
    }
  }
  return [...wordsBySubject].map(([subject, words]) => ({
    code: 'unrecognizedWords',
    level: 'notRated',
    subject,
    words: [...words],
  }));
}

/**
 * The figures for the user's own words come from the catalog, and omit the unknown ones. Only a
 * photo's note was read by the model, whose figures cover it.
 */
export function findCompositionDoubts({ meal, mentions }: MatchedMeal): Doubt[] {
  const userMentions = mentions.filter(
    ({ origin, isFromModel }) => !isFromModel && (origin === 'item' || meal.source !== 'photo'),
  );
  return findRecognitionDoubts({ meal, mentions: userMentions });
}

export function findConfidenceDoubts({ meal }: MatchedMeal): Doubt[] {
  const doubts = meal.items
    .filter(hasLowConfidence)
    .map((item): Doubt => ({ code: 'lowConfidence', level: 'notRated', subject: item.name }));
  if (meal.hasUnansweredQuestion) doubts.push({ code: 'unansweredQuestion', level: 'notRated' });
  return doubts;
}

function rulesOutTrigger(match: FoodMatch, trigger: Trigger): boolean {
  return match.clearedTriggers.includes(trigger) || !!match.food.absentTriggers?.includes(trigger);
}

/**
 * Names the foods whose recipe varies. A user's qualifier settles a recipe if it rules out all of
 * `triggers`; null stands for a concern that no qualifier can rule out.
 */
export function findRecipeDoubts(
  { mentions }: MatchedMeal,
  triggers: readonly Trigger[] | null,
): Doubt[] {
  const isSettled = (mention: Mention, match: FoodMatch): boolean =>
    !mention.isFromModel && !!triggers?.every((trigger) => rulesOutTrigger(match, trigger));

  const subjects = mentions
    .filter((mention) =>
      mention.textMatch.matches.some(
        (match) => match.hasVariableRecipe && !isSettled(mention, match),
      ),
    )
    .map((mention) => mention.subject);
  return [...new Set(subjects)].map((subject) => ({
    code: 'variableRecipe',
    level: 'notRated',
    subject,
  }));
}
