import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

export class SettingsError extends Error {}

const textSetting = z.string().trim().min(1);
const httpUrlSetting = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));
const percentSetting = z.string().regex(/^\d{1,2}(\.\d{1,2})?$/, 'must be a percentage below 100');
const keySetting = z
  .base64()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === 32, 'must be 32 bytes in Base64: openssl rand -base64 32');

function splitList(text: string): string[] {
  return text
    .split(';')
    .map((item) => item.trim())
    .filter(Boolean);
}

function createKeyFileSetting(parseKey: (pem: Buffer) => KeyObject): z.ZodType<KeyObject, string> {
  return textSetting.transform((path, context) => {
    try {
      return parseKey(readFileSync(path));
    } catch (error) {
      context.addIssue(`must be the path of a PEM key (${String(error)})`);
      return z.NEVER;
    }
  });
}

const databaseSchema = z.object({ DATABASE_URL: textSetting });

const generalSchema = databaseSchema
  .extend({
    HOST: textSetting.default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    PUBLIC_URL: httpUrlSetting,
    TRUSTED_PROXIES: z.string().default('loopback').transform(splitList),
    CORS_ORIGINS: z.string().default('').transform(splitList),
    TOKEN_KEY: keySetting,
    PIN_KEY: keySetting,
    ENCRYPTION_KEY: keySetting,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: textSetting,
    OPERATOR_NAME: textSetting,
    OPERATOR_REGISTRATIONS: textSetting.transform(splitList),
    COMPLAINTS_EMAIL: z.email(),
    COMPLAINTS_PHONE: textSetting,
    LOAN_TAX_RATE: percentSetting.default('15'),
    COUPON_TAX_RATE: percentSetting.default('10'),
  })
  .transform((values) => ({
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    processRole: values.PROCESS_ROLE,
    publicUrl: values.PUBLIC_URL,
    trustedProxies: values.TRUSTED_PROXIES,
    corsOrigins: values.CORS_ORIGINS,
    tokenKey: values.TOKEN_KEY,
    pinKey: values.PIN_KEY,
    encryptionKey: values.ENCRYPTION_KEY,
    mail: { smtpUrl: values.SMTP_URL, from: values.MAIL_FROM },
    operator: {
      name: values.OPERATOR_NAME,
      registrations: values.OPERATOR_REGISTRATIONS,
      complaintsEmail: values.COMPLAINTS_EMAIL,
      complaintsPhone: values.COMPLAINTS_PHONE,
    },
    loanTaxRate: values.LOAN_TAX_RATE,
    couponTaxRate: values.COUPON_TAX_RATE,
  }));

const smsSchema = z
  .object({ SMS_URL: httpUrlSetting, SMS_TOKEN: textSetting })
  .transform((values) => ({ url: values.SMS_URL, token: values.SMS_TOKEN }));

const bankSchema = z
  .object({
    BANK_NAME: textSetting,
    BANK_URL: httpUrlSetting,
    BANK_CLIENT_ID: textSetting,
    BANK_CLIENT_SECRET: textSetting,
    BANK_PARTNER_ID: textSetting,
    BANK_CHANNEL_ID: textSetting,
    BANK_PRIVATE_KEY_FILE: createKeyFileSetting(createPrivateKey),
    BANK_PUBLIC_KEY_FILE: createKeyFileSetting(createPublicKey),
    BANK_ACCOUNT_NO: textSetting,
    BANK_MERCHANT_ID: textSetting,
    BANK_VIRTUAL_ACCOUNT_PREFIX: z.string().regex(/^\d{1,8}$/, 'must be 1 to 8 digits'),
    BANK_CODE_FORMAT: z.enum(['code', 'bic']).default('code'),
    BANK_TIMEOUT_MS: z.coerce.number().int().min(100).max(30_000).default(10_000),
  })
  .transform((values) => ({
    name: values.BANK_NAME,
    url: values.BANK_URL,
    clientId: values.BANK_CLIENT_ID,
    clientSecret: values.BANK_CLIENT_SECRET,
    partnerId: values.BANK_PARTNER_ID,
    channelId: values.BANK_CHANNEL_ID,
    privateKey: values.BANK_PRIVATE_KEY_FILE,
    bankPublicKey: values.BANK_PUBLIC_KEY_FILE,
    accountNo: values.BANK_ACCOUNT_NO,
    merchantId: values.BANK_MERCHANT_ID,
    virtualAccountPrefix: values.BANK_VIRTUAL_ACCOUNT_PREFIX,
    codeFormat: values.BANK_CODE_FORMAT,
    timeoutMs: values.BANK_TIMEOUT_MS,
  }));

const cardSchema = z
  .object({
    CARD_BIN: z.string().regex(/^(\d{6}|\d{8})$/, 'must be 6 or 8 digits'),
    CARD_PROCESSOR_KEY: keySetting,
  })
  .transform((values) => ({ bin: values.CARD_BIN, processorKey: values.CARD_PROCESSOR_KEY }));

export type SmsSettings = z.output<typeof smsSchema>;
export type BankSettings = z.output<typeof bankSchema>;

export interface Settings extends z.output<typeof generalSchema> {
  sms: SmsSettings | null;
  bank: BankSettings | null;
  cards: z.output<typeof cardSchema> | null;
}

type Environment = Record<string, string | undefined>;

function parseGroup<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const definedValues = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(definedValues);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in definedValues ? `${name}: ${message}` : `${name}: missing`;
  });
  throw new SettingsError(`Invalid settings (see docs/operations.md):\n  ${lines.join('\n  ')}`);
}

/** Returns null if no variable starts with `prefix`. Otherwise the whole group must be valid. */
function parseOptionalGroup<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
  prefix: string,
): Output | null {
  const isUsed = Object.entries(environment).some(
    ([name, value]) => name.startsWith(prefix) && value,
  );
  return isUsed ? parseGroup(schema, environment) : null;
}

/** Throws a `SettingsError` that names each missing or invalid variable. */
export function readSettings(environment: Environment): Settings {
  return {
    ...parseGroup(generalSchema, environment),
    sms: parseOptionalGroup(smsSchema, environment, 'SMS_'),
    bank: parseOptionalGroup(bankSchema, environment, 'BANK_'),
    cards: parseOptionalGroup(cardSchema, environment, 'CARD_'),
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return parseGroup(databaseSchema, environment).DATABASE_URL;
}
