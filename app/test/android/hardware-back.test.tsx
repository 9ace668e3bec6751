import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { navigationRef } from '@/navigation/actions';
import { advanceTime, showScreen, startApp } from '../support/app';
import { enterFundingAmount } from '../support/funding';

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

beforeEach(async () => {
  await startApp();
  await enterFundingAmount(200_000);
});

test("Back returns to a form's previous step", async () => {
  await pressHardwareBack();
  expect(screen.getByDisplayValue('200,000')).toBeOnTheScreen();
});

test("Back on a form's first step leaves the screen", async () => {
  await pressHardwareBack();
  await pressHardwareBack();
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('Back does not change the step of a form under another screen', async () => {
  await showScreen('Support');
  await pressHardwareBack();
  expect(screen.getByRole('button', { name: /^Fund Rp/ })).toBeOnTheScreen();
});
