import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconSource } from '../components/icon.tsx';
import { ScreenErrorBoundary } from '../components/screen-error-boundary.tsx';
import { useAccount } from '../features/accounts/account-queries.ts';
import { ChatScreen } from '../features/chat/chat-screen.tsx';
import { CoachHomeScreen } from '../features/coaches/coach-home-screen.tsx';
import { DiaryScreen } from '../features/diary/diary-screen.tsx';
import { HomeScreen } from '../features/home/home-screen.tsx';
import { QuickScanHomeScreen } from '../features/home/quick-scan-home-screen.tsx';
import { MealPlanScreen } from '../features/meal-plans/meal-plan-screen.tsx';
import { SettingsScreen } from '../features/settings/settings-screen.tsx';
import { DISPLAY_FONT_FAMILY, useColors } from '../theme/theme.ts';
import type { TabParamList } from './root-stack.ts';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconSource): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon source={icon} color={focused ? 'accent' : 'textMuted'} />,
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation(['common', 'coaches']);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { role, consents } = useAccount();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // Android would scale the labels past the bar's edge; iOS enlarges one on a long press.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { fontFamily: DISPLAY_FONT_FAMILY, fontWeight: 'normal', fontSize: 11 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      {role === 'coach' && (
        <Tab.Screen
          name="Home"
          component={CoachHomeScreen}
          options={createTabOptions(t('coaches:home.title'), UsersRound)}
        />
      )}
      {role === 'member' && (
        <Tab.Screen
          name="Home"
          component={consents.health ? HomeScreen : QuickScanHomeScreen}
          options={createTabOptions(t('tabs.home'), House)}
        />
      )}
      {consents.health && (
        <>
          <Tab.Screen
            name="Diary"
            component={DiaryScreen}
            options={createTabOptions(t('tabs.diary'), NotebookText)}
          />
          <Tab.Screen
            name="Plan"
            component={MealPlanScreen}
            options={createTabOptions(t('tabs.plan'), ChefHat)}
          />
          <Tab.Screen
            name="Ask"
            component={ChatScreen}
            options={createTabOptions(t('tabs.ask'), MessageCircle)}
          />
        </>
      )}
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}
