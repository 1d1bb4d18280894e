import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useDiscardGuard } from '../../navigation/use-discard-guard.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { CheckCard } from '../checks/check-card.tsx';
import { useCheckResults } from '../checks/use-check-results.ts';
import { SkippedChecksNotice } from '../scans/skipped-checks-notice.tsx';
import { MealHeader } from './meal-header.tsx';
import { MealItemsSection } from './meal-items-section.tsx';
import { MealNameSheet } from './meal-name-sheet.tsx';
import { NutrientTable } from './nutrient-table.tsx';
import { PortionControl } from './portion-control.tsx';
import { SaveMealFooter } from './save-meal-footer.tsx';
import { useMealEditor } from './use-meal-editor.ts';
import { UsualPortions } from './usual-portions.tsx';

/** The result of a scan or a typed meal, and the editor of a logged one. Each edit re-rates it. */
export function MealScreen({ route, navigation }: ScreenProps<'Meal'>): ReactNode {
  const { meal: initialMeal, scanId, photoUri, remark } = route.params;
  const { t } = useTranslation('meals');
  const { consents } = useAccount();
  const { meal, portionFactor, setPortionFactor, replaceMeal, enableAllChecks } =
    useMealEditor(initialMeal);
  const results = useCheckResults(meal);
  const markSaved = useDiscardGuard(meal !== initialMeal);
  const [isRenaming, setIsRenaming] = useState(false);
  const isPhotoEstimate = initialMeal.source === 'photo' && !initialMeal.isPortionConfirmed;

  function closeScreen(): void {
    markSaved();
    navigation.popToTop();
  }

  return (
    <Screen
      footer={
        consents.health && (
          <SaveMealFooter params={{ ...route.params, meal }} onSaved={closeScreen} />
        )
      }
    >
      <Column gap="md">
        <Card>
          <MealHeader meal={meal} photoUri={photoUri} onRename={() => setIsRenaming(true)} />
          <PortionControl
            isConfirmed={meal.isPortionConfirmed}
            remark={remark}
            factor={portionFactor}
            onSelect={setPortionFactor}
          />
          {consents.health && isPhotoEstimate && (
            <UsualPortions meal={meal} onChange={replaceMeal} />
          )}
        </Card>
        {results ? (
          results.map((result) => <CheckCard key={result.check} result={result} />)
        ) : (
          <LoadingView />
        )}
        {scanId && <SkippedChecksNotice meal={meal} scanId={scanId} onUpgraded={enableAllChecks} />}
      </Column>
      <MealItemsSection meal={meal} onChange={replaceMeal} />
      <NutrientTable portions={meal.items} />
      <Column>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('disclaimer')}
        </AppText>
        <Button
          variant="text"
          label={t('sources')}
          onPress={() => navigation.navigate('Sources')}
        />
      </Column>
      {isRenaming && (
        <MealNameSheet
          name={meal.name}
          onSubmit={(name) => replaceMeal({ ...meal, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
