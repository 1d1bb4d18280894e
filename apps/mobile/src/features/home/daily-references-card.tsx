import type { DailyReference } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { ProgressBar } from '../../components/progress-bar.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';

export function DailyReferencesCard({ references }: { references: DailyReference[] }): ReactNode {
  const { t } = useTranslation('home');
  const { formatAmount, formatTotal } = useFormatters();
  if (references.length === 0) return null;
  return (
    <Card>
      {references.map(({ nutrient, eatenGrams, referenceGrams }) => (
        <Column key={nutrient} gap="xs">
          <ProgressBar
            label={t(`references.${nutrient}`)}
            valueText={t('references.amount', {
              amount: formatTotal(eatenGrams, 'g', 3),
              reference: formatAmount(referenceGrams, 'g'),
            })}
            ratio={eatenGrams.amount / referenceGrams}
          />
          {nutrient === 'sugar' && (
            <AppText variant="caption" color="textMuted">
              {t('references.sugarNote')}
            </AppText>
          )}
        </Column>
      ))}
    </Card>
  );
}
