import { RETURNS_MONTH_COUNT, type Portfolio } from '@bekal/core/portfolio/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Inset } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';

export function ReturnsSection({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { formatRupiah } = useFormat();
  const { loans, coupons, goldGain, netEarnings } = portfolio.returns;
  const { defaulted } = portfolio.loanPrincipal;
  return (
    <Section title={t('returns.title', { monthCount: RETURNS_MONTH_COUNT })}>
      <Card>
        <DetailRow label={t('returns.interest')} value={formatRupiah(loans.interest)} />
        {coupons.gross > 0 && (
          <DetailRow label={t('returns.coupons')} value={formatRupiah(coupons.gross)} />
        )}
        {goldGain !== 0 && (
          <DetailRow
            label={t(goldGain > 0 ? 'returns.goldGain' : 'returns.goldLoss')}
            value={formatRupiah(goldGain)}
          />
        )}
        <DetailRow label={t('returns.tax')} value={formatRupiah(-loans.tax - coupons.tax)} />
        <Divider />
        <DetailRow
          isTotal
          label={t('returns.net')}
          value={formatRupiah(netEarnings)}
          valueColor={netEarnings < 0 ? 'bad' : 'good'}
        />
        {defaulted > 0 && (
          <Text variant="caption" color="bad">
            {t('returns.beforeDefaults', { amount: defaulted })}
          </Text>
        )}
        {loans.principal > 0 && (
          <Inset>
            <DetailRow label={t('returns.principal')} value={formatRupiah(loans.principal)} />
            <Text variant="caption" color="secondaryText">
              {t('returns.principalNote')}
            </Text>
          </Inset>
        )}
      </Card>
    </Section>
  );
}
