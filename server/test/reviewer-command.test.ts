import { auditRoutes } from '@bekal/core/audit/routes';
import { userRoutes } from '@bekal/core/users/routes';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { runCommand } from './support/commands';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

test('add creates a reviewer and says that going live takes two', async () => {
  const { exitCode, stdout } = await runCommand(environment, 'reviewer', 'add', 'Rina@Bekal.test');
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/^Added rina@bekal.test. Reviewers: 1.\nGoing live takes at least 2/);
});

test("remove ends the reviewer's sessions", async () => {
  const reviewer = await createUser(environment, { role: 'reviewer' });
  await reviewer.callRoute(auditRoutes.listAuditEvents);
  await runCommand(environment, 'reviewer', 'remove', reviewer.email);
  expect((await reviewer.sendRequest(auditRoutes.listAuditEvents)).status).toBe(401);
});

test('add refuses a customer', async () => {
  const customer = await createUser(environment, { role: 'investor' });
  expect(await runCommand(environment, 'reviewer', 'add', customer.email)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('already has the role investor'),
  });
  expect((await customer.callRoute(userRoutes.getProfile)).role).toBe('investor');
});

test('an unknown action prints the usage', async () => {
  expect(await runCommand(environment, 'reviewer', 'promote', 'rina@bekal.test')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Usage: npm run reviewer'),
  });
});
