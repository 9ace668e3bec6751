import { createFakeApi, FAKE_PIN } from '@bekal/dev/fake-api/fake-api';
import { DEFAULT_PROFILE, issueFakeTokens } from '@bekal/dev/fake-api/session';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '@/create-app';
import { openScreen } from '@/navigation/actions';
import { createHttp } from '@/services/api/http';
import { TOKEN_STORAGE_KEY } from '@/services/session';
import { createTestDevice } from './device';

export function advanceTime(durationMs = 500) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Creates a fake API and a device that is signed in to it. Adjust either before `startApp`. */
export function createFixture({ profile = {}, ...state } = {}) {
  const api = createFakeApi({ ...state, profile: { ...DEFAULT_PROFILE, ...profile } });
  const device = createTestDevice();
  device.secureStorage.values.set(TOKEN_STORAGE_KEY, JSON.stringify(issueFakeTokens(api.state)));
  return { api, device };
}

/** Renders the whole app. */
export async function startApp(fixture = createFixture()) {
  const http = createHttp('https://api.bekal.test');
  http.defaults.adapter = fixture.api.adapter;
  const App = createApp({ device: fixture.device, http });
  render(<App />);
  await screen.findAllByRole('heading');
  await advanceTime();
  return fixture;
}

/** Simulates killing and reopening the app: only the device's storage survives. */
export function restartApp(fixture) {
  screen.unmount();
  return startApp(fixture);
}

export function setOnline({ api, device }, isOnline) {
  api.availability = isOnline ? 'available' : 'offline';
  return act(async () => device.setOnline(isOnline));
}

export async function showScreen(name, params?) {
  act(() => openScreen(name, params));
  await advanceTime();
}

export async function tapControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function tapButton(name) {
  return tapControl('button', name);
}

export async function fillField(label, text) {
  const candidates = await screen.findAllByLabelText(label);
  fireEvent.changeText(
    candidates.find((element) => element.type === 'TextInput'),
    text,
  );
  await advanceTime();
}

/** Taps the digits on the PIN pad. */
export async function enterPin(pin = FAKE_PIN) {
  for (const digit of pin) fireEvent.press(await screen.findByLabelText(digit));
  await advanceTime();
}

export async function signOut() {
  await showScreen('Profile');
  await tapButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();
}

export async function signIn() {
  await tapButton('Continue with email or phone');
  await fillField('Email or phone number', 'user@bekal.test');
  await tapButton('Send code');
  await fillField('Code', '123456');
}
