import { ROUTE_TABLE } from '@bekal/core/api/route-table';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './feature';
import { FEATURES } from './feature-list';
import type { Gateways } from './gateways/gateways';
import type { DataContext } from './platform/context';
import { migrateDatabase } from './platform/database/migrate';
import { createHttpServer } from './platform/http/create-http-server';
import { registerWebApp } from './platform/http/web-app';
import { registerWebhooks } from './platform/http/webhooks';
import { createWorker, type Worker } from './platform/jobs/worker';
import { registerRoute } from './register-route';

interface ServerDependencies extends DataContext, Gateways {
  /** The web export to serve under `/app`. */
  webAppDirectory?: string;
}

export interface Server {
  context: ServerContext;
  http: FastifyInstance;
  worker: Worker;
  /** Finishes running requests and jobs, then closes the database. */
  close(): Promise<void>;
}

async function registerFeatures(http: FastifyInstance, context: ServerContext): Promise<void> {
  const implementations = FEATURES.flatMap((feature) => feature.routes ?? []);
  for (const [operationId, route] of Object.entries(ROUTE_TABLE)) {
    const implementation = implementations.find((candidate) => candidate.route === route);
    if (!implementation) throw new Error(`route ${operationId} has no implementation`);
    registerRoute(http, context, operationId, implementation);
  }
  if (implementations.length !== Object.keys(ROUTE_TABLE).length) {
    throw new Error('an implemented route is missing from ROUTE_TABLE, or two routes share a name');
  }
  await registerWebhooks(
    http,
    FEATURES.flatMap((feature) => feature.createWebhooks?.(context) ?? []),
  );
  for (const feature of FEATURES) await feature.registerPages?.(http, context);
}

/** Migrates the database and assembles the API and the worker. The caller starts either or both. */
export async function createServer({
  mail,
  sms,
  bank,
  webAppDirectory,
  ...dataContext
}: ServerDependencies): Promise<Server> {
  const context: ServerContext = { ...dataContext, gateways: { mail, sms, bank } };
  await migrateDatabase(context);

  const http = await createHttpServer(context);
  await registerFeatures(http, context);
  if (webAppDirectory) await registerWebApp(http, webAppDirectory);

  const worker = createWorker(
    context,
    FEATURES.flatMap((feature) => feature.sweeps ?? []),
  );
  return {
    context,
    http,
    worker,
    async close() {
      await Promise.all([http.close(), worker.stop()]);
      await context.db.destroy();
    },
  };
}
