import { reportRoutes } from '@bekal/core/reports/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { RowCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { openTarget } from '@/navigation/targets';

export function OutlookScreen(): ReactNode {
  const { t } = useTranslation(['reports', 'money']);
  const { formatNumber, formatRupiah, formatShortDate } = useFormat();
  const query = useApiQuery(reportRoutes.getOutlook, {}, { savesOffline: true });
  if (!query.data) return <Screen title={t('outlook.title')} query={query} />;

  const { balance, endDate, payments, shortfall, openLinks } = query.data;
  const finalBalance = payments.at(-1)?.balanceAfter ?? balance;
  const stats = [
    { label: t('outlook.balance'), value: formatRupiah(balance) },
    { label: t('outlook.due'), value: formatRupiah(balance - finalBalance) },
  ];
  return (
    <Screen title={t('outlook.title')} query={query}>
      <Hero
        label={t('outlook.remaining', { endDate })}
        amount={formatRupiah(finalBalance)}
        stats={stats}
      />
      {shortfall && (
        <Notice
          tone="waiting"
          message={t('outlook.short', shortfall)}
          action={{ label: t('money:addMoney'), onPress: () => openScreen('AddMoney') }}
        />
      )}
      {!shortfall && payments.length > 0 && <Notice tone="good" message={t('outlook.covered')} />}
      {openLinks.count > 0 && (
        <RowCard>
          <ListRow
            icon="link"
            tone="info"
            title={t('outlook.links', { count: openLinks.count })}
            subtitle={t('outlook.linksNote')}
            value={formatNumber(openLinks.amount)}
            onPress={() => openScreen('PaymentLinks')}
          />
        </RowCard>
      )}
      {payments.length === 0 ? (
        <EmptyState
          icon="calendar"
          title={t('outlook.empty.title')}
          message={t('outlook.empty.message')}
          action={{
            label: t('outlook.empty.action'),
            onPress: () => openScreen('SendMoney', { mode: 'later' }),
          }}
        />
      ) : (
        <Section title={t('outlook.payments')}>
          <RowCard>
            {payments.map(({ date, amount, balanceAfter, payeeName, target }, index) => (
              <ListRow
                key={index}
                icon={payeeName ? 'paper-plane' : 'calendar'}
                tone={balanceAfter < 0 ? 'bad' : 'info'}
                title={payeeName ?? t('outlook.installment')}
                subtitle={t('outlook.after', { date: formatShortDate(date), balanceAfter })}
                value={formatNumber(-amount)}
                onPress={() => openTarget(target)}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </Screen>
  );
}
