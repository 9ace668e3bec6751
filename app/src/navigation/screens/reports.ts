import { ACCESS } from '@bekal/core/api/access';
import type { CalendarMonth } from '@bekal/core/dates/calendar';
import type { ReportCategory } from '@bekal/core/reports/categories';
import { OutlookScreen } from '@/screens/account/reports/OutlookScreen';
import { ReportEntriesScreen } from '@/screens/account/reports/ReportEntriesScreen';
import { ReportsScreen } from '@/screens/account/reports/ReportsScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Reports: undefined;
    ReportEntries: { month: CalendarMonth; category: ReportCategory };
    Outlook: undefined;
  }
}

export const reportsScreens = {
  Reports: { component: ReportsScreen, path: 'reports', access: ACCESS.verifiedCustomer },
  ReportEntries: {
    component: ReportEntriesScreen,
    path: 'reports/:month/:category',
    access: ACCESS.verifiedCustomer,
  },
  Outlook: { component: OutlookScreen, path: 'outlook', access: ACCESS.verifiedCustomer },
} satisfies Partial<ScreenDefinitions>;
