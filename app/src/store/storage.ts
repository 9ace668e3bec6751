import type { KeyValueStorage } from '@/services/device/device';

/** Returns null for a missing or unreadable value: the secure store throws after a reinstall. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}
