import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldBinding } from '@/components/form/field-binding';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/i18n/errors';
import type { PickedFile } from '@/services/device/device';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';
import { DocumentImage } from './DocumentImage';
import { UploadArea } from './UploadArea';
import { useDocumentUpload } from './use-document';

const PREVIEW_HEIGHT = 220;

/** Takes or picks a photo, uploads it and stores its document id. A denied camera falls back to a file. */
export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  kind,
}: FieldBinding<Values, Output> & { kind: 'id_photo' | 'selfie' }): ReactNode {
  const { photos, files } = useServices().device;
  const { t } = useTranslation(['verification', 'common']);
  const { field, fieldState } = useController({ control, name });
  const documentId: string | undefined = field.value;
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [progress, setProgress] = useState(0);
  const uploadDocument = useDocumentUpload(kind);
  const { mutate: uploadPhoto, ...upload } = useMutation({
    mutationFn: (photo: PickedFile) => uploadDocument(photo, setProgress),
    onSuccess: (document, photo) => {
      field.onChange(document.id);
      files.deleteCachedFile(photo.uri);
    },
  });

  useEffect(() => {
    photos.recoverPhoto().then((photo) => photo && uploadPhoto(photo), showError);
  }, [photos, uploadPhoto]);

  async function addPhoto(source: 'camera' | 'file'): Promise<void> {
    const photo = await (source === 'camera'
      ? photos.takePhoto(kind === 'selfie' ? 'front' : 'back')
      : photos.pickPhoto());
    if (photo === 'denied') {
      setIsCameraDenied(true);
      return addPhoto('file');
    }
    if (photo) uploadPhoto(photo);
  }

  const takePhoto = (): void => void addPhoto('camera').catch(showError);
  const pickPhoto = (): void => void addPhoto('file').catch(showError);
  return (
    <Column>
      {documentId ? (
        <DocumentImage id={documentId} label={label} height={PREVIEW_HEIGHT} />
      ) : (
        <UploadArea
          label={t('photo.take')}
          icon="camera"
          minHeight={PREVIEW_HEIGHT}
          onPress={takePhoto}
        />
      )}
      {upload.isPending && <Meter label={t('photo.uploading')} fraction={progress} />}
      {upload.isSuccess && <Notice tone="good" message={t('photo.added')} />}
      {upload.isError && (
        <Notice
          tone="bad"
          message={describeError(upload.error)}
          action={{ label: t('common:retry'), onPress: () => uploadPhoto(upload.variables) }}
        />
      )}
      {upload.isIdle && fieldState.error?.message !== undefined && (
        <Notice tone="bad" message={fieldState.error.message} />
      )}
      {isCameraDenied && <Notice tone="info" message={t('photo.cameraDenied')} />}
      <Row>
        {Boolean(documentId) && (
          <Button
            fills
            variant="outline"
            icon="camera-outline"
            label={t('photo.retake')}
            onPress={takePhoto}
          />
        )}
        <Button
          fills
          variant="outline"
          icon="image-outline"
          label={t('photo.choose')}
          onPress={pickPhoto}
        />
      </Row>
    </Column>
  );
}
