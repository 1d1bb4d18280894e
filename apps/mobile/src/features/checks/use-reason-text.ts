import {
  type CheckReason,
  type Finding,
  isWarningLevel,
  type LimitedNutrient,
} from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { type AmountReason, listMainSources } from './list-main-sources.ts';
import { getFirstWords, MAX_QUOTE_LENGTH, truncateQuote } from './quoted-text.ts';

const NUTRIENT_UNITS: Record<LimitedNutrient, string> = {
  sodiumMg: 'mg',
  sugar: 'g',
  carbs: 'g',
  satFat: 'g',
  vitaminKUg: 'µg',
};

/** Findings are described in groups instead. */
export type PlainReason = Exclude<CheckReason, Finding>;

interface ReasonText {
  statement: string;
  /** The items to change. */
  cause?: string;
  details?: string;
}

/** Returns the function that turns a reason's code and parameters into sentences. */
export function useReasonText(): (reason: PlainReason) => ReasonText {
  const { t } = useTranslation('checks');
  const { formatAmount, formatList, formatTotal } = useFormatters();

  function describeUnrecognizedWords(subject: string, words: readonly string[]): string {
    if (subject.length <= MAX_QUOTE_LENGTH) {
      return t('doubts.unrecognizedWords', { subject, words: words.join(', ') });
    }
    return t('longTextDoubt', { start: getFirstWords(subject) });
  }

  function describeMainSources(reason: AmountReason): string {
    const unit = NUTRIENT_UNITS[reason.nutrient];
    const itemTexts = listMainSources(reason).map(({ subject, amount }) =>
      t('itemAmount', {
        subject: truncateQuote(subject),
        amount: formatAmount(amount, unit, unit === 'g' ? 1 : 0),
      }),
    );
    return t('mainSources', { items: formatList(itemTexts) });
  }

  function describeAmount(reason: AmountReason): ReasonText {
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
      cause: isWarningLevel(level) ? describeMainSources(reason) : undefined,
      details: details.join(' '),
    };
  }

  return (reason) => {
    switch (reason.code) {
      case 'amount':
        return describeAmount(reason);
      case 'noItems':
      case 'unansweredQuestion':
        return { statement: t(`doubts.${reason.code}`) };
      case 'lowConfidence':
      case 'variableRecipe':
        return {
          statement: t(`doubts.${reason.code}`, { subject: truncateQuote(reason.subject) }),
        };
      case 'unrecognizedWords':
        return { statement: describeUnrecognizedWords(reason.subject, reason.words) };
      case 'unmatchedAllergen':
        return { statement: t('doubts.unmatchedAllergen', { text: reason.text }) };
      case 'unknownAmount':
        return {
          statement: t('doubts.unknownAmount', {
            subject: truncateQuote(reason.subject),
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
