import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { DataContext, TransactionContext } from '../context';
import { prepareQuery } from './prepared-query';
import { runInTransaction } from './transaction';

type Work<Result> = (context: TransactionContext) => Promise<Result>;

interface Member {
  work: Work<unknown>;
  resolve(result: unknown): void;
}

interface Queue {
  waitingMembers: Member[];
  /** The owners whose work is waiting or running. */
  ownerIds: Set<string>;
  transactionCount: number;
}

/** Node works on one while PostgreSQL works on the other. More would only make each smaller. */
const MAX_TRANSACTION_COUNT = 2;
/** Fewer members than this wait for the running transaction to end. */
const MIN_PARALLEL_MEMBER_COUNT = 6;
const MAX_MEMBER_COUNT = 32;
/** A slower transaction, such as one on a dead connection, no longer holds up the queue. */
const MAX_TURN_MS = 100;

/** Far below `deadlock_timeout`: the members give way before they stall or abort anyone else. */
const limitLockWaits = prepareQuery(() => sql`select set_config('lock_timeout', '50ms', true)`, {
  isDeferred: true,
});

const queuesByContext = new WeakMap<DataContext, Queue>();

function commitTogether(context: DataContext, members: Member[]): Promise<unknown[]> {
  return runInTransaction(context, async (transaction) => {
    await limitLockWaits(transaction.db, {});
    const results = members.map(({ work }) => work(transaction));
    // No member may still be sending statements when a failure releases the connection.
    await Promise.allSettled(results);
    return Promise.all(results);
  });
}

async function runMembers(context: DataContext, members: Member[]): Promise<void> {
  try {
    const results = await commitTogether(context, members);
    members.forEach((member, index) => member.resolve(results[index]));
  } catch {
    for (const member of members) member.resolve(runInTransaction(context, member.work));
  }
}

function canStartTransaction({ waitingMembers, transactionCount }: Queue): boolean {
  const minMemberCount = transactionCount === 0 ? 1 : MIN_PARALLEL_MEMBER_COUNT;
  return waitingMembers.length >= minMemberCount && transactionCount < MAX_TRANSACTION_COUNT;
}

async function drainQueue(context: DataContext, queue: Queue): Promise<void> {
  while (canStartTransaction(queue)) {
    const members = queue.waitingMembers.splice(0, MAX_MEMBER_COUNT);
    queue.transactionCount += 1;
    await Promise.race([runMembers(context, members), sleep(MAX_TURN_MS)]);
    queue.transactionCount -= 1;
  }
}

/**
 * Like `runInTransaction`, but work that arrives together shares one transaction, and with it its
 * batched statements and its disk flush. If any member fails, all roll back and each runs again
 * alone, so a caller sees only its own result or error.
 *
 * Locks do not separate members, so `work` may touch only rows of `ownerId`. It must also tolerate
 * running again after a commit whose acknowledgement was lost.
 */
export function runInSharedTransaction<Result>(
  context: DataContext,
  ownerId: string,
  work: Work<Result>,
): Promise<Result> {
  const queue = queuesByContext.get(context) ?? {
    waitingMembers: [],
    ownerIds: new Set(),
    transactionCount: 0,
  };
  queuesByContext.set(context, queue);
  if (queue.ownerIds.has(ownerId)) return runInTransaction(context, work);

  queue.ownerIds.add(ownerId);
  return new Promise<Result>((resolve) => {
    queue.waitingMembers.push({ work, resolve });
    setImmediate(() => void drainQueue(context, queue));
  }).finally(() => queue.ownerIds.delete(ownerId));
}
