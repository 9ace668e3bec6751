import { fileURLToPath } from 'node:url';
import { idParamsSchema } from '@bekal/core/api/schemas';
import { getToday } from '@bekal/server/platform/clock';
import type { UploadedFile } from '@bekal/server/platform/http/file-transfer';
import { Eta } from 'eta';
import { fastify, type FastifyError, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Environment } from '../environment';
import { TEST_LOGINS } from '../sample-data/logins';
import { createSampleInvoice, readSamplePhoto } from '../samples/documents';
import { createSampleStatement } from '../samples/statement';
import { loadTestUser, TEST_PIN } from '../scenarios/users';
import { DESK_SECTIONS } from './sections';

const MAX_LISTED_MESSAGES = 50;
const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

const SAMPLE_FILES: Record<
  string,
  (environment: Environment) => Promise<UploadedFile> | UploadedFile
> = {
  'id-card.png': () => readSamplePhoto('id-card.png'),
  'selfie.png': () => readSamplePhoto('selfie.png'),
  'statement.csv': ({ clock }) =>
    createSampleStatement(TEST_LOGINS.owner.businessName, getToday(clock)),
  'invoice.pdf': createSampleInvoice,
};

/** Creates the dev desk. It has no sign-in, so the caller must listen on loopback only. */
export function createDesk(environment: Environment, appUrl: string): FastifyInstance {
  const desk = fastify({ forceCloseConnections: true });
  desk.setErrorHandler((error: FastifyError, _request, reply) =>
    reply
      .status(400)
      .send({ message: error instanceof z.ZodError ? z.prettifyError(error) : error.message }),
  );

  desk.get('/', async (_request, reply) => {
    const logins = Object.values(TEST_LOGINS);
    const sampleNames = Object.keys(SAMPLE_FILES);
    const html = await templates.renderAsync('page', {
      environment,
      appUrl,
      logins,
      sampleNames,
      pin: TEST_PIN,
      sections: DESK_SECTIONS,
    });
    return reply.type('text/html; charset=utf-8').send(html);
  });
  desk.get('/clock', () => ({ now: environment.clock.getNow() }));
  desk.get('/inbox', () => ({
    items: environment.inbox.messages
      .slice(-MAX_LISTED_MESSAGES)
      .reverse()
      .map(({ channel, to, subject, text }) => ({ channel, to, subject, text })),
  }));
  desk.post('/users/:id/token', async (request) => {
    const user = await loadTestUser(environment, idParamsSchema.parse(request.params).id);
    return user.createTokens();
  });

  for (const [name, createFile] of Object.entries(SAMPLE_FILES)) {
    desk.get(`/samples/${name}`, async () => (await createFile(environment)).content);
  }
  for (const action of DESK_SECTIONS.flatMap((section) => section.actions)) {
    desk.post(action.path, (request) => action.runAction(environment, request.body));
  }
  return desk;
}
