import type { DiaryEntry } from '@photo-calorie/api-contract';
import type { CheckResult } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { LevelSummary } from '../checks/level-badge.tsx';
import { useMealKcalText } from '../meals/use-meal-kcal-text.ts';

export function useEntryTexts(entry: DiaryEntry): { title: string; subtitle?: string } {
  const { t } = useTranslation('diary');
  const { formatAmount } = useFormatters();
  const getKcalText = useMealKcalText();
  switch (entry.type) {
    case 'meal':
      return { title: entry.meal.name, subtitle: getKcalText(entry.meal) };
    case 'quickAdd':
      return {
        title: t('quickAdd'),
        subtitle: `${formatAmount(entry.kcal, 'kcal')} · ${t('notChecked')}`,
      };
    case 'water':
      return { title: formatAmount(entry.ml, 'ml') };
    case 'exercise': {
      const amounts = [formatAmount(entry.minutes, 'min', 1)];
      if (entry.kcalBurned > 0) amounts.push(formatAmount(entry.kcalBurned, 'kcal'));
      return { title: t(`activities.${entry.activity}`), subtitle: amounts.join(' · ') };
    }
    case 'weight':
      return { title: formatAmount(entry.kg, 'kg', 2) };
  }
}

interface EntryRowProps {
  entry: DiaryEntry;
  /** Without them the row shows no level. */
  checkResults?: readonly CheckResult[];
  onPress?: () => void;
  action?: ReactNode;
}

export function EntryRow({ entry, checkResults, onPress, action }: EntryRowProps): ReactNode {
  return (
    <ListRow {...useEntryTexts(entry)} onPress={onPress} action={action}>
      <LevelSummary results={checkResults} />
    </ListRow>
  );
}
