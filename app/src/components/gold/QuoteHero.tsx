import { SECOND_MS } from '@bekal/core/dates/calendar';
import { GOLD_QUOTE_LIFETIME_MS } from '@bekal/core/gold/limits';
import type { PricedGoldOrder } from '@bekal/core/gold/trades';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/ui/Hero';
import { Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';

interface QuoteHeroProps {
  trade: PricedGoldOrder;
  secondsLeft: number;
}

export function QuoteHero({ trade, secondsLeft }: QuoteHeroProps): ReactNode {
  const { t } = useTranslation('gold');
  const status = t(secondsLeft > 0 ? 'quote.held' : 'quote.renewing');
  return (
    <Hero label={t(`${trade.side}.estimate`)} amount={t('grams', { grams: trade.grams })}>
      <Meter
        label={status}
        fraction={(secondsLeft * SECOND_MS) / GOLD_QUOTE_LIFETIME_MS}
        isOnHero
      />
      <Row justify="space-between">
        <Text variant="caption" color="heroLabel">
          {status}
        </Text>
        <Text variant="label" color="onHero" role="timer" isTabular>
          {t('quote.secondsLeft', { secondsLeft })}
        </Text>
      </Row>
    </Hero>
  );
}
