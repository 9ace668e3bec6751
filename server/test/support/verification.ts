import { documentRoutes } from '@bekal/core/documents/routes';
import { readSamplePhoto } from '@bekal/dev/samples/documents';

async function uploadPhoto(user, kind, fileName) {
  const input = { query: { kind }, file: readSamplePhoto(fileName) };
  return (await user.callRoute(documentRoutes.uploadDocument, input)).id;
}

/** Uploads both photos and returns a valid submission. */
export async function prepareVerification(user) {
  return {
    name: 'Ratna Dewi',
    idNumber: '3174056708900003',
    idPhotoId: await uploadPhoto(user, 'id_photo', 'id-card.png'),
    selfieId: await uploadPhoto(user, 'selfie', 'selfie.png'),
    business: { name: 'Toko Ratna', type: 'retail', taxNo: '0092542943407000' },
  };
}
