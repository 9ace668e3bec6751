import { SAMPLE_PAYEES } from '@bekal/dev/stand-ins/bank/account-directory';
import { PLAN_SETTINGS } from './auto-funding';

/** Maps a path prefix to its record's id and, if that is not `owner`, the user who may use it. */
function mapRecordsByPath(records) {
  const { investor, employee, newcomer, transfer, application } = records;
  return {
    '/documents/:id': [application.docs[0]],
    '/statements/:id': [application.docs[0]],
    '/notifications/:id': [records.notificationId],
    '/loans/:id': [records.loanId],
    '/loans/:id/draft-agreement': [records.offerId],
    '/marketplace/:id': [records.listingId, investor],
    '/fundings/:id': [records.loanId, investor],
    '/employees/:id': [records.employmentId],
    '/employees/:id/end': [records.spareInvitationId],
    '/employments/:id/join': [records.newcomerInvitationId, newcomer],
    '/employments/:id/accept': [records.investorInvitationId, investor],
    '/employments/:id/leave': [records.employmentId, employee],
    '/advances': [records.advanceId, employee],
    '/advances/:id/approve': [records.advanceId],
    '/advances/:id/decline': [records.advanceId],
    '/payees/:id': [transfer.payeeId],
    '/transfers/:id': [transfer.id],
    '/cards/:id': [records.cardId],
    '/payment-links/:id': [records.link.id],
    '/auto-funding/plans/:id': [records.planId],
    '/gold/trades/:id': [records.goldTradeId],
    '/bonds/offerings/:id': [records.offeringId],
    '/bonds/orders/:id': [records.bondOrderId],
    '/verification': [undefined, records.applicant],
    '/review/loans/:id': [records.reviewedLoanId],
    '/review/loans/:id/mark': [records.loanId],
    '/review/verifications/:id': [records.verificationId],
    '/review/transfers/:id': [transfer.id],
    '/review/statements/:id': [application.docs[0]],
    '/review/bonds/offerings/:id': [records.offeringId],
  };
}

/** A valid value for each input name that some route requires. */
function mapValuesByName(records) {
  return {
    ...records.application,
    ...records.submission,
    ...SAMPLE_PAYEES.landlord,
    ...PLAN_SETTINGS,
    key: records.idempotencyKey,
    quoteId: records.quoteId,
    offeringId: records.offeringId,
    newPinHash: records.owner.pinHash,
    email: 'sample@bekal.test',
    code: '123456',
    refreshToken: 'unknown',
    role: 'business',
    consent: true,
    isSaved: true,
    kind: 'statement',
    queue: 'applications',
    month: '2027-01',
    category: 'deposits',
    installmentNo: 1,
    annualRate: '9',
    originationRate: '0.75',
    adminFee: 150_000,
    insurance: 10_000,
    reason: 'The documents are unreadable.',
    monthlySalary: 50_000_000,
    scheduledAt: '2027-03-01T02:00:00Z',
    recurrence: 'monthly',
    endDate: '2099-12-31',
    bankReference: 'BC70000001',
    description: 'Rice, 2 sacks',
    customerName: 'Warung Bu Tini',
    customerEmail: 'tini@pelanggan.test',
    methods: ['bank_transfer'],
    dueDate: '2027-03-01',
    label: 'Ads',
    purpose: 'marketing',
    side: 'buy',
    idr: 100_000,
    buyPrice: 1_200_000,
    sellPrice: 1_164_000,
    type: 'retail',
    series: 'CONTOH-1',
    coupon: '6.35',
    tenorMonths: 36,
    opens: '2027-02-01',
    closes: '2027-02-08',
    minOrder: 1_000_000,
    maxOrder: 1_000_000_000,
  };
}

function pickValues(schema, valuesByName) {
  return (
    schema &&
    Object.fromEntries(Object.keys(schema.shape).map((name) => [name, valuesByName[name]]))
  );
}

/** Returns a user who may call `route`, and a valid input that names that user's own records. */
export function getRouteFixture(records, route) {
  const recordsByPath = mapRecordsByPath(records);
  const prefix = Object.keys(recordsByPath).findLast((path) => route.path.startsWith(path));
  const [id, customer = records.owner] = recordsByPath[prefix] ?? [];
  const valuesByName = { ...mapValuesByName(records), id };
  return {
    user: route.path.startsWith('/review/') ? records.reviewer : customer,
    input: {
      params: pickValues(route.params, valuesByName),
      query: pickValues(route.query, valuesByName),
      body: pickValues(route.body, valuesByName),
    },
  };
}
