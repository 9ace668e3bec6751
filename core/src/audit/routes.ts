import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createPageSchema,
  figuresSchema,
  idSchema,
  instantSchema,
  searchQuerySchema,
} from '../api/schemas';

const AUDIT_ACTIONS = [
  'reviewer_added',
  'reviewer_removed',
  'verification_viewed',
  'verification_approved',
  'verification_rejected',
  'document_viewed',
  'loan_review_started',
  'loan_approved',
  'loan_rejected',
  'loan_cancelled',
  'loan_disbursed',
  'loan_marked_late',
  'loan_late_mark_lifted',
  'loan_marked_defaulted',
  'transfer_settled',
  'transfer_refunded',
  'operator_movement_recorded',
  'gold_price_published',
  'bond_offering_published',
  'bond_offering_allotted',
  'bond_offering_cancelled',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

const auditEventSchema = z.object({
  id: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  /** Null when an operator's command made the change. */
  actorEmail: z.string().nullable(),
  subjectId: z.string().nullable(),
  /** A name for the subject, such as the business or the bond series. */
  subjectName: z.string(),
  details: figuresSchema,
  at: instantSchema,
});
export type AuditEvent = z.output<typeof auditEventSchema>;

const auditQuerySchema = searchQuerySchema.extend({ subjectId: idSchema.optional() });
export type AuditQuery = z.output<typeof auditQuerySchema>;

export const auditRoutes = {
  listAuditEvents: {
    method: 'GET',
    path: '/review/audit',
    summary: 'List the audit trail, newest first, overall or for one subject',
    access: ACCESS.reviewer,
    query: auditQuerySchema,
    response: createPageSchema(auditEventSchema),
  },
} as const satisfies Routes;
