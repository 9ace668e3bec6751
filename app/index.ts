import './phone/install-crypto';
import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import { createHttp } from '@/services/api/http';
import { phoneDevice } from './phone/phone-device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

registerRootComponent(createApp({ device: phoneDevice, http: createHttp(apiUrl) }));
