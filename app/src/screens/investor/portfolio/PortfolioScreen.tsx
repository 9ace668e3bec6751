import { portfolioRoutes, type Portfolio } from '@bekal/core/portfolio/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrendChart } from '@/components/charts/TrendChart';
import { Screen } from '@/components/layout/Screen';
import { isPortfolioEmpty } from '@/components/portfolio/empty-portfolio';
import { OverdueNotice } from '@/components/portfolio/OverdueNotice';
import { PrincipalSection } from '@/components/portfolio/PrincipalSection';
import { ReturnsSection } from '@/components/portfolio/ReturnsSection';
import { SplitSection } from '@/components/portfolio/SplitSection';
import { UpcomingSection } from '@/components/portfolio/UpcomingSection';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

function PortfolioContent({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { formatDate, formatRupiah } = useFormat();
  if (isPortfolioEmpty(portfolio)) {
    return (
      <EmptyState
        icon="pie-chart"
        tone="good"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => openScreen('InvestHub') }}
      />
    );
  }
  return (
    <>
      <Hero label={t('value')} amount={formatRupiah(portfolio.totalValue)}>
        <TrendChart
          isOnHero
          label={t('history')}
          points={portfolio.history.map(({ at, value }) => ({ label: formatDate(at), value }))}
        />
      </Hero>
      <OverdueNotice principal={portfolio.loanPrincipal} />
      <SplitSection portfolio={portfolio} />
      <PrincipalSection principal={portfolio.loanPrincipal} />
      <ReturnsSection portfolio={portfolio} />
      <UpcomingSection upcoming={portfolio.upcoming} />
      <Text variant="caption" color="secondaryText">
        {t('valuation')}
      </Text>
    </>
  );
}

export function PortfolioScreen(): ReactNode {
  const { t } = useTranslation(['portfolio', 'common']);
  const query = useApiQuery(portfolioRoutes.getPortfolio, {}, { savesOffline: true });
  return (
    <Screen
      title={t('common:tabs.portfolio')}
      subtitle={t('subtitle')}
      headerAction={
        <IconButton
          label={t('fundings.title')}
          icon="list"
          isFilled
          onPress={() => openScreen('Fundings')}
        />
      }
      query={query}
    >
      {query.data && <PortfolioContent portfolio={query.data} />}
    </Screen>
  );
}
