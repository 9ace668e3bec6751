import { fundingRoutes } from '@bekal/core/funding/routes';
import type { Position } from '@bekal/core/funding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingTerms } from '@/components/funding/ListingSummary';
import { LoanHeading } from '@/components/funding/LoanHeading';
import { ExpectedPayoutRows, ReceivedPayoutRows } from '@/components/funding/PayoutRows';
import { Screen } from '@/components/layout/Screen';
import { LOAN_STATUS_TONES } from '@/components/loans/appearance';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { LoanNewsSection } from '@/components/portfolio/LoanNewsSection';
import { PositionProgress, PositionStats } from '@/components/portfolio/PositionCard';
import { CardButton } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

const EXPLAINED_STATUSES = ['listed', 'funded', 'late', 'defaulted', 'cancelled'] as const;

function PositionHero({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { formatRupiah } = useFormat();
  const isPaid = position.status === 'paid';
  return (
    <Hero
      label={t(isPaid ? 'returns.net' : 'position.outstanding')}
      amount={formatRupiah(
        isPaid ? position.returnsPaid - position.stake : position.outstandingPrincipal,
      )}
      accessory={<LoanStatusPill status={position.status} />}
    >
      <PositionProgress position={position} isOnHero />
      <Divider color="heroOverlay" />
      <PositionStats position={position} isOnHero />
    </Hero>
  );
}

function StatusNotice({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation('portfolio');
  const status = EXPLAINED_STATUSES.find((name) => name === position.status);
  if (!status) return null;
  const figures = {
    neededAmount: position.amount - position.fundedAmount,
    expiresAt: position.expiresAt,
  };
  return (
    <Notice tone={LOAN_STATUS_TONES[status]} message={t(`position.notices.${status}`, figures)} />
  );
}

function FactSheetCard({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation(['portfolio', 'funding']);
  const { id, businessName, autoStake, fundedAt } = position;
  return (
    <CardButton
      label={`${t('funding:facts.title')}, ${businessName}`}
      onPress={() => openScreen('Listing', { id })}
    >
      <LoanHeading
        listing={position}
        accessory={<Icon name="chevron-forward" size={18} color="secondaryText" />}
      />
      <ListingTerms listing={position} />
      <Text variant="caption" color="secondaryText">
        {t(autoStake > 0 ? 'position.fundedByPlan' : 'position.fundedOn', { fundedAt, autoStake })}
      </Text>
    </CardButton>
  );
}

export function FundingScreen({ params }: ScreenProps<'Funding'>): ReactNode {
  const { t } = useTranslation('portfolio');
  const query = useApiQuery(fundingRoutes.getPosition, { params }, { savesOffline: true });
  const position = query.data;
  if (!position) return <Screen title={t('position.title')} query={query} />;

  return (
    <Screen title={t('position.title')} query={query}>
      <PositionHero position={position} />
      <StatusNotice position={position} />
      <FactSheetCard position={position} />
      {position.payouts.length > 0 && (
        <Section title={t('position.payouts')}>
          <ReceivedPayoutRows payouts={position.payouts} />
        </Section>
      )}
      {position.expectedPayouts.length > 0 && (
        <Section title={t('position.stillDue')}>
          <ExpectedPayoutRows payouts={position.expectedPayouts} />
        </Section>
      )}
      <LoanNewsSection news={position.news} />
    </Screen>
  );
}
