import type { VerificationDetail } from '@bekal/core/verification/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DocumentImage } from '@/components/documents/DocumentImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useIsConsole } from '../console/use-console';
import { EnlargedPhoto } from '../EnlargedPhoto';

/** The ID card and the selfie side by side. Pressing one enlarges it below both. */
export function PhotoComparison({ verification }: { verification: VerificationDetail }): ReactNode {
  const { t } = useTranslation(['review', 'documents']);
  const height = useIsConsole() ? 230 : 130;
  const [enlargedIndex, setEnlargedIndex] = useState<number | null>(null);
  const photos = [
    { id: verification.idPhotoId, label: t('documents:kinds.id_photo') },
    { id: verification.selfieId, label: t('documents:kinds.selfie') },
  ];
  const enlargedPhoto = enlargedIndex === null ? undefined : photos[enlargedIndex];
  return (
    <Card>
      <Row align="flex-start">
        {photos.map(({ id, label }, index) => {
          const isEnlarged = index === enlargedIndex;
          return (
            <Touchable
              key={label}
              label={t('verification.enlarge', { label })}
              aria-expanded={isEnlarged}
              onPress={() => setEnlargedIndex(isEnlarged ? null : index)}
              style={styles.photo}
            >
              <DocumentImage id={id} label={label} height={height} />
              <Row gap="small" justify="center">
                <Text variant="strong">{label}</Text>
                <Icon name={isEnlarged ? 'contract' : 'expand'} size={16} color="good" />
              </Row>
            </Touchable>
          );
        })}
      </Row>
      {enlargedPhoto && <EnlargedPhoto {...enlargedPhoto} />}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, gap: SPACING.small } });
