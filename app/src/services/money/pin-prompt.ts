import type { Route, RouteInput } from '@bekal/core/api/route';
import { closeMoneyFlow, useMoneyFlow, type MoneyAction } from './money-flow';

function findPromptedAction(route: Route): MoneyAction | null {
  const { action, step } = useMoneyFlow.getState();
  return action?.route === route && step.name === 'pin' ? action : null;
}

/** Changes what an open PIN prompt for `route` will send. Its summary must still describe `input`. */
export function replacePromptedInput<R extends Route>(route: R, input: RouteInput<R>): void {
  const action = findPromptedAction(route);
  if (action) useMoneyFlow.setState({ action: { ...action, input } });
}

/** Closes an open PIN prompt for `route`, unless its request is already being sent. */
export function dismissPinPrompt(route: Route): void {
  if (findPromptedAction(route)) closeMoneyFlow();
}
