import { createNavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/dates';
import type { Milestone } from '../domain/milestones';
import type { Asking, CardRef } from '../store/advisor';

export type TabName = 'Today' | 'Stack' | 'Calendar' | 'Advisor' | 'Settings';

// Routes carry ids, never names: React Navigation prints a route when it can't handle one.
export type Routes = {
  Tabs: undefined;
  Day: { date: LocalDate };
  Item: { id?: string; card?: CardRef };
  DoseMenu: { date: LocalDate; doseKey: string };
  Celebration: { milestone: Milestone };
  /** What to ask once consent is given: the draft, a ready question, or a failed message. */
  Consent: { asking?: Asking };
  Profile: undefined;
  Backend: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const navigationRef = createNavigationContainerRef<Routes>();

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is told the routes
    interface RootParamList extends Routes {}
  }
}
