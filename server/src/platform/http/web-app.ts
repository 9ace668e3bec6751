import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const WEB_APP_PREFIX = '/app';
/** Every file in these directories of the export has a hash of its content in its name. */
const HASHED_DIRECTORY_NAMES = ['_expo', 'assets'];

/** Serves the web export in `directory` under `/app`. Unknown paths get the app, which routes them. */
export async function registerWebApp(http: FastifyInstance, directory: string): Promise<void> {
  for (const path of ['/', '/favicon.ico']) {
    http.get(path, { schema: { hide: true } }, (_request, reply) =>
      reply.redirect(WEB_APP_PREFIX + path),
    );
  }
  for (const name of HASHED_DIRECTORY_NAMES) {
    await http.register(fastifyStatic, {
      root: join(directory, name),
      prefix: `${WEB_APP_PREFIX}/${name}`,
      decorateReply: false,
      immutable: true,
      maxAge: '1y',
      preCompressed: true,
      setHeaders: (response) => void response.setHeader('vary', 'accept-encoding'),
    });
  }
  await http.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root: directory });
      scope.setNotFoundHandler((_request, reply) => reply.status(200).sendFile('index.html'));
    },
    { prefix: WEB_APP_PREFIX },
  );
}
