import { auditRoutes } from '@bekal/core/audit/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/use-api-query';
import { openScreen } from '@/navigation/actions';
import { AuditEventRow } from './AuditEventRow';

const RECENT_EVENT_COUNT = 4;

/** The latest audit events of `subjectId`, or of every subject without it. */
export function RecentAuditCard({
  title,
  subjectId,
}: {
  title: string;
  subjectId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(
    auditRoutes.listAuditEvents,
    { query: { subjectId, limit: RECENT_EVENT_COUNT } },
    { savesOffline: false },
  );
  if (!query.data) return <QueryFallback query={query} skeletonHeights={[120]} />;
  if (query.data.items.length === 0) return null;
  const seeAll = {
    label: t('seeAll'),
    onPress: (): void => openScreen('AuditTrail', { subjectId }),
  };
  return (
    <Card>
      <Section title={title} action={query.data.nextCursor ? seeAll : undefined} />
      <Column gap="none">
        {query.data.items.map((event) => (
          <AuditEventRow key={event.id} event={event} showsSubject={!subjectId} />
        ))}
      </Column>
    </Card>
  );
}
