import {
  getJakartaDate,
  SECOND_MS,
  type CalendarDate,
  type Instant,
} from '@bekal/core/dates/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { readJson } from './storage';

interface ConnectionState {
  isOnline: boolean;
  /** The server's clock minus the device's, from the latest response. */
  serverOffsetMs: number;
}

const OFFSET_STORAGE_KEY = 'bekal.serverOffsetMs';
/** A smaller change is network latency, and is not worth a write. */
const MIN_STORED_CHANGE_MS = 2 * SECOND_MS;

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  serverOffsetMs: 0,
}));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}

/** Restores the last known offset, so that an offline start also follows the server's clock. */
export async function loadServerOffset(): Promise<void> {
  const serverOffsetMs = (await readJson<number>(AsyncStorage, OFFSET_STORAGE_KEY)) ?? 0;
  useConnectionStore.setState({ serverOffsetMs });
}

export function updateServerOffset(serverNow: Instant): void {
  const serverOffsetMs = Date.parse(serverNow) - Date.now();
  const changeMs = Math.abs(serverOffsetMs - useConnectionStore.getState().serverOffsetMs);
  useConnectionStore.setState({ serverOffsetMs });
  if (changeMs >= MIN_STORED_CHANGE_MS)
    void AsyncStorage.setItem(OFFSET_STORAGE_KEY, String(serverOffsetMs));
}

/** Use this instead of `Date.now()`: expiry and "today" follow the server's clock. */
export function getServerNow(): Instant {
  return new Date(Date.now() + useConnectionStore.getState().serverOffsetMs).toISOString();
}

export function getServerToday(): CalendarDate {
  return getJakartaDate(getServerNow());
}
