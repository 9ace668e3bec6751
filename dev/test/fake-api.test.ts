import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER } from '@bekal/core/api/headers';
import axios from 'axios';
import { expect, test } from 'vitest';
import { createFakeApi, FAKE_PIN } from '../fake-api/fake-api';
import { SAMPLE_ID } from '../fake-api/fake-route';

function prepareTopUp() {
  const { adapter, state } = createFakeApi({ balance: 1_000_000 });
  const http = axios.create({ adapter });
  const key = randomUUID();
  const sendTopUp = (pinHash) =>
    http.post(
      `/cards/${SAMPLE_ID}/top-up`,
      { amount: 100_000, pinHash },
      { headers: { [IDEMPOTENCY_KEY_HEADER]: key } },
    );
  return { state, sendTopUp, resolveKey: () => http.post(`/money-requests/${key}/resolve`) };
}

test('a wrong PIN does not use up the idempotency key', async () => {
  const { state, sendTopUp } = prepareTopUp();
  await expect(sendTopUp('000000')).rejects.toHaveProperty('response.data.code', 'pin_incorrect');
  await sendTopUp(FAKE_PIN);
  expect(state.balance).toBe(900_000);
});

test('resolving an unused key retires it', async () => {
  const { sendTopUp, resolveKey } = prepareTopUp();
  await resolveKey();
  await expect(sendTopUp(FAKE_PIN)).rejects.toHaveProperty(
    'response.data.code',
    'request_abandoned',
  );
});
