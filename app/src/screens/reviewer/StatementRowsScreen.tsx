import { documentRoutes } from '@bekal/core/documents/routes';
import { statementRoutes } from '@bekal/core/statements/routes';
import type { StatementRow, StatementSummary } from '@bekal/core/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListScreen } from '@/components/layout/ListScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFileShare } from '@/hooks/use-api-action';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import type { ScreenProps } from '@/navigation/params';

const PAGE_SIZE = 100;

function SummaryCard({
  fileName,
  summary,
}: {
  fileName: string;
  summary: StatementSummary;
}): ReactNode {
  const { t } = useTranslation('statements');
  const { formatRupiah } = useFormat();
  const { holder, accountNo, totalIn, totalOut, closingBalance, balanceBreak } = summary;
  return (
    <Card>
      <Section title={fileName} />
      <DetailRow label={t('rows.holder')} value={holder ?? t('rows.notStated')} />
      <DetailRow label={t('rows.account')} value={accountNo ?? t('rows.notStated')} />
      <DetailRow label={t('rows.period')} value={t('period', summary)} />
      <DetailRow label={t('moneyIn')} value={formatRupiah(totalIn)} valueColor="good" />
      <DetailRow label={t('moneyOut')} value={formatRupiah(totalOut)} />
      <DetailRow
        label={t('rows.closingBalance')}
        value={closingBalance === null ? t('rows.notStated') : formatRupiah(closingBalance)}
      />
      {balanceBreak && (
        <Notice
          tone="bad"
          title={t('review.balanceBroken')}
          message={t('balanceBreak', balanceBreak)}
        />
      )}
    </Card>
  );
}

function TransactionRow({ row, isBroken }: { row: StatementRow; isBroken: boolean }): ReactNode {
  const { t } = useTranslation('statements');
  const { formatSignedNumber } = useFormat();
  const { date, line, description, amount, balance } = row;
  return (
    <Column gap="tiny" style={styles.row}>
      <Row wraps gap="small" justify="space-between">
        <Text variant="strong">{t('rows.position', { date, line })}</Text>
        <Text variant="strong" color={amount.startsWith('-') ? 'text' : 'good'} isTabular>
          {formatSignedNumber(amount)}
        </Text>
      </Row>
      {description !== '' && <Text>{description}</Text>}
      {balance !== null && (
        <Text variant="caption" color="secondaryText">
          {t('rows.balance', { balance })}
        </Text>
      )}
      {isBroken && <Notice tone="bad" message={t('review.balanceBroken')} />}
    </Column>
  );
}

/** What was read from one statement. It needs no password, even if the file does. */
export function StatementRowsScreen({ params: { id } }: ScreenProps<'StatementRows'>): ReactNode {
  const { t } = useTranslation('statements');
  const { formatRefusal } = useFormat();
  const query = usePagedQuery(
    statementRoutes.listStatementRows,
    { params: { id }, query: { limit: PAGE_SIZE } },
    { savesOffline: false },
  );
  const download = useFileShare(documentRoutes.downloadDocument);
  const statement = query.data?.statement;
  const balanceBreak = statement?.summary?.balanceBreak;
  return (
    <ListScreen
      title={t('rows.title')}
      query={query}
      variant="rows"
      listHeader={
        statement?.summary && (
          <SummaryCard fileName={statement.fileName} summary={statement.summary} />
        )
      }
      renderItem={(row) => (
        <TransactionRow
          row={row}
          isBroken={row.line === balanceBreak?.line && row.date === balanceBreak.date}
        />
      )}
      emptyState={{
        icon: 'document',
        tone: 'waiting',
        title: t('rows.emptyTitle'),
        message: statement?.problem ? formatRefusal(statement.problem) : t('unread'),
      }}
      footer={
        statement && (
          <Button
            label={t('rows.saveOriginal')}
            icon="download-outline"
            variant="outline"
            needsConnection
            isLoading={download.isPending}
            onPress={() => download.run({ params: { id }, fileName: statement.fileName })}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.medium } });
