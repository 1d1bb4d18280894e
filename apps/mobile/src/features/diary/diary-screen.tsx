import {
  calculateCalorieTarget,
  type CalendarDate,
  getMealSlotForHour,
  getTrendRange,
  sumEatenNutrients,
} from '@photo-calorie/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/button.tsx';
import { Column } from '../../components/layout.tsx';
import { ProgressBar } from '../../components/progress-bar.tsx';
import { Screen } from '../../components/screen.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { TabParamList } from '../../navigation/root-stack.ts';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useToday } from '../accounts/use-today.ts';
import { CopyDayButton } from './copy-day-button.tsx';
import { DaySyncNotice } from './day-sync-notice.tsx';
import type { CachedDay } from './diary-collection.ts';
import { useDiaryDay, useWeights } from './diary-queries.ts';
import { EditableDay } from './editable-day.tsx';
import { RejectedEntryNotice } from './rejected-entry-notice.tsx';
import { WeightChart } from './trend-charts.tsx';
import { WeekStrip } from './week-strip.tsx';

/** From today on the target follows from the profile, as on Home, even if the day is not loaded. */
function useTargetKcal(day: CachedDay): number | null {
  const { profile } = useAccount();
  const today = useToday();
  return profile && day.date >= today
    ? calculateCalorieTarget(profile, day.date).kcal
    : day.targetKcal;
}

function CalorieProgress({ day }: { day: CachedDay }): ReactNode {
  const { t } = useTranslation('diary');
  const { formatAmount, formatTotal } = useFormatters();
  const targetKcal = useTargetKcal(day);
  const { kcal } = sumEatenNutrients(day.entries);
  if (targetKcal === null) return null;
  return (
    <ProgressBar
      label={t('eaten')}
      valueText={t('amountOfTarget', {
        amount: formatTotal(kcal, 'kcal'),
        target: formatAmount(targetKcal, 'kcal'),
      })}
      ratio={kcal.amount / targetKcal}
    />
  );
}

export function DiaryScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParamList, 'Diary'>): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const navigation = useNavigation();
  const { DatePicker, getTime } = useServices();
  const today = useToday();
  const date = route.params?.selectedOn === today ? route.params.date : today;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { day, query } = useDiaryDay(date);
  const weights = useWeights().records;

  function selectDate(selectedDate: CalendarDate): void {
    tabNavigation.setParams({ date: selectedDate, selectedOn: today });
  }

  function addMeal(): void {
    navigation.navigate('AddMeal', { date, slot: getMealSlotForHour(getTime().getHours()) });
  }

  return (
    <Screen isHeaderless footer={<Button label={t('add.meal')} onPress={addMeal} />}>
      <Column>
        <TabHeader title={t('title')}>
          {date !== today && (
            <Button variant="text" label={t('today')} onPress={() => selectDate(today)} />
          )}
          <IconButton
            icon={ChartLine}
            label={t('trends.title')}
            onPress={() => navigation.navigate('Trends')}
          />
        </TabHeader>
        <WeekStrip
          selectedDate={date}
          today={today}
          onSelect={selectDate}
          onOpenPicker={() => setIsPickerOpen(true)}
        />
      </Column>
      <RejectedEntryNotice shownDate={date} onShowDay={selectDate} />
      <DaySyncNotice day={day} query={query} />
      {/* The list stays usable while the day loads, so that a slow network does not delay logging. */}
      {query.isLoading ? (
        <ProgressBar label={t('eaten')} valueText={t('common:loading')} ratio={0} />
      ) : (
        <CalorieProgress day={day} />
      )}
      <EditableDay day={day} isLoading={query.isLoading} />
      <CopyDayButton day={day} />
      <WeightChart weights={weights} range={getTrendRange('month', today)} />
      {isPickerOpen && (
        <DatePicker
          title={t('date')}
          initialDate={date}
          onSelect={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
