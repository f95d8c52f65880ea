import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EntryFields } from '@/domain/entries/editing';
import type { Entry } from '@/domain/records';
import type { Day } from '@/domain/time/calendar';
import type { ReportExport } from '@/state/actions/reports';

export type TabRoutes = {
  Home: undefined;
  Calendar: undefined;
  Log: undefined;
  Reports: undefined;
};

/** An entry to edit, or where and when to add one. */
type EntryParams = ({ entry: Entry } | { entry?: undefined; workplaceId: string; day?: Day }) & {
  /** What the form opens with instead, such as an entry that a restore skipped. */
  proposed?: EntryFields;
};

export type StackRoutes = {
  Guide: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `workplaceId` is preselected in an entry that is added there. */
  Day: { day: Day; workplaceId?: string };
  Entry: EntryParams;
  Settings: undefined;
  Workplaces: undefined;
  /** Null adds a workplace. */
  Workplace: { workplaceId: string | null };
  Limit: undefined;
  Profile: { thenExport?: ReportExport };
  Backup: undefined;
  Restore: undefined;
  Pin: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   This is how React Navigation types `useNavigation`. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
