/** Returns the short code that names a loan to people: the random tail of its id. */
export function getLoanReference(loanId: string): string {
  return `PJ-${loanId.slice(-8).toUpperCase()}`;
}
