import { getJakartaDate, type CalendarDate, type Instant } from '@bekal/core/dates/calendar';
import { create } from 'zustand';

interface ConnectionState {
  isOnline: boolean;
  /** The server's clock minus the device's, from the latest response. */
  serverOffsetMs: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  serverOffsetMs: 0,
}));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}

/** Use this instead of `Date.now()`: expiry and "today" follow the server's clock. */
export function getServerNow(): Instant {
  return new Date(Date.now() + useConnectionStore.getState().serverOffsetMs).toISOString();
}

export function getServerToday(): CalendarDate {
  return getJakartaDate(getServerNow());
}
