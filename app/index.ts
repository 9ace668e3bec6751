import './phone/polyfills';
import { registerRootComponent } from 'expo';
import { Appearance } from 'react-native';
import { createApp } from '@/create-app';
import { createHttp } from '@/services/api/http';
import { usePreferences } from '@/store/preferences';
import { phoneDevice } from './phone/phone-device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

// The keyboard, the pickers and the system bars follow the appearance chosen in the app.
usePreferences.subscribe(({ appearance }) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
);

registerRootComponent(createApp({ device: phoneDevice, http: createHttp(apiUrl) }));
