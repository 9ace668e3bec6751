import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inset } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openScreen } from '@/navigation/actions';

export function RegulatorBanner(): ReactNode {
  const { t } = useTranslation('legal');
  return (
    <Touchable label={t('banner')} onPress={() => openScreen('Disclosures')}>
      <Inset>
        <Row>
          <Icon name="shield-checkmark" color="good" />
          <Column fills>
            <Text variant="caption" color="secondaryText">
              {t('banner')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </Row>
      </Inset>
    </Touchable>
  );
}
