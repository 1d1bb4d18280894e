import type { Account } from '@photo-calorie/api-contract';
import type { i18n as I18n } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../components/query-fallback.tsx';
import { ScreenErrorBoundary } from '../components/screen-error-boundary.tsx';
import { Screen } from '../components/screen.tsx';
import { renderAccountDataScreens } from '../features/account-data/account-data-screens.tsx';
import { WithdrawalSheet } from '../features/account-data/withdrawal-sheet.tsx';
import { useAccountQuery } from '../features/accounts/account-queries.ts';
import { renderCoachScreens } from '../features/coaches/coach-screens.tsx';
import { ConsentScreen } from '../features/consents/consent-screen.tsx';
import { renderDiaryScreens } from '../features/diary/diary-screens.tsx';
import { renderLabScreens } from '../features/labs/lab-screens.tsx';
import { renderMealScreens } from '../features/meals/meal-screens.tsx';
import { ProfileSetupScreen } from '../features/profiles/profile-setup-screen.tsx';
import { renderRecipeImportScreens } from '../features/recipe-imports/recipe-import-screens.tsx';
import { renderRecipeScreens } from '../features/recipes/recipe-screens.tsx';
import { renderScanScreens } from '../features/scans/scan-screens.tsx';
import {
  renderSettingsScreens,
  renderSourcesScreen,
} from '../features/settings/settings-screens.tsx';
import { renderShoppingScreens } from '../features/shopping/shopping-screens.tsx';
import { PurchaseSync } from '../features/subscriptions/purchase-sync.tsx';
import { renderSubscriptionScreens } from '../features/subscriptions/subscription-screens.tsx';
import { useOutboxSync } from '../services/outbox/use-outbox.ts';
import { useSession } from '../services/session/session.ts';
import { RootStack } from './root-stack.ts';
import { TabNavigator } from './tab-navigator.tsx';
import { STACK_SCREEN_OPTIONS, ThemedNavigation } from './themed-navigation.tsx';

const HEADERLESS = { headerShown: false };

/** The account's state decides which screens exist, so no step can be skipped. */
function renderScreens({ role, consents, profile }: Account, i18n: I18n): ReactNode {
  if (role === 'member' && consents.health === null) {
    return (
      <>
        <RootStack.Screen name="Consent" component={ConsentScreen} options={HEADERLESS} />
        {renderSourcesScreen(i18n.getFixedT(null, 'settings'))}
      </>
    );
  }
  if (consents.health && !profile) {
    return (
      <>
        <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} options={HEADERLESS} />
        {renderSourcesScreen(i18n.getFixedT(null, 'settings'))}
      </>
    );
  }
  return (
    <>
      <RootStack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ ...HEADERLESS, title: i18n.t('back') }}
      />
      {renderScanScreens(i18n.getFixedT(null, 'scans'))}
      {renderMealScreens(i18n.getFixedT(null, 'meals'))}
      {renderDiaryScreens(i18n.getFixedT(null, 'diary'))}
      {renderRecipeScreens(i18n.getFixedT(null, 'recipes'))}
      {renderShoppingScreens(i18n.getFixedT(null, 'shopping'))}
      {renderRecipeImportScreens(i18n.getFixedT(null, 'recipeImports'))}
      {renderLabScreens(i18n.getFixedT(null, 'labs'))}
      {renderSubscriptionScreens(i18n.getFixedT(null, 'subscriptions'))}
      {renderCoachScreens(i18n.getFixedT(null, 'coaches'))}
      {renderAccountDataScreens(i18n.getFixedT(null, 'accountData'))}
      {renderSettingsScreens(i18n.getFixedT(null, 'settings'))}
    </>
  );
}

export function RootNavigator(): ReactNode {
  const { i18n } = useTranslation();
  const accountQuery = useAccountQuery();
  useOutboxSync(useSession().outbox);

  if (!accountQuery.data) {
    return (
      <Screen isHeaderless>
        <QueryFallback query={accountQuery} />
      </Screen>
    );
  }
  return (
    <ThemedNavigation>
      <RootStack.Navigator
        screenOptions={STACK_SCREEN_OPTIONS}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {renderScreens(accountQuery.data, i18n)}
      </RootStack.Navigator>
      {accountQuery.data.role === 'member' && <PurchaseSync />}
      <WithdrawalSheet />
    </ThemedNavigation>
  );
}
