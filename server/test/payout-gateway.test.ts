import { describe, expect, test, vi } from 'vitest';
import { classifySendResult, classifyStatusResult } from '../src/gateways/bank/payout-outcomes';
import { createPayoutGateway } from '../src/gateways/bank/payouts';

const AMOUNT = 200_000;
const RTGS_AMOUNT = 300_000_000;

function createResponse(responseCode, body = {}) {
  return {
    type: 'response',
    statusCode: Number(responseCode.slice(0, 3)),
    caseCode: responseCode.slice(5),
    body,
  };
}

describe('the response to a payment request', () => {
  test.each([
    ['done', ['2001800']],
    [
      'rejected',
      [
        '4001800',
        '4001801',
        '4001802',
        '4031802',
        '4031803',
        '4031805',
        '4031809',
        '4031818',
        '4041811',
      ],
    ],
    [
      'unknown',
      [
        '2001801',
        '2021800',
        '4091800',
        '4091801',
        '4291800',
        '5001800',
        '5041800',
        '4041818',
        '4031815',
      ],
    ],
    ['not_found', ['4041801']],
    ['no_access', ['4011800', '4011801']],
    ['funds_short', ['4031814']],
  ])('is %s for %j', (expectedType, responseCodes) => {
    for (const responseCode of responseCodes) {
      expect(classifySendResult(createResponse(responseCode), AMOUNT).type, responseCode).toBe(
        expectedType,
      );
    }
  });

  test.each([
    ['no_response', 'unknown'],
    ['not_sent', 'no_access'],
  ])('of type %s is %s', (type, expectedType) => {
    expect(classifySendResult({ type }, AMOUNT).type).toBe(expectedType);
  });

  test.each([
    ['00', 'done'],
    ['03', 'pending'],
    ['06', 'failed'],
    [undefined, 'unknown'],
  ])('by RTGS with transactionStatus %s is %s', (transactionStatus, expectedType) => {
    expect(
      classifySendResult(createResponse('2002200', { transactionStatus }), RTGS_AMOUNT).type,
    ).toBe(expectedType);
  });
});

describe('the response to a status inquiry', () => {
  test.each([
    ['00', 'done'],
    ['01', 'pending'],
    ['02', 'pending'],
    ['03', 'pending'],
    ['04', 'failed'],
    ['05', 'failed'],
    ['06', 'failed'],
    ['07', 'not_found'],
    ['99', 'unknown'],
    [undefined, 'unknown'],
  ])('with latestTransactionStatus %s is %s', (latestTransactionStatus, expectedType) => {
    expect(
      classifyStatusResult(createResponse('2003600', { latestTransactionStatus }), AMOUNT).type,
    ).toBe(expectedType);
  });

  test.each(['4003601', '4033605', '4043611', '5003600'])(
    'with the error %s is unknown',
    (responseCode) => {
      const response = createResponse(responseCode, { latestTransactionStatus: '06' });
      expect(classifyStatusResult(response, AMOUNT).type).toBe('unknown');
    },
  );

  test('for another amount is unknown', () => {
    const body = { latestTransactionStatus: '00', amount: { value: '50000.00', currency: 'IDR' } };
    expect(classifyStatusResult(createResponse('2003600', body), AMOUNT).type).toBe('unknown');
  });
});

describe('a payment request', () => {
  async function captureRequest(changes, codeFormat = 'code') {
    const callService = vi.fn().mockResolvedValue({ type: 'no_response' });
    const gateway = createPayoutGateway({ client: { callService }, settings: { codeFormat } });
    await gateway.sendPayout({
      bankCode: '014',
      accountName: 'SARI',
      amount: AMOUNT,
      note: '',
      effectiveAt: '2027-01-07T03:00:00.000Z',
      ...changes,
    });
    return callService.mock.lastCall[1];
  }

  test.each([
    ['code', '014'],
    ['bic', 'CENAIDJA'],
  ])('names the bank by %s', async (codeFormat, expectedCode) => {
    expect((await captureRequest({}, codeFormat)).beneficiaryBankCode).toBe(expectedCode);
  });

  test.each([
    ['PT. SUMBER PANGAN', '2'],
    ['SEPTI MAHMUD', '1'],
  ])('by RTGS to %s has customer type %s', async (accountName, expectedType) => {
    expect(
      (await captureRequest({ accountName, amount: RTGS_AMOUNT })).beneficiaryCustomerType,
    ).toBe(expectedType);
  });
});
