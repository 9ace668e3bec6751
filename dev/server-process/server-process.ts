import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Settings } from '@bekal/server/platform/settings';
import type { Environment } from '../environment';
import { findFreePort } from '../ports';

export type ProcessCommand = 'reload_clock' | 'run_due_work';

/** A server in a child process. Await each command before sending the next. */
export interface ServerProcess {
  /** Nothing listens there if the role is `worker`. */
  apiUrl: string;
  /** Reads the clock's offset again. Call it after moving the environment's clock. */
  reloadClock(): Promise<void>;
  /** Reloads the clock, then runs every sweep and job that is due. */
  runDueWork(): Promise<void>;
  isRunning(): boolean;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

/**
 * Starts an API, a worker or both on the database and stand-ins of `environment`.
 * `bundlePath` is a bundle of `main.ts`, which starts faster than the source.
 */
export async function startServerProcess(
  environment: Environment,
  role: Settings['processRole'],
  bundlePath?: string,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const child = fork(bundlePath ?? new URL('main.ts', import.meta.url), {
    execArgv: bundlePath ? [] : ['--import', 'tsx'],
    env: {
      ...process.env,
      ...environment.variables,
      PROCESS_ROLE: role,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
  });
  const exit = once(child, 'exit');

  async function waitForReply(): Promise<void> {
    await Promise.race([once(child, 'message'), exit]);
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`the ${role} process exited with ${exitStatus}`);
  }

  function sendCommand(command: ProcessCommand): Promise<void> {
    child.send(command);
    return waitForReply();
  }

  await waitForReply();
  return {
    apiUrl: `http://127.0.0.1:${port}`,
    reloadClock: () => sendCommand('reload_clock'),
    runDueWork: () => sendCommand('run_due_work'),
    isRunning: () => child.connected,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
