import type { GoldTrade } from '@bekal/core/gold/schemas';
import {
  applyGoldTrade,
  checkGoldOrder,
  priceGoldOrder,
  type GoldHolding,
  type GoldOrder,
  type PricedGoldOrder,
} from '@bekal/core/gold/trades';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoldTradeFigures } from '@/components/gold/GoldTradeFigures';
import { QuoteHero } from '@/components/gold/QuoteHero';
import { useGoldQuote } from '@/components/gold/use-gold-quote';
import { useTradeConfirmation } from '@/components/gold/use-trade-confirmation';
import { Screen } from '@/components/layout/Screen';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { describeError } from '@/i18n/errors';

interface GoldTradeReviewProps {
  order: GoldOrder;
  holding: GoldHolding;
  estimatedPrice: Rupiah;
  draftKey: string;
  stepPills: ReactNode;
  onBack: () => void;
  onTraded: (trade: GoldTrade) => void;
}

function ReviewCard({
  trade,
  holding,
}: {
  trade: PricedGoldOrder;
  holding: GoldHolding;
}): ReactNode {
  const { t } = useTranslation('gold');
  const account = useAccount().data;
  const outcome = applyGoldTrade(holding, trade);
  return (
    <Card>
      <GoldTradeFigures
        trade={{ ...trade, gramsAfter: outcome.holding.grams, realizedGain: outcome.realizedGain }}
        totalLabel={t(`${trade.side}.total`)}
      />
      {account && (
        <BalanceAfter
          balance={account.balance}
          amount={trade.side === 'buy' ? trade.idr : -trade.idr}
        />
      )}
    </Card>
  );
}

export function GoldTradeReview({
  holding,
  stepPills,
  onBack,
  ...props
}: GoldTradeReviewProps): ReactNode {
  const { t } = useTranslation('gold');
  const { formatRefusal } = useFormat();
  const account = useAccount().data;
  const quoteQuery = useGoldQuote();
  const { data: quote, secondsLeft, error } = quoteQuery;
  const { priceMove, wasQuoteExpired, confirmTrade } = useTradeConfirmation({ ...props, quote });
  const { order } = props;
  const { side } = order;
  if (!quote) return <Screen title={t(`${side}.title`)} onBack={onBack} query={quoteQuery} />;

  const trade = priceGoldOrder(order, quote, holding);
  const { grams, idr } = trade;
  // A new price can turn the amount of a sale into more grams than are held.
  const refusal = checkGoldOrder(order, quote, holding);
  const exceedsBalance = side === 'buy' && account !== undefined && idr > account.balance;
  return (
    <Screen
      title={t(`${side}.title`)}
      onBack={onBack}
      footer={
        <Button
          label={t(`${side}.confirm`, { idr })}
          needsConnection
          isDisabled={refusal !== null || exceedsBalance || secondsLeft === 0}
          onPress={() => confirmTrade(t(`${side}.summary`, { grams, idr }))}
        />
      }
    >
      {stepPills}
      {priceMove && (
        <Notice
          tone="waiting"
          title={t('quote.movedTitle')}
          message={t('quote.movedMessage', priceMove)}
        />
      )}
      {wasQuoteExpired && <Notice tone="waiting" message={t('quote.expired')} />}
      {error && secondsLeft === 0 && <Notice tone="bad" message={describeError(error)} />}
      <QuoteHero trade={trade} secondsLeft={secondsLeft} />
      {refusal ? (
        <Notice tone="bad" message={formatRefusal(refusal)} />
      ) : (
        <ReviewCard trade={trade} holding={holding} />
      )}
      {!order.sellAll && idr !== order.idr && <Notice message={t(`${side}.rounding`)} />}
    </Screen>
  );
}
