import type { Doubt } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { groupByKey } from './group-by-key.ts';
import { isLongText, truncateQuote } from './quoted-text.ts';

type SentenceKey = Doubt['code'] | 'unrecognizedText';

function getSentenceKey(doubt: Doubt): SentenceKey {
  const isAboutLongText = doubt.code === 'unrecognizedWords' && isLongText(doubt.subject);
  return isAboutLongText ? 'unrecognizedText' : doubt.code;
}

/** Returns one sentence for each kind of doubt, which quotes everything that it applies to. */
export function useDoubtSentences(doubts: readonly Doubt[]): string[] {
  const { t } = useTranslation('checks');
  const { formatList } = useFormatters();

  function quoteText(text: string): string {
    return t('quote', { text: truncateQuote(text) });
  }

  function quoteWords(words: readonly string[], subject: string): string {
    const quotesWholeSubject = isLongText(subject) || words.join(' ') === subject;
    if (quotesWholeSubject) return quoteText(subject);
    return t('wordsInSubject', { words: words.map(quoteText).join(', '), subject });
  }

  function getQuote(doubt: Doubt): string {
    switch (doubt.code) {
      case 'lowConfidence':
      case 'variableRecipe':
      case 'unknownAmount':
        return quoteText(doubt.subject);
      case 'unrecognizedWords':
        return quoteWords(doubt.words, doubt.subject);
      case 'unmatchedAllergen':
        return quoteText(doubt.text);
      case 'noItems':
      case 'noProfile':
      case 'unansweredQuestion':
        return '';
    }
  }

  return groupByKey(doubts, getSentenceKey).map((group) => {
    const quotes = formatList([...new Set(group.map(getQuote))]);
    return t(`doubts.${getSentenceKey(group[0])}`, { quotes });
  });
}
