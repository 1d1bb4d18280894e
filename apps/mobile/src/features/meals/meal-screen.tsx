import { MAX_MEAL_NAME_LENGTH } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionScreen } from '../../components/action-screen.tsx';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { LoadingView } from '../../components/state-view.tsx';
import { TextSheet } from '../../components/text-sheet.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useDiscardGuard } from '../../navigation/use-discard-guard.ts';
import { useHasLargeText } from '../../theme/theme.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { CheckCard } from '../checks/check-card.tsx';
import { CheckSummary } from '../checks/check-summary.tsx';
import { useCheckResults } from '../checks/use-check-results.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { UpgradeScanButton } from '../scans/upgrade-scan-button.tsx';
import { SourcesButton } from '../settings/sources-button.tsx';
import { MacroFigures } from './macro-figures.tsx';
import { MealHeader } from './meal-header.tsx';
import { MealItemsSection } from './meal-items-section.tsx';
import { NutrientTable } from './nutrient-table.tsx';
import { PortionControl } from './portion-control.tsx';
import { SaveMealButton } from './save-meal-button.tsx';
import { SlotControl } from './slot-control.tsx';
import { useMealEditor } from './use-meal-editor.ts';
import { useMealSlot } from './use-meal-slot.ts';
import { UsualPortions } from './usual-portions.tsx';

/** The result of a scan or a typed meal, and the editor of a logged one. Each edit re-rates it. */
export function MealScreen({ route, navigation }: ScreenProps<'Meal'>): ReactNode {
  const { meal: initialMeal, scanId, photoUri, remark } = route.params;
  const { t } = useTranslation(['meals', 'common']);
  const hasLargeText = useHasLargeText();
  const { consents, profile } = useAccount();
  const catalog = useFoodCatalog();
  const { meal, portionFactor, setPortionFactor, replaceMeal, setName, enableAllChecks } =
    useMealEditor(initialMeal);
  const results = useCheckResults(meal);
  const canSave = consents.health === true;
  const markSaved = useDiscardGuard(canSave && meal !== initialMeal);
  const [slot, setSlot] = useMealSlot(route.params);
  const [isRenaming, setIsRenaming] = useState(false);
  const isPhotoEstimate = initialMeal.source === 'photo' && !initialMeal.isPortionConfirmed;

  function closeScreen(): void {
    markSaved();
    navigation.popToTop();
  }

  return (
    <ActionScreen
      aboveFooter={canSave && <SlotControl slot={slot} onSelect={setSlot} />}
      footer={
        canSave ? (
          // Saving closes the screen, so it waits until the checks are shown.
          <SaveMealButton
            isDisabled={!results}
            slot={slot}
            params={{ ...route.params, meal }}
            onSaved={closeScreen}
          />
        ) : (
          <Button label={t('common:done')} onPress={closeScreen} />
        )
      }
    >
      <Column gap="md">
        {profile && results && <CheckSummary meal={meal} profile={profile} results={results} />}
        {scanId && <UpgradeScanButton meal={meal} scanId={scanId} onUpgraded={enableAllChecks} />}
        <Card>
          <MealHeader
            meal={meal}
            photoUri={photoUri}
            onRename={canSave ? () => setIsRenaming(true) : undefined}
          />
          {!hasLargeText && <MacroFigures meal={meal} />}
          <PortionControl
            meal={meal}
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
      </Column>
      {results && catalog && (
        <MealItemsSection meal={meal} results={results} catalog={catalog} onChange={replaceMeal} />
      )}
      <NutrientTable portions={meal.items} />
      <Column>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('disclaimer')}
        </AppText>
        <SourcesButton />
      </Column>
      {isRenaming && catalog && (
        <TextSheet
          title={t('rename')}
          label={t('mealName')}
          initialText={meal.name}
          maxLength={MAX_MEAL_NAME_LENGTH}
          isRequired
          onSubmit={(name) => setName(name, catalog)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ActionScreen>
  );
}
