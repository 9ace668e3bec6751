import { MIN_GOLD_TRADE } from '@bekal/core/gold/limits';
import type { GoldOverview } from '@bekal/core/gold/schemas';
import { isHoldingEmpty } from '@bekal/core/gold/trades';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { ChangePill } from './ChangePill';
import { isPriceTradable } from './tradable-price';

export function GoldHoldingHero({ holding, price }: GoldOverview): ReactNode {
  const { t } = useTranslation('gold');
  const { formatRupiah } = useFormat();
  const isEmpty = isHoldingEmpty(holding);
  const isPaused = !isPriceTradable(price);
  const stats = [
    { label: t('holding.value'), value: formatRupiah(holding.value) },
    { label: t(holding.gain < 0 ? 'loss' : 'gain'), value: formatRupiah(holding.gain) },
  ];
  return (
    <Hero
      label={t('holding.label')}
      amount={t('grams', { grams: holding.grams })}
      accessory={
        holding.cost > 0 && <ChangePill startAmount={holding.cost} endAmount={holding.value} />
      }
      stats={isEmpty ? undefined : stats}
    >
      {isEmpty && (
        <Text color="heroLabel">{t('holding.invitation', { minimum: MIN_GOLD_TRADE })}</Text>
      )}
      {isPaused ? (
        <Notice tone="waiting" title={t('paused.title')} message={t('paused.message')} />
      ) : (
        <Row>
          <Button
            label={t('buy.action')}
            icon="add"
            variant="accent"
            isCompact
            fills
            onPress={() => openScreen('GoldPurchase')}
          />
          {!isEmpty && (
            <Button
              label={t('sell.action')}
              icon="remove"
              variant="overlay"
              isCompact
              fills
              onPress={() => openScreen('GoldSale')}
            />
          )}
        </Row>
      )}
    </Hero>
  );
}
