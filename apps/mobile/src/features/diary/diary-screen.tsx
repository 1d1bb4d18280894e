import {
  calculateCalorieTarget,
  type CalendarDate,
  getMealSlotForHour,
  getTrendRange,
  sumEatenNutrients,
} from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/button.tsx';
import { Column } from '../../components/layout.tsx';
import { ProgressBar } from '../../components/progress-bar.tsx';
import { Screen } from '../../components/screen.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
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

/** A selection lasts until midnight, so that a resumed app logs nothing into an old day. */
function useSelectedDate(today: CalendarDate): [CalendarDate, (date: CalendarDate) => void] {
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  return [
    selection.selectedOn === today ? selection.date : today,
    (date) => setSelection({ date, selectedOn: today }),
  ];
}

/** Today's target follows from the profile, so it is known even if the day is not loaded. */
function useTargetKcal(day: CachedDay): number | null {
  const { profile } = useAccount();
  const today = useToday();
  if (!day.isPartial || day.date !== today || !profile) return day.targetKcal;
  return calculateCalorieTarget(profile, today).kcal;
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

export function DiaryScreen(): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const navigation = useNavigation();
  const { DatePicker, getTime } = useServices();
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { day, query } = useDiaryDay(date);
  const weights = useWeights().records;

  function addMeal(): void {
    navigation.navigate('AddMeal', { date, slot: getMealSlotForHour(getTime().getHours()) });
  }

  return (
    <Screen isHeaderless footer={<Button icon={Plus} label={t('add.meal')} onPress={addMeal} />}>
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
          <IconButton
            icon={Calendar}
            label={t('chooseDate')}
            onPress={() => setIsPickerOpen(true)}
          />
        </TabHeader>
        <WeekStrip selectedDate={date} today={today} onSelect={selectDate} />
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
      <CopyDayButton day={day} onCopied={selectDate} />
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
