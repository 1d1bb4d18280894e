import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountDataParamList } from '../features/account-data/account-data-params.ts';
import type { CoachParamList } from '../features/coaches/coach-params.ts';
import type { DateSelection, DiaryParamList } from '../features/diary/diary-params.ts';
import type { LabParamList } from '../features/labs/lab-params.ts';
import type { MealParamList } from '../features/meals/meal-params.ts';
import type { RecipeImportParamList } from '../features/recipe-imports/recipe-import-params.ts';
import type { RecipeParamList } from '../features/recipes/recipe-params.ts';
import type { ScanParamList } from '../features/scans/scan-params.ts';
import type { SettingsParamList } from '../features/settings/settings-params.ts';
import type { ShoppingParamList } from '../features/shopping/shopping-params.ts';
import type { SubscriptionParamList } from '../features/subscriptions/subscription-params.ts';

export type TabParamList = {
  Home: undefined;
  Diary: DateSelection | undefined;
  Plan: undefined;
  Ask: undefined;
  Settings: undefined;
};

type EntryParamList = {
  Consent: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

type RootStackParamList = EntryParamList &
  ScanParamList &
  MealParamList &
  DiaryParamList &
  RecipeParamList &
  ShoppingParamList &
  RecipeImportParamList &
  LabParamList &
  SubscriptionParamList &
  CoachParamList &
  AccountDataParamList &
  SettingsParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export const RootStack = createNativeStackNavigator<RootStackParamList>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- This is how useNavigation is typed.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
