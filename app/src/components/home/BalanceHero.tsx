import type { Home } from '@bekal/core/home/routes';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountHero } from '@/components/account/AccountHero';
import type { Stat } from '@/components/ui/Stats';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { useRole } from '@/store/session';

export function BalanceHero({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation(['home', 'account']);
  const { formatCompactRupiah } = useFormat();
  const role = useRole();

  function createStat(
    label: string,
    amount: Rupiah,
    screen: 'Cards' | 'Loans' | 'Portfolio' | 'Advances' | 'Outlook',
  ): Stat {
    return { label, value: formatCompactRupiah(amount), onPress: () => openScreen(screen) };
  }

  function listStats(): Stat[] {
    const portfolio = createStat(t('stats.portfolio'), home.portfolioValue, 'Portfolio');
    const upcoming = createStat(t('stats.upcoming'), home.upcomingPaymentAmount, 'Outlook');
    if (role === 'investor') return [portfolio, upcoming];
    if (role === 'employee')
      return [
        createStat(t('stats.advance'), home.availableAdvanceAmount ?? 0, 'Advances'),
        upcoming,
      ];
    const loansLabel =
      home.activeLoanCount > 0
        ? t('stats.activeLoans', { count: home.activeLoanCount })
        : t('stats.loans');
    return [
      createStat(t('stats.cards'), home.cardBalance, 'Cards'),
      createStat(loansLabel, home.remainingLoanAmount, 'Loans'),
      portfolio,
    ];
  }

  return (
    <AccountHero
      balance={home.balance}
      stats={listStats()}
      secondaryAction={{
        label: t('account:addMoney.title'),
        icon: 'add',
        onPress: () => openScreen('AddMoney'),
      }}
    />
  );
}
