import type { VerificationDetail } from '@bekal/core/verification/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

export function VerificationNotices({
  verification,
}: {
  verification: VerificationDetail;
}): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const { status, reason, idNumberUsers } = verification;
  const otherUsers = idNumberUsers.map((user) =>
    t(user.status === 'verified' ? 'verification.verifiedUser' : 'verification.pendingUser', {
      name: user.name,
      role: t(`common:roles.${user.role}`),
    }),
  );
  return (
    <>
      {status === 'verified' && (
        <Notice
          tone="good"
          title={t('verification.outcomes.verified')}
          message={t('verification.accountActive')}
        />
      )}
      {status === 'rejected' && (
        <Notice tone="bad" title={t('verification.outcomes.rejected')} message={reason ?? ''} />
      )}
      {otherUsers.length > 0 && (
        <Notice
          tone="waiting"
          title={t('verification.idInUseTitle')}
          message={t('verification.idInUseMessage', { users: otherUsers.join('; ') })}
        />
      )}
    </>
  );
}
