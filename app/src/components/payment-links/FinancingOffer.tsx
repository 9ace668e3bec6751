import { buildFinancingRequest } from '@bekal/core/payment-links/financing';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useApiAction } from '@/hooks/use-api-action';
import { startApplication } from '@/services/loan-application';
import { getServerToday } from '@/store/connection';

/** Starts an invoice-financing application from `link`. It renders nothing if the link cannot be financed. */
export function FinancingOffer({ link }: { link: PaymentLink }): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const today = getServerToday();
  const request = useMemo(() => buildFinancingRequest(link, today), [link, today]);
  const documentStorage = useApiAction(paymentLinkRoutes.storeInvoiceDocument, {
    onSuccess: (document) => request && startApplication(request, [document]),
  });
  if (!request) return null;
  return (
    <Card>
      <Row>
        <Disc icon="flash" tone="good" />
        <Column fills gap="none">
          <Text variant="strong">{t('financing.title')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('financing.message', { amount: request.amount })}
          </Text>
        </Column>
      </Row>
      <Button
        label={t('financing.start')}
        variant="outline"
        isCompact
        needsConnection
        isLoading={documentStorage.isPending}
        onPress={() => documentStorage.run({ params: { id: link.id } })}
      />
    </Card>
  );
}
