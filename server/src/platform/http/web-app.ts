import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const WEB_APP_PREFIX = '/app';

/** Serves the web export in `directory` under `/app`. Unknown paths get the app, which routes them. */
export async function registerWebApp(http: FastifyInstance, directory: string): Promise<void> {
  http.get('/', { schema: { hide: true } }, (_request, reply) =>
    reply.redirect(`${WEB_APP_PREFIX}/`),
  );
  await http.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root: directory, preCompressed: true });
      scope.setNotFoundHandler((_request, reply) => reply.status(200).sendFile('index.html'));
    },
    { prefix: WEB_APP_PREFIX },
  );
}
