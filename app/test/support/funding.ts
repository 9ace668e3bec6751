import { SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { fillField, showScreen, tapButton } from './app';

export const FUNDING_CONFIRMATION = 'You funded Katering Rasa';

/** Submits the amount step of a funding of the sample listing. */
export async function enterFundingAmount(amount) {
  await showScreen('FundLoan', { id: SAMPLE_ID });
  await fillField('Amount', String(amount));
  await tapButton('Continue');
}

/** Fills in a funding of the sample listing, up to the PIN prompt. */
export async function requestFunding(amount) {
  await enterFundingAmount(amount);
  await tapButton(/^Fund Rp/);
}
