import { auditRoutes, type AuditEvent } from '@bekal/core/audit/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { StackHeader } from '@/components/layout/ScreenHeader';
import { AuditEventRow } from '@/components/reviewer/audit/AuditEventRow';
import { useIsConsole } from '@/components/reviewer/console/use-console';
import { WideColumn } from '@/components/reviewer/console/WideColumn';
import { buildNoMatchState } from '@/components/reviewer/queue/no-match-state';
import { SearchField } from '@/components/ui/TextField';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

function findLoanOpener({ action, subjectId }: AuditEvent): (() => void) | undefined {
  if (!subjectId || !action.startsWith('loan_')) return undefined;
  return () => openScreen('LoanReview', { id: subjectId });
}

export function AuditTrailScreen({ params }: ScreenProps<'AuditTrail'>): ReactNode {
  const { t } = useTranslation(['audit', 'review']);
  const [searchText, setSearchText] = useState('');
  const isConsole = useIsConsole();
  const subjectId = params?.subjectId;
  const query = usePagedQuery(
    auditRoutes.listAuditEvents,
    { query: { subjectId, search: useDebouncedValue(searchText) } },
    { savesOffline: false },
  );
  return (
    <WideColumn>
      <ListScreen
        title={t('review:sections.audit')}
        header={subjectId ? <StackHeader title={t('loanTitle')} /> : undefined}
        query={query}
        variant="rows"
        listHeader={
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        }
        renderItem={(event) => (
          <AuditEventRow
            event={event}
            showsSubject
            isWide={isConsole}
            onPress={subjectId ? undefined : findLoanOpener(event)}
          />
        )}
        emptyState={
          searchText.trim()
            ? buildNoMatchState(() => setSearchText(''))
            : { icon: 'list', title: t('empty.title'), message: t('empty.message') }
        }
      />
    </WideColumn>
  );
}
