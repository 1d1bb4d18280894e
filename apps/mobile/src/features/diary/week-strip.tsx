import { addCalendarDays, type CalendarDate, getWeekStart } from '@photo-calorie/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';

const WEEK_DAY_COUNT = 7;
// Seven columns must fit on a narrow phone; the date above them scales fully.
const MAX_DAY_FONT_SCALE = 1.3;

interface WeekStripProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function WeekStrip({ selectedDate, today, onSelect }: WeekStripProps): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  const colors = useColors();
  const weekStart = getWeekStart(selectedDate);
  const dates = Array.from({ length: WEEK_DAY_COUNT }, (_, index) =>
    addCalendarDays(weekStart, index),
  );
  const isCurrentYear = selectedDate.slice(0, 4) === today.slice(0, 4);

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
          <AppText color="textMuted" aria-live="polite">
            {formatDate(selectedDate, isCurrentYear ? 'full' : 'withYear')}
          </AppText>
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
  days: { gap: 2 },
  day: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
});
