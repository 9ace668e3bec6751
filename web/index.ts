import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import { createHttp } from '@/services/api/http';
import { usePreferences } from '@/store/preferences';
import { browserDevice } from './src/browser-device';

// In production the server that serves this page is also the API.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || window.location.origin;

usePreferences.subscribe(({ language }) => {
  document.documentElement.lang = language;
});

registerRootComponent(createApp({ device: browserDevice, http: createHttp(apiUrl) }));
