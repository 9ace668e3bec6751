import { MAX_LOAN_AMOUNT, MAX_TENOR, MIN_ANNUAL_RATE } from '@bekal/core/loans/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { PRODUCT_APPEARANCE } from '@/components/loans/appearance';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { FeatureTiles } from '@/components/ui/Tiles';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

export function LoansHubScreen(): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans', 'common']);
  const { formatPercent, formatRupiah } = useFormat();
  const stats = [
    { label: t('hub.rateLabel'), value: formatPercent(MIN_ANNUAL_RATE) },
    { label: t('hub.tenorLabel'), value: t('common:months', { count: MAX_TENOR }) },
  ];
  return (
    <Screen title={t('common:tabs.loans')} subtitle={t('hub.subtitle')}>
      <Hero label={t('hub.heroLabel')} amount={formatRupiah(MAX_LOAN_AMOUNT)} stats={stats}>
        <Button
          variant="accent"
          icon="calculator"
          isCompact
          label={t('hub.simulate')}
          onPress={() => openScreen('Simulator')}
        />
      </Hero>
      <FeatureTiles
        tiles={[
          {
            ...PRODUCT_APPEARANCE.cash,
            label: t('loans:products.cash'),
            detail: t('hub.cashDetail'),
            onPress: () => openScreen('LoanApplication'),
          },
          {
            icon: 'albums',
            tone: 'waiting',
            label: t('list.title'),
            detail: t('hub.loansDetail'),
            onPress: () => openScreen('Loans'),
          },
        ]}
      />
    </Screen>
  );
}
