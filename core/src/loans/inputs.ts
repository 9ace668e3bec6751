import { z } from 'zod';
import { requestIdSchema } from '../api/request-id';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  feeSchema,
  idSchema,
  percentSchema,
} from '../api/schemas';
import { applyRule, refuseWith } from '../refusals/schema-issues';
import { LOAN_PRODUCTS, MAX_LOAN_DOCUMENTS, MAX_TENOR, MIN_TENOR } from './limits';
import { checkAmountLimits, checkApplicationAmount, checkRequestedTerms } from './rules';

const tenorSchema = z
  .int()
  .min(MIN_TENOR, refuseWith('tenor_out_of_range'))
  .max(MAX_TENOR, refuseWith('tenor_out_of_range'));

export const termsSchema = z.object({
  annualRate: percentSchema,
  originationRate: percentSchema,
  adminFee: feeSchema,
  insurance: feeSchema,
});
export const TERM_FIELDS = termsSchema.keyof().options;

const loanRequestSchema = termsSchema
  .partial()
  .extend({ product: z.enum(LOAN_PRODUCTS), amount: amountSchema, tenor: tenorSchema });
const LOAN_REQUEST_FIELDS = loanRequestSchema.keyof().options;
export const INVOICE_FIELDS = ['invoiceNo', 'clientName', 'invoiceValue', 'invoiceDue'] as const;

export const simulationInputSchema = loanRequestSchema.check(
  applyRule(
    LOAN_REQUEST_FIELDS,
    (request) => checkAmountLimits(request) ?? checkRequestedTerms(request),
  ),
);
export type SimulationInput = z.output<typeof simulationInputSchema>;

/** The terms are the ones that the owner simulated. The reviewer sets the real ones. */
export const applicationInputSchema = loanRequestSchema
  .extend({
    product: z.enum(['cash', 'invoice']),
    requestId: requestIdSchema,
    purpose: createTextSchema(200),
    docs: z.array(idSchema).min(1, refuseWith('statement_required')).max(MAX_LOAN_DOCUMENTS),
    invoiceNo: createTextSchema(60).optional(),
    clientName: createTextSchema(100).optional(),
    invoiceValue: amountSchema.optional(),
    invoiceDue: dateSchema.optional(),
  })
  .check(
    applyRule(
      [...LOAN_REQUEST_FIELDS, 'invoiceValue'],
      (request) => checkApplicationAmount(request) ?? checkRequestedTerms(request),
    ),
    applyRule(['product'], (request) => {
      const missingFields =
        request.product === 'invoice'
          ? INVOICE_FIELDS.filter((field) => request[field] === undefined)
          : [];
      return missingFields.map((field) => ({ code: 'field_required', field }));
    }),
  );
export type ApplicationInput = z.output<typeof applicationInputSchema>;
