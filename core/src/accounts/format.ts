/** Splits an account, card or ID number into groups of four for reading. */
export function groupDigits(digits: string): string {
  return digits.replace(/(.{4})(?=.)/g, '$1 ');
}
