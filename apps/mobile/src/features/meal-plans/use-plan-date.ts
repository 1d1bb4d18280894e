import { type CalendarDate, getPlanWeekStarts, getWeekStart } from '@photo-calorie/domain';
import { useState } from 'react';
import { useToday } from '../accounts/use-today.ts';

type Week = 'current' | 'next';

export interface PlanDateState {
  today: CalendarDate;
  date: CalendarDate;
  week: Week;
  weekStart: CalendarDate;
  selectDate: (date: CalendarDate) => void;
  selectWeek: (week: Week) => void;
}

/** The selected day of this or next week. The selection returns to today at midnight. */
export function usePlanDate(initialDate?: CalendarDate): PlanDateState {
  const today = useToday();
  const [selection, setSelection] = useState({
    today,
    date: initialDate && initialDate > today ? initialDate : today,
  });
  const date = selection.today === today ? selection.date : today;
  const { next } = getPlanWeekStarts(today);
  return {
    today,
    date,
    week: date < next ? 'current' : 'next',
    weekStart: getWeekStart(date),
    selectDate: (newDate) => setSelection({ today, date: newDate }),
    selectWeek: (week) => setSelection({ today, date: week === 'next' ? next : today }),
  };
}
