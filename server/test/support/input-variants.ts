import { z } from 'zod';

/** A field must refuse these, whatever its schema says. */
const NUL_TEXT = 'a\0b';
const OVERSIZED_TEXT = '9'.repeat(10_000);
const INVALID_NUMBERS = [-1, 1.5, 2 ** 53, 1e308, 'NaN', '1e400'];
const INVALID_DATES = ['2027-02-30', '0000-01-01', '9999-12-31', '+275760-09-13', '07/01/2027'];
const INVALID_INSTANTS = [
  ...INVALID_DATES.map((date) => `${date}T00:00:00Z`),
  '2027-03-01T24:00:60Z',
  '2027-03-01T09:00:00+99:99',
];
const INVALID_CURSORS = [1, 2, 3].flatMap((keyCount) =>
  ['x', '\0', "';--"].map((key) =>
    Buffer.from(Array(keyCount).fill(key).join('|')).toString('base64url'),
  ),
);

/** A field may take or refuse these. */
const UNUSUAL_TEXTS = [
  ' ',
  '0',
  '999.99',
  '\\',
  `%_'"<b>{{amount}}$t(a)\r\n\u202e😀`,
  '\ud800',
  '__proto__',
  '9'.repeat(20),
  '2000-01',
  '2099-12',
];
const UNUSUAL_DATES = ['2000-01-01', '2028-02-29', '2099-12-31'];
const UNUSUAL_INSTANTS = ['2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999999-23:59'];

function listStringValues({ format, maxLength, enum: options }) {
  if (options) return { invalid: ['unknown', 'constructor'], unusual: options };
  if (format === 'date') return { invalid: INVALID_DATES, unusual: UNUSUAL_DATES };
  if (format === 'date-time') return { invalid: INVALID_INSTANTS, unusual: UNUSUAL_INSTANTS };
  if (format === 'uuid')
    return { invalid: ['1'], unusual: ['00000000-0000-0000-0000-000000000000'] };
  if (!maxLength) return { invalid: [], unusual: UNUSUAL_TEXTS };
  return {
    invalid: ['x'.repeat(maxLength + 1)],
    unusual: [...UNUSUAL_TEXTS, '語'.repeat(maxLength)],
  };
}

function listFieldValues(name, field) {
  if (name === 'cursor') return { invalid: INVALID_CURSORS, unusual: [''] };
  if (field.type === 'string') return listStringValues(field);
  if (field.type === 'boolean') return { invalid: [2], unusual: [true, false] };
  if (field.type === 'object') return { invalid: [[]], unusual: [] };
  if (field.type === 'array') return { invalid: [[null], ['a\0b'], [[]]], unusual: [[]] };
  const { minimum = 0, maximum = Number.MAX_SAFE_INTEGER } = field;
  return {
    invalid: [...INVALID_NUMBERS, minimum - 1, maximum + 1],
    unusual: [minimum, maximum, 0, 2 ** 31],
  };
}

function listObjectVariants({ properties, required = [] }, validInput, isJson) {
  return Object.entries(properties).flatMap(([name, property]) => {
    const field = property.anyOf?.[0] ?? property;
    const { invalid, unusual } = listFieldValues(name, field);
    const wrongTypes = isJson ? [{ toString: 1 }] : [];
    const variants = [
      ...[...invalid, OVERSIZED_TEXT, ...wrongTypes].map((value) => ({ value, isInvalid: true })),
      ...[...unusual, null].map((value) => ({ value, isInvalid: false })),
      // A PDF's password is never stored, so it may hold any character.
      { value: NUL_TEXT, isInvalid: name !== 'password' },
      { value: undefined, isInvalid: required.includes(name) },
      ...(field.properties ? listObjectVariants(field, validInput[name], isJson) : []),
    ];
    return variants.map(({ value, isInvalid }) => ({
      label: `${name} = ${JSON.stringify(value)?.slice(0, 80)}`,
      value: { ...validInput, [name]: value },
      isInvalid,
    }));
  });
}

/** Derives copies of `validInput` from its zod `schema`, each with one field replaced. */
export function listInputVariants(schema, validInput, { isJson }) {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return listObjectVariants(jsonSchema, validInput, isJson);
}

/** Request bodies that are not a JSON object of an acceptable size. */
export const MALFORMED_BODIES = {
  'truncated JSON': '{"amount":',
  'an array': '[]',
  'a number': '1e400',
  'NUL bytes': '\0\0',
  'a prototype key': '{"__proto__":{"isAdmin":true}}',
  'deep nesting': '['.repeat(20_000) + ']'.repeat(20_000),
  '100 kB': JSON.stringify({ note: 'x'.repeat(100_000) }),
};
