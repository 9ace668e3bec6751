import type { TransferStatus } from '@bekal/core/transfers/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { STATUS_APPEARANCE } from './appearance';

export function TransferStatusPill({ status }: { status: TransferStatus }): ReactNode {
  const { t } = useTranslation('transfers');
  return <Pill label={t(`statuses.${status}`)} tone={STATUS_APPEARANCE[status].tone} />;
}
