import { createJakartaInstant } from '@bekal/core/dates/calendar';
import { MAX_INSTANT_AMOUNT } from '@bekal/core/transfers/limits';
import { getRtgsArrivalDate } from '@bekal/core/transfers/schedule';
import { formatSnapAmount, snapAmountSchema } from '@bekal/server/gateways/bank/amounts';
import { z } from 'zod';
import { findAccountName } from './account-directory';
import type { BankContext } from './bank-context';
import { BANK_VARIABLES } from './credentials';
import { loseReply, takeFaultBehavior, type PayoutFaults } from './payout-faults';
import { openPayoutStore, type PayoutStatus, type PayoutStore } from './payout-store';
import { createSuccessReply, type ServiceReply } from './snap-server';

export interface PayoutService extends PayoutStore {
  payoutFaults: PayoutFaults;
}

type PayoutContext = BankContext & PayoutService;

const INSTANT_SERVICE_CODE = '18';
const RTGS_SERVICE_CODE = '22';
const RTGS_SETTLEMENT_TIME = '09:00';
const STATUS_CODES: Record<PayoutStatus, string> = {
  paid: '00',
  pending: '03',
  returned: '04',
  failed: '06',
};
const INVALID_ACCOUNT_REPLY = { statusCode: 404, caseCode: '11', message: 'Invalid Account' };
const ABOVE_LIMIT_REPLY = { statusCode: 403, caseCode: '02', message: 'Exceeds Amount Limit' };
const DUPLICATE_REPLY = { statusCode: 409, caseCode: '01', message: 'Duplicate Reference' };
const NOT_FOUND_REPLY = { statusCode: 404, caseCode: '01', message: 'Transaction Not Found' };

const accountSchema = z.object({
  beneficiaryBankCode: z.string().regex(/^(\d{3}|[A-Z0-9]{8})$/),
  beneficiaryAccountNo: z.string().regex(/^\d{1,34}$/),
});
const payoutSchema = accountSchema.extend({
  partnerReferenceNo: z.string().min(1).max(20),
  amount: snapAmountSchema,
  beneficiaryAccountName: z.string().min(1),
  sourceAccountNo: z.literal(BANK_VARIABLES.BANK_ACCOUNT_NO),
  transactionDate: z.iso.datetime({ offset: true }),
  remark: z
    .string()
    .regex(/^.{1,50}$/su)
    .optional(),
});
const rtgsSchema = payoutSchema.extend({
  beneficiaryCustomerType: z.enum(['1', '2']),
  beneficiaryCustomerResidence: z.enum(['1', '2']),
});

async function handlePayout(
  bank: PayoutContext,
  serviceCode: string,
  request: z.output<typeof payoutSchema>,
): Promise<ServiceReply> {
  const { partnerReferenceNo: reference, beneficiaryAccountNo: accountNo, amount } = request;
  const isRtgs = serviceCode === RTGS_SERVICE_CODE;
  const fault = takeFaultBehavior(bank.payoutFaults, accountNo);
  if (fault.replyWithoutPaying) return fault.replyWithoutPaying();
  if (!findAccountName(accountNo)) return INVALID_ACCOUNT_REPLY;
  if (!isRtgs && amount > MAX_INSTANT_AMOUNT) return ABOVE_LIMIT_REPLY;

  const status = isRtgs || fault.staysPending ? 'pending' : 'paid';
  const settlesAt =
    isRtgs && !fault.staysPending
      ? createJakartaInstant(getRtgsArrivalDate(bank.clock.getNow()), RTGS_SETTLEMENT_TIME)
      : null;
  const payout = await bank.acceptPayout(
    { reference, serviceCode, accountNo, amount, status },
    settlesAt,
  );
  await fault.interruptReply?.();

  if (payout.requestCount > 1) return DUPLICATE_REPLY;
  const fields = { partnerReferenceNo: reference, referenceNo: payout.bankReference };
  if (isRtgs) return createSuccessReply({ ...fields, transactionStatus: STATUS_CODES[status] });
  return status === 'paid'
    ? createSuccessReply(fields)
    : { statusCode: 202, caseCode: '00', message: 'Request In Progress', fields };
}

function registerInquiries(bank: PayoutContext): void {
  const { unavailableServices } = bank.payoutFaults;
  bank.snap.registerService({
    path: 'account-inquiry-external',
    serviceCode: '16',
    schema: accountSchema,
    handleCall({ beneficiaryAccountNo }) {
      if (unavailableServices.has('lookup')) loseReply();
      const beneficiaryAccountName = findAccountName(beneficiaryAccountNo);
      if (!beneficiaryAccountName) return INVALID_ACCOUNT_REPLY;
      return createSuccessReply({ beneficiaryAccountNo, beneficiaryAccountName });
    },
  });
  bank.snap.registerService({
    path: 'transfer/status',
    serviceCode: '36',
    schema: z.object({ serviceCode: z.string(), originalPartnerReferenceNo: z.string() }),
    async handleCall(request) {
      if (unavailableServices.has('status')) loseReply();
      const payout = await bank.findPayout(request.originalPartnerReferenceNo);
      if (payout?.serviceCode !== request.serviceCode) return NOT_FOUND_REPLY;
      return createSuccessReply({
        ...request,
        originalReferenceNo: payout.bankReference,
        amount: formatSnapAmount(payout.amount),
        latestTransactionStatus: STATUS_CODES[payout.status],
      });
    },
  });
  bank.snap.registerService({
    path: 'balance-inquiry',
    serviceCode: '11',
    schema: z.object({ accountNo: z.literal(BANK_VARIABLES.BANK_ACCOUNT_NO) }),
    async handleCall({ accountNo }) {
      if (unavailableServices.has('balance')) loseReply();
      const amount = formatSnapAmount(await bank.operatorAccount.getBalance());
      return createSuccessReply({ accountNo, accountInfos: [{ amount }] });
    },
  });
}

export async function startPayoutService(context: BankContext): Promise<PayoutService> {
  const service: PayoutService = {
    ...(await openPayoutStore(context)),
    payoutFaults: { nextCall: null, byAccountNo: new Map(), unavailableServices: new Set() },
  };
  const bank = { ...context, ...service };
  registerInquiries(bank);
  bank.snap.registerService({
    path: 'transfer-interbank',
    serviceCode: INSTANT_SERVICE_CODE,
    schema: payoutSchema,
    handleCall: (request) => handlePayout(bank, INSTANT_SERVICE_CODE, request),
  });
  bank.snap.registerService({
    path: 'transfer-rtgs',
    serviceCode: RTGS_SERVICE_CODE,
    schema: rtgsSchema,
    handleCall: (request) => handlePayout(bank, RTGS_SERVICE_CODE, request),
  });
  return service;
}
