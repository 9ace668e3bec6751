import type { Language } from '@bekal/core/i18n/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import type { ColorScheme } from '@/constants/theme';
import { readJson } from './storage';

interface Preferences {
  language: Language;
  appearance: ColorScheme | 'system';
  isBalanceHidden: boolean;
  /** The app prompts for notification permission by itself only once. */
  hasRequestedReminders: boolean;
}

const STORAGE_KEY = 'bekal.preferences';
// Android before version 15 reports Indonesian by its obsolete code `in`.
const INDONESIAN_CODES = ['id', 'in'];

function getDefaultPreferences(): Preferences {
  const isIndonesian = INDONESIAN_CODES.includes(getLocales()[0].languageCode ?? '');
  return {
    language: isIndonesian ? 'id' : 'en',
    appearance: 'system',
    isBalanceHidden: false,
    hasRequestedReminders: false,
  };
}

/** Settings of this device. They hold nothing personal and survive signing out. */
export const usePreferences = create<Preferences>(getDefaultPreferences);

export async function loadPreferences(): Promise<void> {
  usePreferences.setState({
    ...getDefaultPreferences(),
    ...(await readJson<Preferences>(AsyncStorage, STORAGE_KEY)),
  });
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(usePreferences.getState()));
}
