/** Maps each status to the actions that it allows and the status that each action leads to. */
export type TransitionTable<Status extends string, Action extends string> = Record<
  Status,
  Partial<Record<Action, Status>>
>;

/** Returns null if `table` does not allow `action` in `status`. */
export function findNextStatus<Status extends string, Action extends string>(
  table: TransitionTable<Status, Action>,
  status: Status,
  action: Action,
): Status | null {
  return table[status][action] ?? null;
}
