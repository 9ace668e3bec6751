import assert from 'node:assert/strict';

/**
 * The expected balance of every customer, card, loan, plan, order and operator account.
 * Movements commute, so the order in which concurrent responses arrive does not matter.
 */
export class BalanceModel {
  #balances = new Map<string, number>();
  #roundCredits = new Map<string, number>();
  #roundShortfalls: { accountId: string; amount: number }[] = [];

  getBalance(accountId: string) {
    return this.#balances.get(accountId) ?? 0;
  }

  moveMoney(sourceId: string, destinationId: string, amount: number) {
    assert(Number.isSafeInteger(amount), `amount ${amount} is not an integer`);
    this.#balances.set(sourceId, this.getBalance(sourceId) - amount);
    this.#balances.set(destinationId, this.getBalance(destinationId) + amount);
    this.#roundCredits.set(destinationId, (this.#roundCredits.get(destinationId) ?? 0) + amount);
  }

  /** Records that the server refused to debit `amount` for lack of balance. */
  recordShortfall(accountId: string, amount: number) {
    this.#roundShortfalls.push({ accountId, amount });
  }

  /** Fails if a refused debit was covered in every possible order of the round's movements. */
  closeRound() {
    for (const { accountId, amount } of this.#roundShortfalls) {
      const lowestBalance = this.getBalance(accountId) - (this.#roundCredits.get(accountId) ?? 0);
      assert(
        amount > lowestBalance,
        `account ${accountId} was refused ${amount} but held at least ${lowestBalance}`,
      );
    }
    this.#roundShortfalls = [];
    this.#roundCredits.clear();
  }
}
