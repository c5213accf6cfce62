import type { CalendarHabits } from './calendarHabits';

type WithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** In a browser, expo-localization reports neither habit. */
export const readCalendarHabits = (locale: string): CalendarHabits => ({
  firstWeekday: (new Intl.Locale(locale) as WithWeekInfo).getWeekInfo?.().firstDay ?? 1,
  hourCycle: undefined,
});
