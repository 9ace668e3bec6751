import { groupDigits } from '@bekal/core/accounts/format';
import type { CardCredentials } from '@bekal/core/cards/schemas';
import { MINUTE_MS } from '@bekal/core/dates/calendar';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Inset } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const FIELD_NAMES = ['number', 'expiry', 'securityCode', 'holderName'] as const;
const VISIBLE_MINUTES = 2;

/** False from the moment the app switcher opens, which is before the system takes its snapshot. */
function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsActive(state === 'active'),
    );
    return (): void => subscription.remove();
  }, []);
  return isActive;
}

function CredentialFields({ credentials }: { credentials: CardCredentials }): ReactNode {
  const { t } = useTranslation(['cards', 'common']);
  const isAppActive = useIsAppActive();
  // A toast would be behind the sheet, so the button itself confirms the copy.
  const [copiedName, setCopiedName] = useState<keyof CardCredentials>();
  const shownValues = { ...credentials, number: groupDigits(credentials.number) };

  async function copyField(name: keyof CardCredentials): Promise<void> {
    if (await setStringAsync(credentials[name])) setCopiedName(name);
  }

  return FIELD_NAMES.map((name) => (
    <Row key={name} role="group" aria-label={t(`credentials.${name}`)} gap="tiny">
      <Column fills gap="none">
        <Text variant="caption" color="secondaryText">
          {t(`credentials.${name}`)}
        </Text>
        <Text variant="section" isTabular>
          {isAppActive ? shownValues[name] : '••••'}
        </Text>
      </Column>
      <IconButton
        label={
          name === copiedName
            ? t('common:copied')
            : t('credentials.copy', { field: t(`credentials.${name}`) })
        }
        icon={name === copiedName ? 'checkmark' : 'copy-outline'}
        onPress={() => void copyField(name)}
      />
    </Row>
  ));
}

interface CredentialsSheetProps {
  /** The sheet is open while this is not null. It must live only in component state. */
  credentials: CardCredentials | null;
  /** Must be stable, or each render would restart the timer. */
  onClose: () => void;
}

export function CredentialsSheet({ credentials, onClose }: CredentialsSheetProps): ReactNode {
  const { t } = useTranslation('cards');
  useEffect(() => {
    if (!credentials) return undefined;
    const timer = setTimeout(onClose, VISIBLE_MINUTES * MINUTE_MS);
    return (): void => clearTimeout(timer);
  }, [credentials, onClose]);

  return (
    <Sheet
      isOpen={credentials !== null}
      onClose={onClose}
      title={t('credentials.title')}
      subtitle={t('credentials.subtitle', { minuteCount: VISIBLE_MINUTES })}
    >
      <Inset>{credentials && <CredentialFields credentials={credentials} />}</Inset>
      <Notice tone="waiting" icon="lock-closed" message={t('credentials.warning')} />
    </Sheet>
  );
}
