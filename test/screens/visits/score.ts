import { loanRoutes } from '@bekal/core/loans/routes';
import { scoreRoutes } from '@bekal/core/score/routes';
import { readSamplePhoto } from '@bekal/dev/samples/documents';
import { createSampleStatement } from '@bekal/dev/samples/statement';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { uploadStatement } from '@bekal/dev/scenarios/statements';
import { createUser } from '@bekal/dev/scenarios/users';
import { getToday } from '@bekal/server/platform/clock';
import { readFixture } from '../../../server/test/support/statements';
import { tapButton } from '../../e2e/support/actions';
import type { ScreenVisits } from '../visit';

async function createOwnerWith(environment, files = []) {
  const owner = await createUser(environment, { role: 'business', businessName: 'Bengkel Cahaya' });
  const docs = [];
  for (const file of files) docs.push(await uploadStatement(owner, file));
  return { owner, docs };
}

/** A statement of another holder with an edited amount, a locked PDF and a photo. */
function createOwnerWithProblems(environment) {
  const { content } = createSampleStatement('Agus Salim', getToday(environment.clock), 'fair');
  return createOwnerWith(environment, [
    { ...readSamplePhoto('id-card.png'), fileName: 'buku-tabungan.png' },
    {
      fileName: 'mutasi-bri.csv',
      content: Buffer.from(String(content).replace('Tunai,0,', 'Tunai,0,1')),
    },
    readFixture('mandiri-locked.pdf'),
  ]);
}

async function openProblemStatements({ environment, openPath }) {
  await openPath((await createOwnerWithProblems(environment)).owner, 'score/statements');
}

async function openSheet(page, buttonName) {
  await tapButton(page, buttonName);
  await page.getByRole('dialog').waitFor();
}

export const scoreVisits: ScreenVisits = {
  'score-current': ({ users, openPath }) => openPath(users.owner, 'score'),
  'score-history': ({ users, openPath }) => openPath(users.owner, 'score/history'),
  'score-statements': ({ users, openPath }) => openPath(users.owner, 'score/statements'),
  'score-statements-problems': openProblemStatements,
  async 'score-factor'({ page, users, openPath }) {
    await openPath(users.owner, 'score');
    await openSheet(page, /^(Cash cushion|Cadangan kas)/);
  },
  async 'score-intro'({ environment, openPath }) {
    await openPath((await createOwnerWith(environment)).owner, 'score');
  },
  async 'score-little-history-refresh'({ page, environment, openPath, translate }) {
    await openPath((await createOwnerWith(environment)).owner, 'score');
    await tapButton(page, translate('score:check'));
    await openSheet(page, translate('score:refresh'));
  },
  async 'score-poor-waiting'({ environment, openPath }) {
    const statement = createSampleStatement('Bengkel Cahaya', getToday(environment.clock), 'poor');
    const { owner } = await createOwnerWith(environment, [statement]);
    await owner.callRoute(scoreRoutes.refreshScore);
    await owner.callRoute(scoreRoutes.refreshScore);
    await openPath(owner, 'score');
  },
  async 'score-statements-empty'({ environment, openPath }) {
    await openPath((await createOwnerWith(environment)).owner, 'score/statements');
  },
  async 'score-statements-password'(visit) {
    await openProblemStatements(visit);
    await openSheet(visit.page, visit.translate('statements:password.enter'));
  },
  async 'score-review'({ environment, users, openPath }) {
    const loan = await createLoanAtStage(environment, 'review', await createOwnerWith(environment));
    await openPath(users.reviewer, `review/loans/${loan.id}`);
  },
  async 'score-review-warnings'({ environment, users, openPath }) {
    const { owner, docs } = await createOwnerWithProblems(environment);
    const loan = await owner.callRoute(loanRoutes.applyForLoan, {
      body: { product: 'cash', amount: 150_000_000, tenor: 3, purpose: 'A second car lift', docs },
    });
    await openPath(users.reviewer, `review/loans/${loan.id}`);
  },
  async 'score-review-rows'({ environment, users, openPath }) {
    const { docs } = await createOwnerWithProblems(environment);
    await openPath(users.reviewer, `review/statements/${docs[1]}`);
  },
};
