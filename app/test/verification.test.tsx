import { screen } from '@testing-library/react-native';
import { createFixture, fillField, restartApp, startApp, tapButton } from './support/app';

async function startVerification() {
  const fixture = await startApp(
    createFixture({ profile: { verifyStatus: 'none', name: null, business: null, hasPin: false } }),
  );
  await tapButton('Start verification');
  return fixture;
}

async function completePhotoStep() {
  await tapButton('Take photo');
  await tapButton('Continue');
}

test('a denied camera falls back to picking a file', async () => {
  const { device } = await startVerification();
  device.photos.takePhoto.mockResolvedValue('denied');
  await tapButton('Take photo');
  expect(device.photos.pickPhoto).toHaveBeenCalledTimes(1);
  expect(await screen.findByText('Photo added')).toBeOnTheScreen();
});

test('an uploaded photo is deleted from the device', async () => {
  const { device } = await startVerification();
  await tapButton('Take photo');
  expect(device.files.deleteCachedFile).toHaveBeenCalledWith('file:///photo.jpg');
});

test('the draft and the photo are restored after the app is killed in the camera', async () => {
  const fixture = await startVerification();
  await completePhotoStep();
  fixture.device.photos.recoverPhoto.mockImplementationOnce(fixture.device.photos.takePhoto);
  await restartApp(fixture);
  await tapButton('Start verification');
  expect(await screen.findByText('Take a selfie')).toBeOnTheScreen();
  expect(await screen.findByText('Photo added')).toBeOnTheScreen();
});

test('the draft keeps the name but not the ID number', async () => {
  const { device } = await startVerification();
  await completePhotoStep();
  await completePhotoStep();
  await fillField('ID number (NIK)', '9101010101900001');
  await fillField('Full name', 'Yusuf');
  const storedText = [...device.userStorage.values.values()].join();
  expect(storedText).toContain('Yusuf');
  expect(storedText).not.toContain('9101010101900001');
});
