import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname, join } from 'node:path';
import { MINUTE_MS, SECOND_MS } from '@bekal/core/dates/calendar';
import pLimit from 'p-limit';
import { RefusalError } from '../../../platform/refusal-error';
import type { ReadRequest, ReadResult } from './read-file';

const DEFAULT_LIMITS = {
  processCount: 2,
  maxQueueLength: 32,
  timeoutMs: 15 * SECOND_MS,
  maxMemoryBytes: 768 * 1024 * 1024,
  idleTimeoutMs: MINUTE_MS,
};
type ReaderLimits = typeof DEFAULT_LIMITS;

/** Resolves with the next message of `child`, or with null if it exits first. */
async function receiveMessage<Message>(child: ChildProcess): Promise<Message | null> {
  const controller = new AbortController();
  try {
    return await Promise.race([
      once(child, 'message', controller).then(([message]) => message as Message),
      once(child, 'exit', controller).then(() => null),
    ]);
  } finally {
    controller.abort();
  }
}

/** The entry point lies beside this module, as TypeScript in the source and as JavaScript in the bundle. */
async function startReader({ maxMemoryBytes }: ReaderLimits): Promise<ChildProcess> {
  const extension = extname(import.meta.filename);
  const entryPath = join(import.meta.dirname, `reader-process${extension}`);
  const child = fork(entryPath, [String(maxMemoryBytes)], {
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    cwd: import.meta.dirname,
    // The process that parses untrusted files gets none of the server's secrets.
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  if ((await receiveMessage(child)) !== 'ready')
    throw new Error(`${entryPath} exited at start with ${child.exitCode ?? child.signalCode}`);
  return child;
}

/** Returns a function that reads files in forked processes, which it reuses while they are warm. */
export function createReaderPool(
  overrides: Partial<ReaderLimits> = {},
): (request: ReadRequest) => Promise<ReadResult> {
  const limits = { ...DEFAULT_LIMITS, ...overrides };
  const runLimited = pLimit(limits.processCount);
  const idleTimers = new Map<ChildProcess, NodeJS.Timeout>();

  async function acquireReader(): Promise<ChildProcess> {
    for (const [child, idleTimer] of idleTimers) {
      clearTimeout(idleTimer);
      idleTimers.delete(child);
      if (child.connected) return child;
    }
    return startReader(limits);
  }

  /** An idle reader does not keep this process alive, and exits when this process does. */
  function releaseReader(child: ChildProcess): void {
    child.unref();
    child.channel?.unref();
    const stopReader = (): void => {
      idleTimers.delete(child);
      child.kill();
    };
    idleTimers.set(child, setTimeout(stopReader, limits.idleTimeoutMs).unref());
  }

  async function readFile(request: ReadRequest): Promise<ReadResult> {
    const child = await acquireReader();
    child.ref();
    const timer = setTimeout(() => child.kill('SIGKILL'), limits.timeoutMs);
    child.send(request, (error) => error && child.kill('SIGKILL'));
    const message = await receiveMessage<ReadResult | Error>(child).finally(() =>
      clearTimeout(timer),
    );
    if (message === null) return { problem: { code: 'statement_too_complex' } };
    if (!child.killed) releaseReader(child);
    if (message instanceof Error) throw message;
    return message;
  }

  return async (request) => {
    if (runLimited.pendingCount >= limits.maxQueueLength)
      throw new RefusalError('statement_reader_busy');
    return runLimited(readFile, request);
  };
}

export const readInSubprocess = createReaderPool();
