import { setStringAsync } from 'expo-clipboard';
import Toast from 'react-native-toast-message';
import { describeError } from '@/i18n/errors';
import { i18n } from '@/i18n/i18n';

export function showConfirmation(message: string): void {
  Toast.show({ type: 'success', text1: message });
}

export function showError(error: unknown): void {
  Toast.show({ type: 'error', text1: describeError(error), visibilityTime: 6000 });
}

export async function copyToClipboard(text: string): Promise<void> {
  if (await setStringAsync(text)) showConfirmation(i18n.t('copied'));
}
