import type { Portfolio } from '@bekal/core/portfolio/routes';

/** True if there is no value, history, loss or return to show. */
export function isPortfolioEmpty({ history, loanPrincipal, returns }: Portfolio): boolean {
  const amounts = [
    ...history.map((point) => point.value),
    loanPrincipal.defaulted,
    returns.netEarnings,
  ];
  return amounts.every((amount) => amount === 0);
}
