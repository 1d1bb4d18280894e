import { addCalendarDays, type CalendarDate, getWeekStart } from '@photo-calorie/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../../theme/theme.ts';

const WEEK_DAY_COUNT = 7;
// Seven columns must fit on a narrow phone; the date above them scales fully.
const MAX_DAY_FONT_SCALE = 1.3;
const LONG_DATE_FORMATS = { currentYear: 'full', otherYear: 'withYear' } as const;
const SHORT_DATE_FORMATS = { currentYear: 'short', otherYear: 'shortWithYear' } as const;

interface WeekStripProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** Makes the date above the days a button. */
  onOpenPicker?: () => void;
}

function DateLabel({
  selectedDate,
  today,
  onOpenPicker,
}: Omit<WeekStripProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  const formats = useHasLargeText() ? SHORT_DATE_FORMATS : LONG_DATE_FORMATS;
  const isCurrentYear = selectedDate.slice(0, 4) === today.slice(0, 4);
  const dateText = formatDate(
    selectedDate,
    isCurrentYear ? formats.currentYear : formats.otherYear,
  );
  const label = (
    <AppText color="textMuted" aria-live="polite">
      {dateText}
    </AppText>
  );
  if (!onOpenPicker) return label;

  return (
    <Touchable
      role="button"
      aria-label={t('chooseDate')}
      aria-valuetext={dateText}
      onPress={onOpenPicker}
      style={styles.dateButton}
    >
      <Icon source={Calendar} color="accent" size={18} />
      {label}
    </Touchable>
  );
}

export function WeekStrip({
  selectedDate,
  today,
  onSelect,
  onOpenPicker,
}: WeekStripProps): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  const colors = useColors();
  const weekStart = getWeekStart(selectedDate);
  const dates = Array.from({ length: WEEK_DAY_COUNT }, (_, index) =>
    addCalendarDays(weekStart, index),
  );

  function renderDay(date: CalendarDate): ReactNode {
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatDate(date, 'full')}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          date === today && { backgroundColor: colors.accentSoft },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <AppText
          variant="caption"
          color={isSelected ? 'onAccent' : 'textMuted'}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {formatDate(date, 'weekday')}
        </AppText>
        <AppText
          variant="heading"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column>
      <Row gap="xs">
        <Column fills>
          <DateLabel selectedDate={selectedDate} today={today} onOpenPicker={onOpenPicker} />
        </Column>
        <IconButton
          icon={ChevronLeft}
          label={t('previousWeek')}
          onPress={() => onSelect(addCalendarDays(selectedDate, -WEEK_DAY_COUNT))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextWeek')}
          onPress={() => onSelect(addCalendarDays(selectedDate, WEEK_DAY_COUNT))}
        />
      </Row>
      <Row role="radiogroup" aria-label={t('date')} style={styles.days}>
        {dates.map(renderDay)}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dateButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  days: { gap: 2 },
  day: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
});
