import type { Band } from '@bekal/core/score/bands';
import type { TransactionContext } from '../../platform/context';
import type { BusinessRow } from '../users/tables';
import { recordScore } from './scoring';

/** Scores `business` afresh for a new application. It neither needs nor uses up a refresh. */
export function scoreApplication(
  context: TransactionContext,
  business: BusinessRow,
): Promise<{ id: string; score: number; band: Band }> {
  return recordScore(context, business, 'application');
}
