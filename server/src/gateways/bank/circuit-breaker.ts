import { addMilliseconds, SECOND_MS, type Instant } from '@bekal/core/dates/calendar';
import type { Clock } from '../../platform/clock';
import type { SnapClient, SnapResult } from './snap-client';

const FAILURE_THRESHOLD = 10;
const OPEN_DURATION_MS = 30 * SECOND_MS;

function isOutage(result: SnapResult): boolean {
  return (
    result.type === 'not_sent' || (result.type === 'no_response' && result.cause === 'TimeoutError')
  );
}

/**
 * Suspends calls after consecutive timeouts or token failures. Without it, a backlog of payouts
 * would hold the worker for one full timeout each during an outage.
 */
export function addCircuitBreaker(client: SnapClient, clock: Clock): SnapClient {
  let failureCount = 0;
  let openUntil: Instant | null = null;
  return {
    async callService(servicePath, body) {
      if (openUntil && openUntil > clock.getNow())
        return { type: 'not_sent', cause: 'circuit open' };
      const result = await client.callService(servicePath, body);
      failureCount = isOutage(result) ? failureCount + 1 : 0;
      openUntil =
        failureCount >= FAILURE_THRESHOLD
          ? addMilliseconds(clock.getNow(), OPEN_DURATION_MS)
          : null;
      return result;
    },
  };
}
