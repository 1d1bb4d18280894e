import type { CheckResult, Meal } from '@photo-calorie/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card, ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Notice } from '../../components/notice.tsx';
import { Section } from '../../components/section.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { CheckCard } from '../checks/check-card.tsx';
import { MealHeader } from '../meals/meal-header.tsx';
import { NutrientTable } from '../meals/nutrient-table.tsx';

interface ClientMealSheetProps {
  meal: Meal;
  /** Undefined without the `profileConditions` grant. */
  checks: CheckResult[] | undefined;
  onClose: () => void;
}

export function ClientMealSheet({ meal, checks, onClose }: ClientMealSheetProps): ReactNode {
  const { t } = useTranslation(['coaches', 'meals']);
  const { formatAmount } = useFormatters();
  return (
    <Sheet title={t('client.meal')} onClose={onClose}>
      <Card>
        <MealHeader meal={meal} />
        {meal.source === 'photo' && meal.notes.length > 0 && (
          <AppText color="textMuted">{t('meals:notes', { notes: meal.notes.join(' · ') })}</AppText>
        )}
      </Card>
      {checks?.map((result) => (
        <CheckCard key={result.check} result={result} />
      ))}
      {checks && meal.checkScope === 'allergy' && <Notice message={t('client.quickScan')} />}
      {!checks && <Notice icon={Lock} message={t('client.noChecks')} />}
      <Section title={t('meals:items')}>
        <ListCard>
          {meal.items.map(({ name, grams }, index) => (
            <ListRow key={index} title={name} value={formatAmount(grams, 'g', 1)} />
          ))}
        </ListCard>
      </Section>
      <NutrientTable portions={meal.items} />
    </Sheet>
  );
}
