import { SECOND_MS } from '@bekal/core/dates/calendar';
import { PAYMENT_METHOD_NAMES, PAYMENT_METHODS } from '@bekal/core/payment-links/methods';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { getAmountDue } from '@bekal/core/payment-links/rules';
import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import { LINK_STATUS_NAMES } from '@bekal/core/payment-links/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { LINK_STATUS_APPEARANCE } from '@/components/payment-links/appearance';
import { FinancingOffer } from '@/components/payment-links/FinancingOffer';
import { LinkActions } from '@/components/payment-links/LinkActions';
import { LinkPayments } from '@/components/payment-links/LinkPayments';
import { LinkSharing } from '@/components/payment-links/LinkSharing';
import { shareLink } from '@/components/payment-links/share-link';
import { useInvoiceShare } from '@/components/payment-links/use-invoice-share';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Inset, RowCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import type { Stat } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat, useLanguage } from '@/hooks/use-format';
import { pushScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

const OPEN_POLL_INTERVAL_MS = 3 * SECOND_MS;

function LinkHero({ link }: { link: PaymentLink }): ReactNode {
  const { t } = useTranslation(['paymentLinks', 'common']);
  const language = useLanguage();
  const { formatDate, formatRupiah } = useFormat();
  const amountDue = getAmountDue(link);
  const stats: Stat[] = [
    { label: t('issueDate'), value: formatDate(link.createdAt) },
    link.paidAt
      ? { label: t('paidDate'), value: formatDate(link.paidAt) }
      : { label: t('fields.dueDate'), value: formatDate(link.dueDate) },
  ];
  return (
    <Hero
      label={amountDue > 0 ? t('amountDue') : t('common:amount')}
      amount={formatRupiah(amountDue > 0 ? amountDue : link.amount)}
      accessory={
        <Pill
          label={LINK_STATUS_NAMES[link.status][language]}
          tone={LINK_STATUS_APPEARANCE[link.status].tone}
        />
      }
      stats={stats}
    >
      {amountDue > 0 && link.receivedAmount > 0 && (
        <Text variant="caption" color="heroLabel">
          {t('partlyPaid', { receivedAmount: link.receivedAmount, amount: link.amount })}
        </Text>
      )}
    </Hero>
  );
}

function LinkDetails({ link }: { link: PaymentLink }): ReactNode {
  const { t } = useTranslation(['paymentLinks', 'common']);
  const language = useLanguage();
  const { formatDate, formatDateTime } = useFormat();
  const methodsText =
    link.methods.length === PAYMENT_METHODS.length
      ? t('allMethods')
      : link.methods.map((method) => PAYMENT_METHOD_NAMES[method][language]).join(', ');
  return (
    <Card>
      <Row>
        <Avatar name={link.customerName} />
        <Column fills gap="none">
          <Text variant="button">{link.customerName}</Text>
          <Text variant="caption" color="secondaryText">
            {link.customerEmail}
          </Text>
        </Column>
      </Row>
      <Inset>
        <Text>{link.description}</Text>
      </Inset>
      <DetailRow label={t('fields.methods')} value={methodsText} />
      {link.endDate !== null && (
        <>
          <DetailRow
            label={t('fields.recurrence')}
            value={t(`common:recurrences.${link.recurrence}`)}
          />
          <DetailRow label={t('fields.endDate')} value={formatDate(link.endDate)} />
        </>
      )}
      {link.emailedAt !== null && (
        <DetailRow label={t('emailed')} value={formatDateTime(link.emailedAt)} />
      )}
    </Card>
  );
}

function MainAction({ link }: { link: PaymentLink }): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const invoiceShare = useInvoiceShare();
  return link.status === 'open' ? (
    <Button label={t('sharing.share')} icon="share-outline" onPress={() => void shareLink(link)} />
  ) : (
    <Button
      label={t('sharing.invoice')}
      variant="outline"
      icon="document-text-outline"
      isLoading={invoiceShare.isPending}
      onPress={() => invoiceShare.run(link)}
    />
  );
}

export function PaymentLinkScreen({ params }: ScreenProps<'PaymentLink'>): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const query = useApiQuery(
    paymentLinkRoutes.getPaymentLink,
    { params },
    {
      savesOffline: true,
      getPollInterval: ({ status }) => status === 'open' && OPEN_POLL_INTERVAL_MS,
    },
  );
  const link = query.data;
  if (!link) return <Screen title={t('list.title')} query={query} />;

  const { nextLink } = link;
  return (
    <Screen
      title={link.invoiceNo}
      query={query}
      contentKey={link.id}
      footer={<MainAction link={link} />}
    >
      <LinkHero link={link} />
      {link.status === 'open' && <LinkSharing link={link} />}
      {link.isMarkedPaid && <Notice message={t('markPaid.notice')} />}
      {nextLink && (
        <RowCard>
          <ListRow
            icon="repeat"
            tone="purple"
            title={t('nextLink.title')}
            subtitle={t('nextLink.due', { dueDate: nextLink.dueDate })}
            onPress={() => pushScreen('PaymentLink', { id: nextLink.id })}
          />
        </RowCard>
      )}
      <LinkPayments payments={link.payments} />
      <LinkDetails link={link} />
      <FinancingOffer link={link} />
      <LinkActions link={link} />
    </Screen>
  );
}
