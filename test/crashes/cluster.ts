import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { startServerProcess } from '@bekal/dev/server-process/server-process';
import { build } from 'esbuild';
import { sql } from 'kysely';

const ENTRY_PATH = fileURLToPath(new URL('../../dev/server-process/main.ts', import.meta.url));
const BUNDLE_PATH = fileURLToPath(new URL('../../.cache/server-process.mjs', import.meta.url));
const MAX_FAULT_DELAY_MS = 200;

/** npm packages are bundled too, since loading their files is most of a start. */
function buildBundle() {
  return build({
    entryPoints: [ENTRY_PATH],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    format: 'esm',
    minifyWhitespace: true,
    // Node prints the source line of an uncaught error.
    lineLimit: 200,
    // pdfkit and fontkit read their own files; graphile-worker loads typescript only for a config file.
    external: ['pdfkit', 'fontkit', 'typescript'],
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
    logLevel: 'error',
  });
}

/** Starts two API processes and two workers on the database of `environment`. */
export async function startCluster(environment) {
  await buildBundle();
  const startProcess = (role) => {
    const variables = {
      ...environment.variables,
      PGAPPNAME: `cluster-${role}`,
      LOG_LEVEL: 'fatal',
    };
    return startServerProcess({ ...environment, variables }, role, BUNDLE_PATH);
  };
  const startPair = (role) => Promise.all([startProcess(role), startProcess(role)]);
  const processes = { api: await startPair('api'), worker: await startPair('worker') };
  return {
    environment,
    processes,
    startProcess,
    stop: () => Promise.all([...processes.api, ...processes.worker].map((child) => child.kill())),
  };
}

/** Terminates the backends of the processes in `role`, in this cluster's database only. */
async function dropConnections({ environment }, role) {
  const { rows } = await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${`cluster-${role}`}`.execute(
    environment.context.db,
  );
  return rows.length;
}

/**
 * Kills and restarts the two processes in `role` in turn, dropping their database connections before
 * every third kill. Returns the number of connections dropped.
 */
export async function injectFaults(cluster, role, killCount) {
  const pair = cluster.processes[role];
  let droppedCount = 0;
  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    const slot = killIndex % 2;
    // The kill interrupts the sweeps, which rejects this promise.
    if (role === 'worker') pair[slot].runDueWork().catch(() => undefined);
    await setTimeout(randomInt(MAX_FAULT_DELAY_MS));
    if (killIndex % 3 === 0) droppedCount += await dropConnections(cluster, role);
    await setTimeout(randomInt(MAX_FAULT_DELAY_MS));

    if (!pair.every((child) => child.isRunning()))
      throw new Error(`a ${role} process exited by itself`);
    await pair[slot].kill();
    pair[slot] = await cluster.startProcess(role);
  }
  return droppedCount;
}
