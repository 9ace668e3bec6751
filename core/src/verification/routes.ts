import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  createTextSchema,
  digitStringSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  reasonSchema,
  searchQuerySchema,
} from '../api/schemas';
import { refuseWith } from '../refusals/schema-issues';
import { BUSINESS_TYPES } from '../users/business-types';
import { ROLES } from '../users/roles';
import { profileSchema } from '../users/routes';
import { VERIFY_STATUSES } from './status';

export const idNumberSchema = digitStringSchema.regex(/^\d{16}$/, refuseWith('id_number_invalid'));

/** A 15-digit tax number is stored in its 16-digit form, with a leading zero. */
const taxNumberSchema = digitStringSchema
  .regex(/^\d{15,16}$/, refuseWith('tax_number_invalid'))
  .overwrite((digits) => digits.padStart(16, '0'));

const businessDetailsSchema = z.object({
  name: createTextSchema(100),
  type: z.enum(BUSINESS_TYPES),
  taxNo: taxNumberSchema,
});

const verificationInputSchema = z.object({
  name: createTextSchema(100),
  idNumber: idNumberSchema,
  idPhotoId: idSchema,
  selfieId: idSchema,
  /** Required of the business role, and ignored for the others. */
  business: businessDetailsSchema.optional(),
});
export type VerificationInput = z.output<typeof verificationInputSchema>;

const verificationSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  status: z.enum(VERIFY_STATUSES),
  role: z.enum(ROLES),
  name: z.string(),
  businessName: z.string().nullable(),
  isIdNumberInUse: z.boolean(),
  submittedAt: instantSchema,
});
export type VerificationSummary = z.output<typeof verificationSummarySchema>;

const verificationDetailSchema = verificationSummarySchema.extend({
  email: z.string().nullable(),
  phone: z.string().nullable(),
  idNumber: z.string(),
  idPhotoId: idSchema,
  selfieId: idSchema,
  business: businessDetailsSchema.nullable(),
  reason: z.string().nullable(),
  /** Other pending or verified users with the same ID number. */
  idNumberUsers: z.array(
    z.object({ name: z.string(), role: z.enum(ROLES), status: z.enum(VERIFY_STATUSES) }),
  ),
});
export type VerificationDetail = z.output<typeof verificationDetailSchema>;

export const verificationRoutes = {
  submitVerification: {
    method: 'POST',
    path: '/verification',
    summary: 'Submit identity and business details for review',
    access: ACCESS.customer,
    body: verificationInputSchema,
    response: profileSchema,
  },
  listVerifications: {
    method: 'GET',
    path: '/review/verifications',
    summary: 'List pending verifications, oldest first',
    access: ACCESS.reviewer,
    query: searchQuerySchema,
    response: createPageSchema(verificationSummarySchema),
  },
  getVerification: {
    method: 'GET',
    path: '/review/verifications/:id',
    summary: 'Get one verification with its ID number; the view is audited',
    access: ACCESS.reviewer,
    params: idParamsSchema,
    response: verificationDetailSchema,
  },
  approveVerification: {
    method: 'POST',
    path: '/review/verifications/:id/approve',
    summary: 'Approve a verification and open the account',
    access: ACCESS.reviewer,
    params: idParamsSchema,
    response: verificationSummarySchema,
  },
  rejectVerification: {
    method: 'POST',
    path: '/review/verifications/:id/reject',
    summary: 'Reject a verification with a reason that the user sees',
    access: ACCESS.reviewer,
    params: idParamsSchema,
    body: reasonSchema,
    response: verificationSummarySchema,
  },
} as const satisfies Routes;
