import { countDaysBetween, type CalendarDate } from '@bekal/core/dates/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import { getServerToday } from '@/store/connection';

const DUE_SOON_DAYS = 7;

/** Describes `dueDate` relative to the server's today, such as "Due in 3 days" or "2 days late". */
export function useDueStatus(dueDate: CalendarDate): { label: string; tone: Tone } {
  const { t } = useTranslation('loans');
  const count = countDaysBetween(getServerToday(), dueDate);
  if (count < 0) return { label: t('due.late', { count: -count }), tone: 'bad' };
  if (count === 0) return { label: t('due.today'), tone: 'waiting' };
  return { label: t('due.ahead', { count }), tone: count <= DUE_SOON_DAYS ? 'waiting' : 'neutral' };
}

export function DuePill({ dueDate }: { dueDate: CalendarDate }): ReactNode {
  return <Pill {...useDueStatus(dueDate)} />;
}
