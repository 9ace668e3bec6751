import { MAX_TARGET_YIELD, MIN_TARGET_YIELD } from '@bekal/core/auto-funding/limits';
import { autoFundingRoutes } from '@bekal/core/auto-funding/routes';
import { fundingRoutes } from '@bekal/core/funding/routes';
import { portfolioRoutes, RETURNS_MONTH_COUNT, type Portfolio } from '@bekal/core/portfolio/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice } from '@/components/account/LegalSections';
import { ListingCard } from '@/components/funding/ListingSummary';
import { Screen } from '@/components/layout/Screen';
import { ASSET_APPEARANCE } from '@/components/portfolio/asset-appearance';
import { isPortfolioEmpty } from '@/components/portfolio/empty-portfolio';
import { OverdueNotice } from '@/components/portfolio/OverdueNotice';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Section } from '@/components/ui/Section';
import { FeatureTiles } from '@/components/ui/Tiles';
import { useAccount } from '@/hooks/use-account';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const FEATURED_LISTING_COUNT = 2;

function PortfolioHero({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useTranslation(['portfolio', 'account']);
  const { formatRupiah } = useFormat();
  const account = useAccount().data;
  return (
    <Hero
      label={t('value')}
      amount={formatRupiah(portfolio.totalValue)}
      stats={[
        {
          label: t('hub.earned', { monthCount: RETURNS_MONTH_COUNT }),
          value: formatRupiah(portfolio.returns.netEarnings),
        },
        ...(account ? [{ label: t('hub.balance'), value: formatRupiah(account.balance) }] : []),
      ]}
    >
      {portfolio.totalValue === 0 && account?.balance === 0 && (
        <Button
          label={t('account:addMoney.title')}
          variant="accent"
          icon="add"
          isCompact
          onPress={() => openScreen('AddMoney')}
        />
      )}
      {!isPortfolioEmpty(portfolio) && (
        <Button
          label={t('hub.openPortfolio')}
          variant="overlay"
          icon="pie-chart"
          isCompact
          onPress={() => openScreen('Portfolio')}
        />
      )}
    </Hero>
  );
}

function ProductTiles({
  holdings,
  openCount,
}: Pick<Portfolio, 'holdings'> & { openCount?: number }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { formatCompactRupiah } = useFormat();
  const plan = useApiQuery(autoFundingRoutes.getLatestPlan, {}, { savesOffline: true }).data?.plan;
  const describeHolding = (asset: 'gold' | 'bonds'): string =>
    holdings[asset] > 0
      ? t('hub.held', { amountText: formatCompactRupiah(holdings[asset]) })
      : t(`hub.descriptions.${asset}`);
  const tiles = [
    {
      asset: 'loans',
      screen: 'Marketplace',
      detail: openCount ? t('hub.openLoans', { count: openCount }) : t('hub.descriptions.loans'),
    },
    {
      asset: 'plan',
      screen: 'AutoFunding',
      detail:
        plan?.status === 'running'
          ? t('hub.planRunning', { amountText: formatCompactRupiah(plan.unplacedAmount) })
          : t('hub.descriptions.plan', { minYield: MIN_TARGET_YIELD, maxYield: MAX_TARGET_YIELD }),
    },
    { asset: 'gold', screen: 'Gold', detail: describeHolding('gold') },
    { asset: 'bonds', screen: 'Bonds', detail: describeHolding('bonds') },
  ] as const;
  return (
    <FeatureTiles
      tiles={tiles.map(({ asset, screen, detail }) => ({
        ...ASSET_APPEARANCE[asset],
        label: t(`hub.products.${asset}`),
        detail,
        onPress: () => openScreen(screen),
      }))}
    />
  );
}

export function InvestHubScreen(): ReactNode {
  const { t } = useTranslation(['portfolio', 'common']);
  const query = useApiQuery(portfolioRoutes.getPortfolio, {}, { savesOffline: true });
  const listings = useApiQuery(
    fundingRoutes.listListings,
    { query: { sort: 'closing', limit: FEATURED_LISTING_COUNT } },
    { savesOffline: true },
  ).data;
  const portfolio = query.data;
  return (
    <Screen title={t('common:tabs.invest')} subtitle={t('hub.subtitle')} query={query}>
      {portfolio && (
        <>
          <PortfolioHero portfolio={portfolio} />
          <OverdueNotice principal={portfolio.loanPrincipal} />
          <ProductTiles holdings={portfolio.holdings} openCount={listings?.matchCount} />
        </>
      )}
      {listings && listings.matchCount > 0 && (
        <Section
          title={t('hub.closingSoon')}
          action={{ label: t('common:seeAll'), onPress: () => openScreen('Marketplace') }}
        >
          {listings.items.map((listing) => (
            <ListingCard key={listing.id} listing={listing} />
          ))}
          <DisclosureNotice name="notStocks" />
        </Section>
      )}
    </Screen>
  );
}
