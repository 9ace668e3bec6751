import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { pinRoutes } from '@bekal/core/pin/routes';

const DUPLICATE_PROBABILITY = 0.1;
const REPLAY_PROBABILITY = 0.05;
const RESOLVE_PROBABILITY = 0.02;

/** Ends a step whose request was refused for a reason that the step allows. */
export class AllowedRefusal extends Error {}

/**
 * Calls `sendMessage`, at times twice at once, and at times queues it for a later step.
 * Every copy must get the first result.
 */
export async function sendWithDuplicates({ random, replays, countEvent }, sendMessage) {
  const isDuplicated = random.drawBoolean(DUPLICATE_PROBABILITY);
  const [result, duplicateResult] = await Promise.all([
    sendMessage(),
    isDuplicated && sendMessage(),
  ]);
  if (isDuplicated) {
    assert.deepEqual(duplicateResult, result);
    countEvent('concurrent duplicate');
  }
  if (random.drawBoolean(REPLAY_PROBABILITY))
    replays.push(async () => assert.deepEqual(await sendMessage(), result));
  return result;
}

/** At times it also asks for the key's outcome during the request, as the app does after a timeout. */
async function sendMoneyRequest(step, user, route, input) {
  const key = randomUUID();
  const [response, resolution] = await Promise.all([
    sendWithDuplicates(step, async () => {
      const { status, body } = await user.sendRequest(route, { ...input, idempotencyKey: key });
      return { status, body };
    }),
    step.random.drawBoolean(RESOLVE_PROBABILITY) &&
      user.callRoute(pinRoutes.resolveMoneyRequest, { params: { key } }),
  ]);
  if (resolution)
    assert.deepEqual({ status: resolution.statusCode, body: resolution.body }, response);
  if (response.body.code !== 'request_abandoned') return response;
  step.countEvent('request abandoned and sent again');
  return sendMoneyRequest(step, user, route, input);
}

/**
 * Returns the response body. A refusal in `allowedCodes` throws `AllowedRefusal`, and any other is a
 * difference. With `debit`, `insufficient_balance` is allowed too, and the model checks it later.
 */
export async function callApi(step, user, route, { allowedCodes = [], debit, ...input }) {
  const { status, body } =
    route.kind === 'money'
      ? await sendMoneyRequest(step, user, route, input)
      : await user.sendRequest(route, input);
  if (status === 200) return body;

  if (debit && body.code === 'insufficient_balance') {
    step.model.recordShortfall(user.id, debit);
  } else {
    assert(
      allowedCodes.includes(body.code),
      `${route.method} ${route.path} returned ${status} ${JSON.stringify(body)}`,
    );
  }
  throw new AllowedRefusal(body.code);
}

/** Fails with a message that names `subject` and both values. */
export function assertAgreement(subject: string, actual, expected) {
  assert.deepEqual(
    actual,
    expected,
    `${subject}: expected ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`,
  );
}
