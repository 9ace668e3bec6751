import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import { LINK_TRANSITIONS } from '@bekal/core/payment-links/status';
import { findNextStatus } from '@bekal/core/status/transitions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { startLinkCopy } from './link-draft';
import { LinkConfirmation, type LinkActionName } from './LinkConfirmation';

const STATUS_ACTIONS = [
  { name: 'markPaid', transition: 'settle', icon: 'checkmark-done', tone: 'good' },
  { name: 'cancel', transition: 'cancel', icon: 'close', tone: 'bad' },
] as const;

export function LinkActions({ link }: { link: PaymentLink }): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const [pendingActionName, setPendingActionName] = useState<LinkActionName | null>(null);
  const allowedActions = STATUS_ACTIONS.filter(({ transition }) =>
    findNextStatus(LINK_TRANSITIONS, link.status, transition),
  );
  return (
    <>
      <RowCard>
        <ListRow
          icon="duplicate"
          tone="info"
          title={t('billAgain')}
          onPress={() => startLinkCopy(link)}
        />
        {allowedActions.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`${name}.open`)}
            onPress={() => setPendingActionName(name)}
          />
        ))}
      </RowCard>
      {STATUS_ACTIONS.map(({ name }) => (
        <LinkConfirmation
          key={name}
          link={link}
          actionName={name}
          isOpen={pendingActionName === name}
          onClose={() => setPendingActionName(null)}
        />
      ))}
    </>
  );
}
