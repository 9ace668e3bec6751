import { PIN_HASH_PARAMETERS } from '@bekal/core/pin/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { pbkdf2 } from 'react-native-quick-crypto';
import type { Device } from '@/services/device/device';
import { createPhotoPicker } from '@/services/device/pickers';
import { watchConnection } from './connection';
import { phoneFiles } from './files';
import { phoneReminders } from './reminders';

const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const phoneDevice: Device = {
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
  },
  userStorage: AsyncStorage,
  photos: createPhotoPicker(phoneFiles),
  files: phoneFiles,
  reminders: phoneReminders,
  PdfViewer: null,
  watchConnection,

  hashPin: (pin, salt) =>
    new Promise((resolve, reject) => {
      const { iterations, keyLengthBytes } = PIN_HASH_PARAMETERS;
      pbkdf2(pin, salt, iterations, keyLengthBytes, 'sha256', (error, key) => {
        if (key) resolve(key.toString('hex'));
        else reject(error ?? new Error('pbkdf2 returned no key'));
      });
    }),
};
