import {
  calculateCalorieTarget,
  type CalendarDate,
  listDailyReferences,
  type Profile,
  sumEatenNutrients,
} from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { TargetLimitNotice } from '../../components/target-limit-notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useHasLargeText } from '../../theme/theme.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useToday } from '../accounts/use-today.ts';
import { DaySyncNotice } from '../diary/day-sync-notice.tsx';
import {
  type DiaryDayState,
  useDiaryDay,
  useFavoriteMeals,
  useRecentMeals,
} from '../diary/diary-queries.ts';
import { RejectedEntryNotice } from '../diary/rejected-entry-notice.tsx';
import { RemainingScansText } from '../scans/remaining-scans-text.tsx';
import { ScanButton, ScanHistoryButton } from '../scans/scan-buttons.tsx';
import { DailyReferencesCard } from './daily-references-card.tsx';
import { DaySummaryCard } from './day-summary-card.tsx';
import { TodayMeals } from './today-meals.tsx';
import { WaterCard } from './water-card.tsx';

function TypeMealButton({ label }: { label: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button variant="secondary" label={label} onPress={() => navigation.navigate('TypeMeal')} />
  );
}

interface DayProgressProps extends DiaryDayState {
  profile: Profile;
  /** Shown directly below the day's figures. */
  children: ReactNode;
}

function DayProgress({ day, query, profile, children }: DayProgressProps): ReactNode {
  const totals = sumEatenNutrients(day.entries);
  // From the profile, not from `day`, so that a day that starts offline has a target too.
  const target = calculateCalorieTarget(profile, day.date);
  return (
    <Column gap="md">
      <DaySummaryCard totals={totals} targetKcal={target.kcal} isLoading={query.isLoading} />
      {children}
      <WaterCard day={day} />
      {target.limit && <TargetLimitNotice limit={target.limit} />}
      <DailyReferencesCard
        references={listDailyReferences(totals, profile.conditions, target.kcal)}
      />
    </Column>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { profile } = useAccount();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const { day, query } = useDiaryDay(today);
  // Loaded here, so that both lists are on the phone before it goes offline.
  useRecentMeals();
  useFavoriteMeals();

  function showInDiary(date: CalendarDate): void {
    navigation.navigate('Tabs', { screen: 'Diary', params: { date, selectedOn: today } });
  }

  const fullFooter = (
    <Column gap="xs">
      <Row align="stretch">
        <Column fills>
          <ScanButton />
        </Column>
        <TypeMealButton label={t('typeMeal')} />
      </Row>
      <RemainingScansText />
    </Column>
  );

  return (
    <Screen isHeaderless footer={hasLargeText ? <ScanButton /> : fullFooter}>
      <TabHeader title={t('today')} subtitle={formatDate(today, 'full')}>
        <ScanHistoryButton />
      </TabHeader>
      <RejectedEntryNotice onShowDay={showInDiary} />
      <DaySyncNotice day={day} query={query} />
      {profile && (
        <DayProgress day={day} query={query} profile={profile}>
          {hasLargeText && (
            <Column gap="xs">
              <TypeMealButton label={t('typeMealStandalone')} />
              <RemainingScansText />
            </Column>
          )}
        </DayProgress>
      )}
      <TodayMeals day={day} query={query} />
    </Screen>
  );
}
