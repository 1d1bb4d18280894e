import type { CheckReason, Finding, LimitedNutrient } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';

const NUTRIENT_UNITS: Record<LimitedNutrient, string> = {
  sodiumMg: 'mg',
  sugar: 'g',
  carbs: 'g',
  satFat: 'g',
  vitaminKUg: 'µg',
};

// A longer text, such as the caption of an imported recipe, is not quoted whole.
const MAX_QUOTE_LENGTH = 80;
const QUOTED_WORD_COUNT = 4;

interface ReasonText {
  statement: string;
  details?: string;
}

/** Returns the function that turns a reason's code and parameters into sentences. */
export function useReasonText(): (reason: CheckReason) => ReasonText {
  const { t } = useTranslation('checks');
  const { language, formatAmount, formatTotal } = useFormatters();

  function describeFinding({ concern, evidence, subject, foodPath }: Finding): ReasonText {
    const concernName =
      concern.kind === 'trigger' ? t(`triggers.${concern.trigger}`) : concern.text;
    return {
      statement:
        evidence === 'note' && subject.length > MAX_QUOTE_LENGTH
          ? t('longNote', {
              food: foodPath[0]?.name[language] ?? concernName,
              concern: concernName,
            })
          : t(`evidence.${evidence}`, { subject, concern: concernName }),
      details:
        foodPath.length > 1 ? foodPath.map(({ name }) => name[language]).join(' → ') : undefined,
    };
  }

  function describeUnrecognizedWords(subject: string, words: readonly string[]): string {
    if (subject.length <= MAX_QUOTE_LENGTH) {
      return t('doubts.unrecognizedWords', { subject, words: words.join(', ') });
    }
    return t('longTextDoubt', { start: subject.split(/\s+/, QUOTED_WORD_COUNT).join(' ') });
  }

  function describeAmount(reason: Extract<CheckReason, { code: 'amount' }>): ReasonText {
    const { nutrient, thresholds, level, shouldCheckPortion } = reason;
    const unit = NUTRIENT_UNITS[nutrient];
    const details: string[] = [
      t('thresholds', {
        noteworthy: formatAmount(thresholds.noteworthy, unit),
        critical: formatAmount(thresholds.critical, unit),
      }),
    ];
    if (shouldCheckPortion) details.push(t('checkPortion'));
    if (nutrient === 'vitaminKUg' && level !== 'unremarkable') details.push(t('steadyVitaminK'));
    return {
      statement: `${t(`nutrients.${nutrient}`)}: ${formatTotal(reason, unit, 1)}`,
      details: details.join(' '),
    };
  }

  return (reason) => {
    switch (reason.code) {
      case 'finding':
        return describeFinding(reason);
      case 'amount':
        return describeAmount(reason);
      case 'noItems':
      case 'unansweredQuestion':
        return { statement: t(`doubts.${reason.code}`) };
      case 'lowConfidence':
      case 'variableRecipe':
        return { statement: t(`doubts.${reason.code}`, { subject: reason.subject }) };
      case 'unrecognizedWords':
        return { statement: describeUnrecognizedWords(reason.subject, reason.words) };
      case 'unmatchedAllergen':
        return { statement: t('doubts.unmatchedAllergen', { text: reason.text }) };
      case 'unknownAmount':
        return {
          statement: t('doubts.unknownAmount', {
            subject: reason.subject,
            nutrient: t(`nutrients.${reason.nutrient}`),
          }),
        };
      case 'noProfile': {
        const names = reason.seenAllergens.map((allergen) => t(`allergens.${allergen}`)).join(', ');
        return {
          statement: names ? t('seenAllergens', { names }) : t('noSeenAllergens'),
          details: t('doubts.noProfile'),
        };
      }
      case 'checkedMedications': {
        const pairs = reason.medications
          .map((medication) => t(`medicationPairs.${medication}`))
          .join('; ');
        return { statement: t('checkedMedications', { pairs }), details: t('otherInteractions') };
      }
    }
  };
}
