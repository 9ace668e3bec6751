import { COLLECTED_PERIOD_DAYS } from '@bekal/core/payment-links/limits';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import {
  LINK_STATUS_NAMES,
  LINK_STATUSES,
  type LinkStatus,
} from '@bekal/core/payment-links/status';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { LinkRow } from '@/components/payment-links/LinkRow';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Hero } from '@/components/ui/Hero';
import { useApiQuery, usePagedQuery } from '@/hooks/use-api-query';
import { useFormat, useLanguage } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

export function PaymentLinkListScreen(): ReactNode {
  const { t } = useTranslation(['paymentLinks', 'common']);
  const language = useLanguage();
  const { formatNumber, formatRupiah } = useFormat();
  const [status, setStatus] = useState<LinkStatus>();
  const totals = useApiQuery(
    paymentLinkRoutes.getPaymentLinkTotals,
    {},
    { savesOffline: true },
  ).data;
  const query = usePagedQuery(
    paymentLinkRoutes.listPaymentLinks,
    { query: { status } },
    { savesOffline: true },
  );
  const isAvailable = totals?.isAvailable !== false;
  const unfilteredEmptyKey = isAvailable ? 'list.empty' : 'list.unavailable';
  const emptyKey = status ? 'list.noMatch' : unfilteredEmptyKey;
  const hasNoLinks = !status && query.data !== undefined && query.items.length === 0;
  const newLinkButton: ButtonProps = {
    label: t('form.title'),
    icon: 'add',
    onPress: () => openScreen('NewPaymentLink'),
  };
  const statusOptions = [
    { value: undefined, label: t('common:all') },
    ...LINK_STATUSES.map((value) => ({ value, label: LINK_STATUS_NAMES[value][language] })),
  ];

  const header = (
    <>
      {totals && (
        <Hero
          label={t('list.outstanding')}
          amount={formatRupiah(totals.outstandingAmount)}
          stats={[
            { label: t('list.openCount'), value: formatNumber(totals.openCount) },
            {
              label: t('list.collected', { dayCount: COLLECTED_PERIOD_DAYS }),
              value: formatRupiah(totals.collectedAmount),
            },
          ]}
        />
      )}
      <Chips<typeof status>
        label={t('common:filter')}
        options={statusOptions}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <ListScreen
      title={t('list.title')}
      query={query}
      variant="rows"
      listHeader={!hasNoLinks && header}
      renderItem={(link) => <LinkRow link={link} />}
      emptyState={{
        icon: 'link',
        title: t(`${emptyKey}.title`),
        message: t(`${emptyKey}.message`),
        action: isAvailable && hasNoLinks ? newLinkButton : undefined,
      }}
      footer={isAvailable && !hasNoLinks && <Button {...newLinkButton} />}
    />
  );
}
