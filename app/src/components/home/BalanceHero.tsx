import type { Home } from '@bekal/core/home/routes';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import type { Stat } from '@/components/ui/Stats';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { updatePreferences, usePreferences } from '@/store/preferences';
import { useRole } from '@/store/session';

const HIDDEN_AMOUNT = 'Rp\u00a0••••••';

export function BalanceHero({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation(['home', 'account']);
  const { formatCompactRupiah, formatRupiah } = useFormat();
  const role = useRole();
  const isHidden = usePreferences((state) => state.isBalanceHidden);

  function createStat(
    label: string,
    amount: Rupiah,
    screen: 'Cards' | 'Loans' | 'Portfolio' | 'Advances' | 'Outlook',
  ): Stat {
    return {
      label,
      value: isHidden ? HIDDEN_AMOUNT : formatCompactRupiah(amount),
      onPress: () => openScreen(screen),
    };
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

  const visibilityToggle = (
    <Touchable
      label={t(isHidden ? 'showBalances' : 'hideBalances')}
      onPress={() => updatePreferences({ isBalanceHidden: !isHidden })}
      style={styles.toggle}
    >
      <Icon name={isHidden ? 'eye-off-outline' : 'eye-outline'} color="heroLabel" />
    </Touchable>
  );
  return (
    <Hero
      label={t('account:balance')}
      amount={isHidden ? HIDDEN_AMOUNT : formatRupiah(home.balance)}
      accessory={visibilityToggle}
      stats={listStats()}
    >
      <Row>
        <Button
          fills
          isCompact
          variant="accent"
          icon="paper-plane"
          label={t('send')}
          onPress={() => openScreen('SendMoney')}
        />
        <Button
          fills
          isCompact
          variant="overlay"
          icon="add"
          label={t('account:addMoney.title')}
          onPress={() => openScreen('AddMoney')}
        />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
