import type { Rupiah } from '@bekal/core/money/rupiah';
import { SCHEDULE_OUTLOOK_DAYS } from '@bekal/core/transfers/limits';
import { transferRoutes, type ScheduleSummary } from '@bekal/core/transfers/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { TransferRow } from '@/components/transfers/TransferRow';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/use-account';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

function OutlookSummary({
  outlook: { count, total },
  balance,
}: {
  outlook: ScheduleSummary;
  balance: Rupiah;
}): ReactNode {
  const { t } = useTranslation(['transfers', 'money']);
  const { formatRupiah } = useFormat();
  const missingAmount = total - balance;
  const stats = [
    { label: t('fields.balanceNow'), value: formatRupiah(balance) },
    {
      label: missingAmount > 0 ? t('scheduled.shortBy') : t('scheduled.left'),
      value: formatRupiah(Math.abs(missingAmount)),
    },
  ];
  return (
    <>
      <Hero
        label={t('scheduled.outlook', { count, dayCount: SCHEDULE_OUTLOOK_DAYS })}
        amount={formatRupiah(total)}
        stats={stats}
      >
        {missingAmount <= 0 && (
          <Meter label={t('scheduled.share')} fraction={total / balance} isOnHero />
        )}
      </Hero>
      {missingAmount > 0 && (
        <Notice
          tone="waiting"
          message={t('scheduled.notCovered')}
          action={{ label: t('money:addMoney'), onPress: () => openScreen('AddMoney') }}
        />
      )}
      <Section title={t('scheduled.upcoming')} />
    </>
  );
}

export function ScheduledTransfersScreen(): ReactNode {
  const { t } = useTranslation('transfers');
  const account = useAccount().data;
  const query = usePagedQuery(
    transferRoutes.listScheduledTransfers,
    { query: {} },
    { savesOffline: true },
  );
  const hasTransfers = query.items.length > 0;
  const scheduleAction = {
    label: t('scheduled.create'),
    icon: 'add',
    onPress: (): void => openScreen('SendMoney', { mode: 'later' }),
  } as const;
  return (
    <ListScreen
      title={t('scheduled.title')}
      query={query}
      variant="rows"
      listHeader={
        hasTransfers &&
        query.data &&
        account && <OutlookSummary outlook={query.data.outlook} balance={account.balance} />
      }
      renderItem={(transfer) => <TransferRow transfer={transfer} />}
      emptyState={{
        icon: 'calendar',
        tone: 'purple',
        title: t('scheduled.empty.title'),
        message: t('scheduled.empty.message'),
        action: scheduleAction,
      }}
      footer={hasTransfers && <Button {...scheduleAction} />}
    />
  );
}
