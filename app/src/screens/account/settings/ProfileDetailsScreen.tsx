import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/use-format';
import { useProfile } from '@/hooks/use-profile';
import { openScreen } from '@/navigation/actions';

export function ProfileDetailsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'verification', 'common']);
  const { formatDate, formatRupiah } = useFormat();
  const query = useProfile();
  if (!query.data) return <Screen title={t('details.title')} query={query} />;

  const { name, email, phone, role, createdAt, business, verifyStatus } = query.data;
  return (
    <Screen title={t('details.title')} query={query}>
      <Section title={t('details.personal')}>
        <Card>
          {name !== null && <DetailRow label={t('verification:identity.name')} value={name} />}
          {email !== null && <DetailRow label={t('details.email')} value={email} />}
          {phone !== null && <DetailRow label={t('details.phone')} value={phone} />}
          {role !== null && (
            <DetailRow label={t('details.accountType')} value={t(`common:roles.${role}`)} />
          )}
          <DetailRow label={t('details.memberSince')} value={formatDate(createdAt)} />
        </Card>
      </Section>
      {business && (
        <Section title={t('details.business')}>
          <Card>
            <DetailRow label={t('verification:business.name')} value={business.name} />
            <DetailRow
              label={t('verification:business.type')}
              value={t(`common:businessTypes.${business.type}`)}
            />
            <DetailRow
              label={t('verification:business.taxNo')}
              value={`•••• ${business.taxNoLast4}`}
            />
            <DetailRow
              label={t('details.monthlyRevenue')}
              value={
                business.monthlyRevenue === null
                  ? t('details.noRevenue')
                  : formatRupiah(business.monthlyRevenue)
              }
            />
          </Card>
        </Section>
      )}
      {verifyStatus === 'verified' && (
        <Notice
          message={t('details.changeNote')}
          action={{ label: t('details.contact'), onPress: () => openScreen('Support') }}
        />
      )}
    </Screen>
  );
}
