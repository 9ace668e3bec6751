import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export type LegalDocument = 'terms' | 'risk';

export function LegalSections({ document }: { document: LegalDocument }): ReactNode {
  const { t } = useTranslation('legal');
  return (['first', 'second', 'third'] as const).map((section) => (
    <Column key={section} gap="tiny">
      <Text variant="strong">{t(`${document}.${section}.title`)}</Text>
      <Text color="secondaryText">{t(`${document}.${section}.body`)}</Text>
    </Column>
  ));
}

export function DisclosureNotice({
  name,
}: {
  name: 'notBank' | 'notStocks' | 'notDeposit';
}): ReactNode {
  const { t } = useTranslation('legal');
  return <Notice title={t(`disclosures.${name}.title`)} message={t(`disclosures.${name}.body`)} />;
}
