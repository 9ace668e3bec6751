import type { Target } from '@bekal/core/api/targets';
import { MINUTE_MS } from '@bekal/core/dates/calendar';
import { create } from 'zustand';
import type { KeyValueStorage } from '@/services/device/device';
import { readJson } from './storage';

export interface QuerySnapshot {
  data: unknown;
  isPinned: boolean;
  /** By the device's clock, as TanStack Query expects. */
  updatedAtMs: number;
}

/** A money request that was sent and has no known outcome yet. It never holds the PIN hash. */
export interface PendingRequest {
  idempotencyKey: string;
  summary: string;
  /** What to open on success. A null id stands for the id in the response. */
  target: Target | null;
  /** The draft to delete on success. */
  draftKey?: string;
}

interface UserData {
  snapshots: Record<string, QuerySnapshot>;
  drafts: Record<string, unknown>;
  pendingRequest: PendingRequest | null;
}

const SECTIONS = ['snapshots', 'drafts', 'pendingRequest'] as const;
const MAX_UNPINNED_SNAPSHOTS = 50;
/** A save rewrites every snapshot, which is too slow for each poll that brings the same data. */
const UNCHANGED_SNAPSHOT_SAVE_INTERVAL_MS = MINUTE_MS;

/** The signed-in user's offline cache. Each section is saved under a key of its own. */
export const useUserData = create<UserData>(() => ({
  snapshots: {},
  drafts: {},
  pendingRequest: null,
}));

let owner: { userId: string; storage: KeyValueStorage } | null = null;

function getStorageKey(userId: string, section: keyof UserData): string {
  return `bekal.user.${userId}.${section}`;
}

async function saveSection<Section extends keyof UserData>(
  section: Section,
  value: UserData[Section],
): Promise<void> {
  if (!owner) return;
  useUserData.setState({ [section]: value });
  await owner.storage.setItem(getStorageKey(owner.userId, section), JSON.stringify(value));
}

export async function loadUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  const [snapshots, drafts, pendingRequest] = await Promise.all([
    readJson<UserData['snapshots']>(storage, getStorageKey(userId, 'snapshots')),
    readJson<UserData['drafts']>(storage, getStorageKey(userId, 'drafts')),
    readJson<PendingRequest>(storage, getStorageKey(userId, 'pendingRequest')),
  ]);
  owner = { userId, storage };
  useUserData.setState({ snapshots: snapshots ?? {}, drafts: drafts ?? {}, pendingRequest });
}

export async function eraseUserData(): Promise<void> {
  if (!owner) return;
  const { userId, storage } = owner;
  owner = null;
  useUserData.setState(useUserData.getInitialState());
  await Promise.all(SECTIONS.map((section) => storage.removeItem(getStorageKey(userId, section))));
}

function isSnapshotCurrent(snapshot: QuerySnapshot | undefined, data: unknown): boolean {
  return (
    snapshot !== undefined &&
    Date.now() - snapshot.updatedAtMs < UNCHANGED_SNAPSHOT_SAVE_INTERVAL_MS &&
    JSON.stringify(snapshot.data) === JSON.stringify(data)
  );
}

/** Keeps every pinned snapshot, and the most recently fetched of the others. */
export function saveSnapshot(queryHash: string, data: unknown, isPinned = false): void {
  if (isSnapshotCurrent(useUserData.getState().snapshots[queryHash], data)) return;
  const entries = Object.entries({
    ...useUserData.getState().snapshots,
    [queryHash]: { data, isPinned, updatedAtMs: Date.now() },
  });
  const pinnedEntries = entries.filter(([, snapshot]) => snapshot.isPinned);
  const recentEntries = entries
    .filter(([, snapshot]) => !snapshot.isPinned)
    .sort(([, first], [, second]) => second.updatedAtMs - first.updatedAtMs)
    .slice(0, MAX_UNPINNED_SNAPSHOTS);
  void saveSection('snapshots', Object.fromEntries([...pinnedEntries, ...recentEntries]));
}

export function getDraft<Draft>(draftKey: string): Draft | undefined {
  return useUserData.getState().drafts[draftKey] as Draft | undefined;
}

/** An undefined `draft` deletes it. */
export function saveDraft(draftKey: string, draft: unknown): void {
  void saveSection('drafts', { ...useUserData.getState().drafts, [draftKey]: draft });
}

export function savePendingRequest(pendingRequest: PendingRequest | null): Promise<void> {
  return saveSection('pendingRequest', pendingRequest);
}
