import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFixture, signIn, signOut, startApp, tapButton } from './support/app';

async function startSignedOut() {
  const fixture = createFixture();
  fixture.device.secureStorage.values.clear();
  await startApp(fixture);
}

function receiveUrl(url) {
  const { calls, results } = Linking.addEventListener.mock;
  const subscribedCalls = calls.filter(
    (_call, index) => !results[index].value.remove.mock.lastCall,
  );
  act(() => subscribedCalls.forEach(([, listener]) => listener({ url })));
}

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
});

test('a link received while signed out opens after sign-in', async () => {
  await startSignedOut();
  receiveUrl('bekal://app/reports');
  await signIn();
  expect(await screen.findByText('Export CSV')).toBeOnTheScreen();
});

test('a link to a public screen does not open again after sign-in', async () => {
  await startSignedOut();
  receiveUrl('bekal://app/help');
  await tapButton('Back');
  await signIn();
  expect(await screen.findByText('Recent activity')).toBeOnTheScreen();
});

test('the launch link does not open again for the next session', async () => {
  Linking.getInitialURL.mockResolvedValue('bekal://app/reports');
  await startApp();
  await screen.findByText('Export CSV');
  await signOut();
  await signIn();
  expect(await screen.findByText('Recent activity')).toBeOnTheScreen();
});
