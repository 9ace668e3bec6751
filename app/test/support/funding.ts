import { SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { fillField, showScreen, tapButton } from './app';

export const FUNDING_CONFIRMATION = 'You funded Katering Rasa';

/** Fills in a funding of the sample listing, up to the PIN prompt. */
export async function requestFunding(amount) {
  await showScreen('Listing', { id: SAMPLE_ID });
  await fillField('Amount', String(amount));
  await tapButton('Fund');
}
