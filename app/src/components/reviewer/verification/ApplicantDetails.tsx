import { groupDigits } from '@bekal/core/accounts/format';
import type { VerificationDetail } from '@bekal/core/verification/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/use-format';

export function ApplicantDetails({
  verification,
}: {
  verification: VerificationDetail;
}): ReactNode {
  const { t } = useTranslation(['review', 'verification', 'common']);
  const { formatDateTime } = useFormat();
  const { name, idNumber, role, email, phone, business, submittedAt } = verification;
  return (
    <Card>
      <Section title={t('verification.details')} />
      <DetailRow label={t('verification:identity.name')} value={name} />
      <DetailRow label={t('verification:identity.idNumber')} value={groupDigits(idNumber)} />
      {business && (
        <>
          <Divider />
          <DetailRow label={t('verification:business.name')} value={business.name} />
          <DetailRow
            label={t('verification:business.type')}
            value={t(`common:businessTypes.${business.type}`)}
          />
          <DetailRow label={t('verification:business.taxNo')} value={groupDigits(business.taxNo)} />
        </>
      )}
      <Divider />
      <DetailRow label={t('verification.role')} value={t(`common:roles.${role}`)} />
      {email !== null && <DetailRow label={t('verification.email')} value={email} />}
      {phone !== null && <DetailRow label={t('verification.phone')} value={phone} />}
      <DetailRow label={t('submittedAt')} value={formatDateTime(submittedAt)} />
    </Card>
  );
}
