import type { AuditEvent } from '@bekal/core/audit/routes';
import { i18n } from '@/i18n/i18n';
import { auditText } from '@/i18n/text/audit';

const DETAIL_NAMES = Object.keys(auditText.en.details) as (keyof typeof auditText.en.details)[];

/** Returns a phrase for each detail that has text, in the text's order. Ids and codes have none. */
export function describeAuditDetails({ details }: AuditEvent): string[] {
  return DETAIL_NAMES.filter((name) => name in details).map((name) =>
    i18n.t(`audit:details.${name}`, { value: details[name] }),
  );
}
