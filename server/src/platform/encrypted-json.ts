import type { DataContext } from './context';
import { decryptData, encryptData } from './crypto';

export function encryptJson({ settings }: DataContext, value: object): Buffer {
  return encryptData(settings.encryptionKey, JSON.stringify(value));
}

export function decryptJson<Value>({ settings }: DataContext, encrypted: Buffer): Value {
  return JSON.parse(decryptData(settings.encryptionKey, encrypted).toString()) as Value;
}
