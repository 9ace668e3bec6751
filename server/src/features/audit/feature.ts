import { auditRoutes } from '@bekal/core/audit/routes';
import { implementRoute, type Feature } from '../../feature';
import { listAuditEvents } from './audit-trail';

export const auditFeature: Feature = {
  routes: [
    implementRoute(auditRoutes.listAuditEvents, ({ context, query }) =>
      listAuditEvents(context, query),
    ),
  ],
};
