import { formatRupiah } from '@bekal/core/money/format';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { Eta } from 'eta';
import { BANK_VARIABLES } from './credentials';

const TEMPLATE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title><%= it.bankName %> checkout</title>
<style>
  body { max-width: 380px; margin: 40px auto; padding: 0 20px; font: 16px/1.5 system-ui, sans-serif; }
  button { width: 100%; min-height: 48px; margin-top: 12px; font: inherit; }
</style>
<main>
  <h1><%= it.bankName %></h1>
  <p>This is the stand-in bank's checkout. No real money moves.</p>
  <h2><%= it.amount %> by <%= it.method %></h2>
  <form method="post">
    <button name="outcome" value="paid">Pay</button>
    <button name="outcome" value="failed">Decline the payment</button>
    <button name="outcome" value="pending">Return without paying</button>
  </form>
</main>
</html>`;

export function renderCheckoutPage(amount: Rupiah, payMethod: string): string {
  return new Eta().renderString(TEMPLATE, {
    bankName: BANK_VARIABLES.BANK_NAME,
    amount: formatRupiah(amount, 'en'),
    method: payMethod.toLowerCase().replace('_', ' '),
  });
}
