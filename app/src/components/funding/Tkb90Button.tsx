import { fundingRoutes } from '@bekal/core/funding/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice } from '@/components/account/LegalSections';
import { TextLink } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';

/** The loan book's TKB90, which opens its explanation. */
export function Tkb90Button(): ReactNode {
  const { t } = useTranslation('funding');
  const [isOpen, setIsOpen] = useState(false);
  const tkb90 = useApiQuery(fundingRoutes.getTkb90, {}, { savesOffline: true }).data?.tkb90;
  if (tkb90 === undefined) return null;

  const label = tkb90 === null ? t('tkb90.name') : t('tkb90.value', { tkb90 });
  return (
    <>
      <TextLink label={label} color="info" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Text>{t('tkb90.meaning')}</Text>
        <Text color="secondaryText">{t(tkb90 === null ? 'tkb90.none' : 'tkb90.caveat')}</Text>
        <DisclosureNotice name="notStocks" />
      </Sheet>
    </>
  );
}
