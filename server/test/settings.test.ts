import { expect, test } from 'vitest';
import { readSettings } from '../src/platform/settings';

const KEY = Buffer.alloc(32, 1).toString('base64');
const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/bekal',
  PUBLIC_URL: 'https://bekal.test',
  TOKEN_KEY: KEY,
  PIN_KEY: KEY,
  ENCRYPTION_KEY: KEY,
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@bekal.test',
  OPERATOR_NAME: 'PT Contoh',
  OPERATOR_REGISTRATIONS: 'CONTOH-1',
  COMPLAINTS_EMAIL: 'pengaduan@bekal.test',
  COMPLAINTS_PHONE: '+62 21 0000 0000',
};

function readWith(variables) {
  return () => readSettings({ ...REQUIRED_VARIABLES, ...variables });
}

test('SMS, the bank and cards are optional', () => {
  expect(readSettings(REQUIRED_VARIABLES)).toMatchObject({ sms: null, bank: null, cards: null });
});

test.each(Object.keys(REQUIRED_VARIABLES))('an empty environment reports %s', (name) => {
  expect(() => readSettings({})).toThrow(`${name}: missing`);
});

test('an empty value counts as missing', () => {
  expect(readWith({ PIN_KEY: '' })).toThrow('PIN_KEY: missing');
});

test('a partly set group reports the rest of it', () => {
  expect(readWith({ BANK_URL: 'https://bank.test' })).toThrow('BANK_CLIENT_SECRET: missing');
});

test('a short key is reported with the command that makes one, and without its value', () => {
  expect(readWith({ TOKEN_KEY: 'c2hvcnQ=' })).toThrow(
    /:\n {2}TOKEN_KEY: must be 32 bytes in Base64: openssl rand -base64 32$/,
  );
});
