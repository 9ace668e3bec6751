import type { AllocationDecision, AutoPlan } from '@bekal/core/auto-funding/routes';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Band } from '@bekal/core/score/bands';
import type { Generated, Selectable } from 'kysely';

/** `id` is also the id of the `reserve` ledger account that holds the unplaced money. */
interface PlanTable extends Omit<AutoPlan, 'unplacedAmount' | 'returnedAmount'> {
  investorId: string;
  /** What `risk` meant when the investor agreed to the plan. */
  lowestGrade: Band;
  /** From one sequence, drawn at the start and after each allocation. The lowest goes next. */
  turnNo: Generated<number>;
  returnedAmount: Generated<Rupiah>;
}
export type PlanRow = Selectable<PlanTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    autoPlans: PlanTable;
    planAllocations: Pick<
      AllocationDecision,
      'loanId' | 'expectedLoss' | 'candidateCount' | 'limitedBy'
    > & {
      /** The id of the funding. */
      id: string;
      planId: string;
    };
  }
}
