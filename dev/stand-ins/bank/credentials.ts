import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const BANK_VARIABLES = {
  BANK_NAME: 'Bank Contoh',
  BANK_CLIENT_ID: 'bekal-development',
  BANK_CLIENT_SECRET: 'development-client-secret',
  BANK_PARTNER_ID: 'bekal',
  BANK_CHANNEL_ID: '95221',
  BANK_ACCOUNT_NO: '8880001234',
  BANK_MERCHANT_ID: 'BEKAL0001',
  BANK_VIRTUAL_ACCOUNT_PREFIX: '880812',
};

export interface BankCredentials {
  operatorPublicKey: KeyObject;
  bankPrivateKey: KeyObject;
  keyFileVariables: { BANK_PRIVATE_KEY_FILE: string; BANK_PUBLIC_KEY_FILE: string };
  deleteKeyFiles(): void;
}

/** Generates both parties' keys, and writes the server's two to temporary files. */
export function generateBankCredentials(): BankCredentials {
  const operatorKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const bankKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keyDirectory = mkdtempSync(join(tmpdir(), 'bekal-keys-'));
  const keyFileVariables = {
    BANK_PRIVATE_KEY_FILE: join(keyDirectory, 'operator-private.pem'),
    BANK_PUBLIC_KEY_FILE: join(keyDirectory, 'bank-public.pem'),
  };
  writeFileSync(
    keyFileVariables.BANK_PRIVATE_KEY_FILE,
    operatorKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );
  writeFileSync(
    keyFileVariables.BANK_PUBLIC_KEY_FILE,
    bankKeys.publicKey.export({ type: 'spki', format: 'pem' }),
  );
  return {
    operatorPublicKey: operatorKeys.publicKey,
    bankPrivateKey: bankKeys.privateKey,
    keyFileVariables,
    deleteKeyFiles: () => rmSync(keyDirectory, { recursive: true, force: true }),
  };
}
