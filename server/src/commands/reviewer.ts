import { emailSchema } from '@bekal/core/api/schemas';
import { addReviewer, removeReviewer } from '../features/operator/reviewers';
import { listReviewerIds } from '../features/users/users';
import { runDatabaseCommand, UsageError } from '../platform/program';

const MIN_REVIEWER_COUNT = 2;

await runDatabaseCommand(async (context) => {
  const [action, address] = process.argv.slice(2);
  const email = emailSchema.safeParse(address).data;
  if (!email || (action !== 'add' && action !== 'remove')) {
    throw new UsageError('Usage: npm run reviewer -- add|remove <email>');
  }

  await (action === 'add' ? addReviewer(context, email) : removeReviewer(context, email));
  const reviewerCount = (await listReviewerIds(context)).length;
  console.log(`${action === 'add' ? 'Added' : 'Removed'} ${email}. Reviewers: ${reviewerCount}.`);
  if (reviewerCount < MIN_REVIEWER_COUNT) {
    console.log(
      `Going live takes at least ${MIN_REVIEWER_COUNT}: a large loan needs a second reviewer.`,
    );
  }
});
